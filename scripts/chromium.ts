import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

// The address bar's pop-up costs a second of work for each window. This list replaces Playwright's
// own, so it repeats the entries that keep Chromium off the network and tests steady.
const UNWANTED_FEATURES = [
  'PreloadTopChromeWebUI,InitialWebUI,WebUIReloadButton',
  'WebUIOmniboxPopup,WebUIOmniboxAimPopup,WebUIOmniboxFullPopup',
  'AimEnabled,LensOverlay,MediaRouter,NetworkTimeServiceQuerying,OptimizationHints,PreconnectToSearch',
  'HttpsUpgrades,PaintHolding,DestroyProfileOnBrowserClose',
];

/** The Chromium on PATH, with WebGL in software so that it draws alike on every machine. */
export function launchChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(delimiter)
      .flatMap((folder) => NAMES.map((name) => join(folder, name)))
      .find((path) => existsSync(path));
  if (!executablePath) throw new Error('Put Chromium on PATH, or name it in CHROMIUM_PATH.');
  return chromium.launch({
    executablePath,
    args: [
      '--use-angle=swiftshader',
      '--enable-unsafe-swiftshader',
      '--disable-gpu-compositing',
      `--disable-features=${UNWANTED_FEATURES.join()}`,
    ],
  });
}
