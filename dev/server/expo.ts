import { spawn } from 'node:child_process';
import { join } from 'node:path';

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
        EXPO_PUBLIC_API_PORT: String(apiPort),
      },
    },
  );
  const stop = () => void expo.off('exit', onExit).kill();
  expo.on('exit', onExit);
  process.on('exit', stop);
  return stop;
}
