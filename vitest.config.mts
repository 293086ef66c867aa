import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    setupFiles: ['tests/support/seed.ts'],
    // Worker threads inherit this, and so can load TypeScript.
    execArgv: ['--require', 'tsx/cjs'],
    // The default leaves half of a 2-core machine idle, and a large one short of connections.
    maxWorkers: Math.min(4, availableParallelism()),
    experimental: { fsModuleCache: true },
    testTimeout: 120_000,
    hookTimeout: 240_000,
    expect: { poll: { timeout: 60_000, interval: 100 } },
    projects: [
      {
        extends: true,
        test: {
          name: 'node',
          include: ['tests/**/*.test.ts'],
          exclude: ['tests/{browser,faults,samples,native}/**'],
        },
      },
      {
        extends: true,
        test: {
          name: 'browser',
          include: ['tests/browser/**/*.test.ts'],
          globalSetup: ['tests/support/browserSetup.ts'],
        },
      },
      // Projects start in the order of their names, so these long tests do not run last and alone.
      { extends: true, test: { name: 'faults', include: ['tests/faults/**/*.test.ts'] } },
      { extends: true, test: { name: 'samples', include: ['tests/samples/**/*.test.ts'] } },
    ],
  },
});
