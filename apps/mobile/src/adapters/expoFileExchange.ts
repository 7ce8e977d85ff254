// SCAFFOLD
export const expoFileExchange = {};
