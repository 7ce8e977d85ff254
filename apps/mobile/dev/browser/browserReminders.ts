// SCAFFOLD
export const browserReminders = {};
