// SCAFFOLD
export type Reminders = object;
