// SCAFFOLD
export type GameRoundStore = object;
export async function openGameRoundStore(..._args: unknown[]): Promise<GameRoundStore> {
  return {};
}
