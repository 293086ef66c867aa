import type { Browser, BrowserContextOptions, Page, Request } from 'playwright-core';
import { afterAll, afterEach, beforeEach, expect, inject } from 'vitest';
import { serveSite } from './browserSite';
import { launchChromium } from '../../scripts/chromium';

export interface AppOptions extends BrowserContextOptions {
  /** Signed in from the start, past the welcome. Without one it is a fresh install. */
  user?: { token: string };
  path?: string;
  /** Runs before the app loads, for routes and init scripts. */
  prepare?(page: Page): unknown;
}

export type TestApp = Awaited<ReturnType<typeof openApp>>;

let browser: Promise<Browser> | undefined;
let insideTest = false;
const errors: string[] = [];
const closers = { test: [] as (() => Promise<void>)[], file: [] as (() => Promise<void>)[] };
const closeAll = (list: typeof closers.test) => Promise.all(list.splice(0).map((close) => close()));

beforeEach(() => void (insideTest = true));
afterEach(async () => {
  insideTest = false;
  const seen = errors.splice(0);
  await closeAll(closers.test);
  expect(seen, 'errors in the page').toEqual([]);
});
afterAll(async () => {
  await closeAll(closers.file);
  await (await browser)?.close();
});

/**
 * Opens the app at a phone's size. It closes with the test, or with the file when opened in
 * `beforeAll`. An exception or a console error in the page fails the test.
 */
export async function openApp(backend: { url: string }, options: AppOptions = {}) {
  const { user, path = '/', prepare, ...contextOptions } = options;
  const { origin, close: closeSite } = await serveSite(backend.url, inject('webApp'));
  const localStorage = user ? [{ name: 'skyweft.token', value: user.token }] : [];
  const context = await (
    await (browser ??= launchChromium())
  ).newContext({
    baseURL: origin,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    // Far from the test places, so that a time in the phone's zone stands out.
    timezoneId: 'Asia/Tokyo',
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
    ...contextOptions,
    permissions: [
      ...['clipboard-read', 'clipboard-write'],
      ...(options.geolocation ? ['geolocation'] : []),
      ...(options.permissions ?? []),
    ],
  });
  context.setDefaultTimeout(Number(process.env.TEST_WAIT_MS ?? 60_000));
  context.setDefaultNavigationTimeout(110_000);
  // Keeps a running Expo server's hot reload away from the page.
  if (process.env.TEST_APP_URL) await context.routeWebSocket(/./, () => {});

  const close = () => context.close().finally(closeSite);
  closers[insideTest ? 'test' : 'file'].push(close);

  const page = await context.newPage();
  const requests: Request[] = [];
  context.on('request', (request) => requests.push(request));
  page.on('pageerror', (error) => errors.push(error.stack || error.message));
  page.on('console', (message) => {
    // Chromium logs every refused request, which is the app's to handle.
    const isNetwork = message.text().startsWith('Failed to load resource');
    if (message.type() === 'error' && !isNetwork) errors.push(message.text().slice(0, 2000));
  });
  page.on('response', async (response) => {
    if (response.request().resourceType() === 'script' && response.status() >= 400) {
      errors.push((await (await fetch(response.url())).text()).slice(0, 2000));
    }
  });
  await prepare?.(page);
  await page.goto(path);

  const visible = (text: string | RegExp) => page.getByText(text).filter({ visible: true }).first();
  const named = (role: Parameters<Page['getByRole']>[0], name: string | RegExp) =>
    page.getByRole(role, { name, exact: true });

  return {
    page,
    origin,
    requests,
    close,
    /** Waits until the text shows. */
    see: (text: string | RegExp) => visible(text).waitFor(),
    /** Waits until the text shows no more. */
    seeNo: (text: string | RegExp) => visible(text).waitFor({ state: 'hidden' }),
    tap: (name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button') =>
      named(role, name).last().click(),
    fill: (label: string, text: string) =>
      page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text),

    /** Airplane mode. The app still reloads, as an installed one does, and still hears the clock. */
    async setOffline(offline: boolean) {
      if (offline) await context.route('**/v1/**', (route) => route.abort('internetdisconnected'));
      else await context.unroute('**/v1/**');
      await page.evaluate((onLine) => {
        Object.defineProperty(navigator, 'onLine', { value: onLine, configurable: true });
        navigator.connection.dispatchEvent(new Event('change'));
      }, !offline);
    },
  };
}
