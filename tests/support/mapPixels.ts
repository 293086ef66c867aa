import type { Page } from 'playwright-core';
import { PNG } from 'pngjs';

/** The colours of 50 dBZ and more, which neither the ground nor weaker rain has. */
export const isCore = (red, green) => red > 150 && green < 0.45 * red;
export const isInbound = (red, _green, blue) => blue > 130 && blue > 1.7 * red;

/** How many pixels of the GL picture pass a test, and where their middle is. */
export async function findPixels(page: Page, passes: (...rgb: number[]) => boolean) {
  const style = '* { visibility: hidden !important } canvas { visibility: visible !important }';
  const { data, width } = PNG.sync.read(await page.screenshot({ style }));
  const found = { count: 0, x: 0, y: 0 };
  for (let i = 0; i < data.length / 4; i++) {
    if (!passes(data[4 * i], data[4 * i + 1], data[4 * i + 2])) continue;
    found.count++;
    found.x += ((i % width) - found.x) / found.count;
    found.y += (Math.floor(i / width) - found.y) / found.count;
  }
  return found;
}

const THUMB = 20;

export async function slideTo(page: Page, name: string, share: number) {
  const { x, y, width, height } = await page.getByRole('slider', { name }).boundingBox();
  await page.mouse.click(x + THUMB / 2 + share * (width - THUMB), y + height / 2);
}
