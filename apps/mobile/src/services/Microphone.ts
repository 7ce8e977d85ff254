// SCAFFOLD
export type Microphone = object;
