import { spawn } from 'node:child_process';
import { join } from 'node:path';
import pRetry from 'p-retry';

/** Serves the dev app to browsers and phones. Gives the function that stops it. */
export function startExpo(port: number, apiPort: number, onExit: () => void): () => void {
  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', join(__dirname, '..'), '--port', String(port)],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        // Skips Expo's account and version look-ups, which stall with no internet.
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        EXPO_PUBLIC_API_PORT: String(apiPort),
      },
    },
  );
  const stop = () => void expo.off('exit', onExit).kill();
  expo.on('exit', onExit);
  process.on('exit', stop);
  return stop;
}

/** The web app's page, once Expo answers. */
export const fetchAppPage = (port: number): Promise<Response> =>
  pRetry(() => fetch(`http://localhost:${port}`), { retries: 1000, factor: 1, minTimeout: 300 });

/** Metro compiles nothing until it is asked, so this asks while the weather is still being stored. */
export async function compileScriptOf(page: Response): Promise<void> {
  const script = /<script[^>]* src="([^"]+)"/.exec(await page.text())?.[1];
  if (script) await (await fetch(new URL(script, page.url))).body?.cancel();
}
