// SCAFFOLD
export type FileExchange = object;
