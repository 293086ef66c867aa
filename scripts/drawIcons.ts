// Draws assets/icons from the app's mark: node -r tsx/cjs scripts/drawIcons.ts
import { join } from 'node:path';
import { PALETTES } from '../theme/colors';
import { MARK } from '../theme/mark';
import { launchChromium } from './chromium';

function mark(color?: string) {
  const { cx, cy, r, fill } = MARK.sun;
  const threads = MARK.threads.map(
    ({ d, stroke }) => `<path d="${d}" stroke="${color ?? stroke}"/>`,
  );
  return `<circle cx="${cx}" cy="${cy}" r="${r}" fill="${color ?? fill}"/>
    <g fill="none" stroke-width="${MARK.threadWidth}" stroke-linecap="round">${threads.join('')}</g>`;
}

const sky = (radius: number) => `
  <linearGradient id="sky" x1="1" x2="0" y2="1">
    <stop stop-color="${PALETTES.dark.raised}"/><stop offset="1" stop-color="${PALETTES.dark.page}"/>
  </linearGradient>
  <rect width="100" height="100" rx="${radius}" fill="url(#sky)"/>`;

const ICONS = [
  { name: 'app', size: 1024, margin: 0, drawing: sky(0) + mark() },
  // Android crops an adaptive icon to its middle two thirds.
  { name: 'adaptive', size: 1024, margin: 30, drawing: mark() },
  { name: 'splash', size: 512, margin: 0, drawing: sky(24) + mark() },
  { name: 'favicon', size: 64, margin: 0, drawing: sky(24) + mark() },
  { name: 'notification', size: 96, margin: -10, drawing: mark('white') },
];

async function drawIcons() {
  const browser = await launchChromium();
  const page = await browser.newPage();
  for (const { name, size, margin, drawing } of ICONS) {
    const viewBox = [-margin, -margin, 100 + 2 * margin, 100 + 2 * margin].join(' ');
    await page.setContent(
      `<svg width="${size}" height="${size}" viewBox="${viewBox}">${drawing}</svg>`,
    );
    const path = join(__dirname, `../assets/icons/${name}.png`);
    await page.locator('svg').screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
