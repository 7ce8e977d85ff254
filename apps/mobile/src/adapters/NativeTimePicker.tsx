// SCAFFOLD
export const NativeTimePicker = {};
