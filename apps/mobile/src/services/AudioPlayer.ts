// SCAFFOLD
export type AudioPlayer = object;
