import { execa } from 'execa';
import { mkdtemp, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { mkdirSync } from 'node:fs';

/** Exports the dev web app once for all browser tests, unless TEST_APP_URL names a running one. */
export default async function setup({ provide }) {
  if (process.env.TEST_APP_URL) return provide('webApp', { url: process.env.TEST_APP_URL });

  // Expo writes only inside the project that it exports.
  const parent = resolve('dev/.expo');
  mkdirSync(parent, { recursive: true });
  const folder = await mkdtemp(join(parent, 'test-app-'));
  await execa('expo', ['export', '-p', 'web', '--no-minify', '--output-dir', folder, 'dev'], {
    preferLocal: true,
    env: {
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_PORT: '',
    },
  });
  provide('webApp', { folder });
  return () => rm(folder, { recursive: true });
}
