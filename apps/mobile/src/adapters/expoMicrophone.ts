// SCAFFOLD
export const expoMicrophone = {};
