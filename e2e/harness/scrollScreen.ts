import type { AppSession } from './openApp';

/** Scrolls the current screen by `distance` points; by default, to its end. */
export async function scrollScreen({ page }: AppSession, distance = 10_000): Promise<void> {
  await page.mouse.move(160, 200);
  await page.mouse.wheel(0, distance);
}
