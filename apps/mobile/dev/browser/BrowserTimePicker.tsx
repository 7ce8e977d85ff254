// SCAFFOLD
export const BrowserTimePicker = {};
