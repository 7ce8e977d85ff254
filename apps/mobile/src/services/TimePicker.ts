// SCAFFOLD
export type TimePicker = object;
