import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { resolve } from 'node:path';
import { promisify } from 'node:util';
import type { WebApp } from './browserSite';

/** Exports the dev web app, unless TEST_APP_URL names a running one. */
export async function prepareWebApp(): Promise<{ app: WebApp; remove(): Promise<void> }> {
  const url = process.env.TEST_APP_URL;
  if (url) return { app: { url }, remove: async () => {} };

  // Expo writes only inside the project that it exports.
  const folder = resolve(`dev/.expo/test-app-${randomUUID()}`);
  await promisify(execFile)(
    process.execPath,
    [
      'node_modules/expo/bin/cli',
      'export',
      '-p',
      'web',
      '--no-minify',
      '--output-dir',
      folder,
      'dev',
    ],
    {
      env: {
        ...process.env,
        NODE_ENV: 'production',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_API_PORT: '',
      },
    },
  );
  return { app: { folder }, remove: () => rm(folder, { recursive: true }) };
}

/** One export serves all browser tests. */
export default async function setup(project: { provide(key: 'webApp', app: WebApp): void }) {
  const { app, remove } = await prepareWebApp();
  project.provide('webApp', app);
  return remove;
}
