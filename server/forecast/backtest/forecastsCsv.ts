import { closeSync, openSync, writeFileSync } from 'node:fs';
import { HOUR, toIso } from '../../../core/clock';
import { roundTo } from '../../../core/numbers';
import type { Blend } from '../engine';
import type { ArchiveSeries } from './archive';

const FLUSH_AT_CHARACTERS = 1 << 16;

/** A name that a spreadsheet would run as a formula gains an apostrophe. */
function textCell(text: string): string {
  const safe = /^[=+@-]/.test(text) && Number.isNaN(Number(text)) ? `'${text}` : text;
  return /[",]/.test(safe) ? `"${safe.replaceAll('"', '""')}"` : safe;
}

/** A CSV of every hour that lay ahead of its issue. */
export function openForecastsCsv(path: string) {
  const file = openSync(path, 'w');
  let pending = 'station,field,issued_at,valid_at,value,p10,p90\n';
  const written = new Map<number, string>();
  function timeCell(time: number): string | undefined {
    if (!written.has(time)) written.set(time, toIso(time).replace('.000', ''));
    return written.get(time);
  }
  function flush(): void {
    writeFileSync(file, pending);
    pending = '';
  }

  return {
    write({ station, name }: ArchiveSeries, { issuedAt, start, value, p10, p90 }: Blend): void {
      const issue = `${textCell(station)},${name},${timeCell(issuedAt)}`;
      for (let i = 0, time = start; i < value.length; i++, time += HOUR) {
        if (time <= issuedAt || Number.isNaN(value[i])) continue;
        const band = `${roundTo(value[i]!, 3)},${roundTo(p10[i]!, 3)},${roundTo(p90[i]!, 3)}`;
        pending += `${issue},${timeCell(time)},${band}\n`;
      }
      if (pending.length > FLUSH_AT_CHARACTERS) flush();
    },
    close(): void {
      flush();
      closeSync(file);
    },
  };
}
