import axe from 'axe-core';
import { expect, onTestFinished, test } from 'vitest';
import { startBackend } from '../support/backend';
import { openApp } from '../support/browser';

/** Each step is a tap, and then a text that shows once its screen is ready. */
const TOUR = [
  ['Models', 'button', /weights/i],
  ['Close'],
  ['Alerts', 'tab', /radius/i],
  ['Terminal', 'tab', 'Presets'],
  ['Radar', 'tab', 'Loading radar'],
  ['Layers', 'button', 'Live storms in 3D'],
  ['More', 'tab', 'of daylight'],
  ['Settings', 'button', 'Theme'],
  ['Home cards', 'button', 'Drag them'],
  ['Done'],
  [/^Saved places/, 'button', 'Use my location'],
  ['Back'],
  ['Account', 'button', 'Your plan'],
  ['See plans', 'button', 'Choose a plan'],
  ['Not now'],
  ['Sign out', 'button', 'Sign out?'],
  ['Sign out', 'button', 'Create an account'],
];

/** Runs in the page. */
function brokenWords() {
  const broken = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (texts.nextNode()) {
    for (const { 0: word, index } of texts.currentNode.data.matchAll(/\p{L}{2,}/gu)) {
      range.setStart(texts.currentNode, index);
      range.setEnd(texts.currentNode, index + word.length);
      if (range.getClientRects().length > 1) broken.push(`"${word}" breaks across lines`);
    }
  }
  return broken;
}

test('on a small phone, axe finds nothing serious, nothing spills sideways and no word breaks', async () => {
  const backend = await startBackend();
  onTestFinished(backend.close);
  const user = await backend.signUp();
  await backend.seed('forecast');
  const viewport = { width: 320, height: 640 };
  const app = await openApp(backend, { user, viewport, reducedMotion: 'reduce' });
  await app.page.evaluate(axe.source);

  const problems = [];
  async function inspect(screen) {
    await app.see(screen);
    // A dialog gets its role only once it has faded in.
    await app.page.locator('[aria-modal]:not([role])').waitFor({ state: 'detached' });
    const found = await app.page.evaluate(async () => {
      // Contrast is checked on the palette itself, where a fade cannot be caught halfway.
      const options = {
        resultTypes: ['violations'],
        rules: { 'color-contrast': { enabled: false } },
      };
      const { violations } = await window.axe.run(options);
      return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(
          ({ id, nodes }) => `${id}: ${nodes[0].html.replace(/ class="[^"]*"/g, '').slice(0, 160)}`,
        )
        .concat(document.body.scrollWidth > innerWidth ? ['wider than the screen'] : []);
    });
    found.push(...(await app.page.evaluate(brokenWords)));
    problems.push(...found.map((problem) => `${screen}: ${problem}`));
  }

  await inspect('Next 48 hours');
  for (const [name, role, screen] of TOUR) {
    await app.tap(name, role);
    if (screen) await inspect(screen);
  }
  expect(problems).toEqual([]);
});
