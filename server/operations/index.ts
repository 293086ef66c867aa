import type { Feature } from '../platform/feature';
import { readSettings } from '../platform/settings';
import { backUp, restore } from './backup';
import { checkProviders, readStatus } from './status';

export const operations: Feature = {
  commands({ program, withContext, printJson }) {
    program
      .command('migrate')
      .description('bring the database’s schema up to date, as every process does when it starts')
      .action(() => withContext(async () => printJson({ migrated: true })));

    program
      .command('status')
      .description('show the age of every source, the queue and its failures')
      .action(async () => printJson(await withContext(readStatus)));

    program
      .command('check-providers')
      .description('make one small real request to each provider')
      .action(async () => {
        const results = await withContext(checkProviders);
        printJson(results);
        const failed = results.filter(({ ok }) => !ok).map(({ provider }) => provider);
        if (failed.length) throw new Error(`These providers failed: ${failed.join(', ')}.`);
      });

    program
      .command('backup <file>')
      .description('write everything that cannot be fetched again to a file')
      .action(async (file: string) => printJson(await withContext((ctx) => backUp(ctx, file))));

    program
      .command('restore <file>')
      .description('load a backup into the empty database at DATABASE_URL')
      .action(async (file: string) => {
        await restore(readSettings(process.env).DATABASE_URL, file);
        printJson({ restored: file });
      });
  },
};
