// SCAFFOLD
export const FakeTimePicker = {};
