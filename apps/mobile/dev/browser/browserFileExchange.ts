// SCAFFOLD
export const browserFileExchange = {};
