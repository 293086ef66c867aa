import { existsSync, realpathSync } from 'node:fs';
import type { CommandKit } from '../../platform/feature';
import { readArchive } from './archive';
import { backtest } from './backtest';
import { readTime } from './cells';
import { openForecastsCsv } from './forecastsCsv';
import { formatScores } from './report';

export function backtestCommand({ program }: Pick<CommandKit, 'program'>): void {
  program
    .command('backtest <file>')
    .description('replay an archive of forecasts through the engine, and print its scores')
    .option('--out <csv>', 'also write each blended forecast with its band')
    .option('--from <date>', 'score only the forecasts issued from this date on', readTime)
    .action((file: string, { out, from }: { out?: string; from?: number }) => {
      const archive = readArchive(file);
      if (out && existsSync(out) && realpathSync(out) === realpathSync(file)) {
        throw new Error('--out names the archive itself. Give another file.');
      }
      const csv = out ? openForecastsCsv(out) : undefined;
      const scores = backtest(archive, { from, onBlend: csv?.write });
      csv?.close();
      console.log(formatScores(scores));
    });
}
