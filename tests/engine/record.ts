import { DAY, HOUR, toIso } from '../../core/clock';
import { replayBlends } from '../../server/forecast/backtest/replay';
import type { Field } from '../../server/forecast/engine';

export const START = Date.UTC(2026, 2, 1);

/** A repeatable number from -1 to 1 for each set of keys. */
export function noise(...keys: number[]): number {
  const mixed = Math.sin(keys.reduce((total, key) => total * 31.7 + key, 1) * 12.9898) * 43758.5453;
  return 2 * (mixed - Math.floor(mixed)) - 1;
}

export const mildSpring = (hour: number) =>
  12 + 6 * Math.sin((hour * Math.PI) / 12) + 3 * Math.sin(hour / 19);

interface Options {
  field?: Field;
  days?: number;
  truth?(hour: number): number;
  /** What each model makes of the truth. */
  models: Record<string, (truth: number, hour: number, day: number) => number>;
  report?(truth: number, hour: number): number;
}

/** A station's record, with a 72-hour issue at each midnight. */
export function record({
  field = 'temp',
  days = 20,
  truth = mildSpring,
  models,
  report = (value) => value,
}: Options) {
  const issues = Array.from({ length: days + 1 }, (_, day) => {
    const hours = Array.from({ length: 76 }, (_, i) => day * 24 - 3 + i);
    const members = Object.entries(models).map(([name, model]) => [
      name,
      hours.map((hour) => model(truth(hour), hour, day)),
    ]);
    return {
      issuedAt: START + day * DAY,
      start: START + hours[0] * HOUR,
      members: Object.fromEntries(members),
    };
  });
  const values = Array.from({ length: (days + 4) * 24 }, (_, hour) => report(truth(hour), hour));
  return { field, issues, observed: { start: START, values } };
}

export const lastBlend = (options: Options) => [...replayBlends(record(options))].at(-1);

/** The same record as rows of an archive, header first. */
export function archiveRows(options: Options): string[][] {
  const { field, issues, observed } = record(options);
  const rowsOf = (issuedAt: string, source: string, start: number, values: number[]) =>
    values.map((value, i) => [
      'KOUN',
      '35.25',
      '-97.47',
      field,
      issuedAt,
      toIso(start + i * HOUR),
      source,
      value.toFixed(2),
    ]);
  return [
    ['station', 'lat', 'lon', 'field', 'issued_at', 'valid_at', 'source', 'value'],
    ...issues.flatMap(({ issuedAt, start, members }) =>
      Object.keys(members).flatMap((model) =>
        rowsOf(toIso(issuedAt), model, start, members[model]),
      ),
    ),
    ...rowsOf('', 'observed', observed.start, observed.values),
  ];
}
