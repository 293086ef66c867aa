import { DateTime, IANAZone } from 'luxon';
import { systemClock, toIso } from '../../core/clock';
import { printMeasure, printQuery } from '../../core/query/print';
import { resolveText } from '../../core/query/resolve';
import type { CommandKit } from '../platform/feature';

export function queryCommands({ program, printJson }: CommandKit): void {
  program
    .command('parse <text>')
    .description('print what a query asks for')
    .option('--now <iso>', 'the present time')
    .option('--zone <zone>', 'the place’s time zone', 'UTC')
    .action(
      (text: string, { now = toIso(systemClock.now()), zone }: { now?: string; zone: string }) => {
        if (!IANAZone.isValidZone(zone))
          throw new Error(`“${zone}” is not a time zone such as America/Chicago.`);
        const today = DateTime.fromISO(now, { zone }).toISODate();
        if (!today) throw new Error(`“${now}” is not a time such as 2026-05-20T15:00:00Z.`);
        const { query, resolved, problem } = resolveText(text, today);
        if (problem) throw new Error(problem.message);
        printJson({
          ...resolved,
          fields: query.fields.map(printMeasure),
          query: printQuery(query),
        });
      },
    );
}
