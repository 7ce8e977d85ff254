// SCAFFOLD
export type Purchases = object;
