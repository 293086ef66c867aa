import type { Fact, QueryResult, ResultRow } from '../../core/api/query';
import { HOUR, toIso } from '../../core/clock';
import { timesFor } from '../../core/localTime';
import { withUnits } from '../../core/query/amounts';
import { dateOfDay } from '../../core/query/days';
import { columnNames } from '../../core/query/export';
import { type Measure, type Query } from '../../core/query/language';
import { parseQuery } from '../../core/query/parse';
import { printMeasure, printQuery } from '../../core/query/print';
import { resolveQuery, reversedDates } from '../../core/query/resolve';
import { resolveDates } from '../../core/query/resolveDates';
import { summarize } from '../../core/query/summary';
import { periodLabel } from '../../core/query/wording';
import { UNIT_SYSTEMS, unitsFor } from '../../core/units';
import { FIELDS } from '../../core/weather';
import { readPreferences } from '../accounts/users';
import { placesOf, requirePlace } from '../places/store';
import type { Context } from '../platform/context';
import type { Caller } from '../platform/route';
import { agreementFact } from './agreement';
import { dailyGrid } from './dailyGrid';
import { factsOf, type Selection } from './facts';
import { checkLackingFields, findPartialRows, noteArchiveLag, noteUnsearchedRows } from './gaps';
import { DEFAULT_HOURS, hourlyGrid } from './hourlyGrid';
import { findSite } from './place';
import { checkVariants } from './reach';
import { refusal, type Run } from './run';
import { selectRows } from './selectRows';
import { forecastFor } from './sources';
import { isLongStep, measureByDay, tableOf } from './table';
import { zoneHours } from './zoneHours';

const STORED_UNITS = { ...UNIT_SYSTEMS.metric, wind: 'ms' } as const;

function measuresOf({ fields, where, pick }: Query): Measure[] {
  const all = [...fields, ...where.map(({ measure }) => measure), ...(pick?.by ? [pick.by] : [])];
  return [...new Map(all.map((measure) => [printMeasure(measure), measure])).values()];
}

async function beginRun(ctx: Context, user: Caller, text: string, placeId?: string | null) {
  const { query, spans, problem } = parseQuery(text);
  if (problem) throw refusal(problem);
  const [saved, preferences] = await Promise.all([
    placesOf(ctx, user),
    readPreferences(ctx.db, user.id),
  ]);
  const site = findSite(
    { query, spans },
    saved,
    placeId ? await requirePlace(ctx, user, placeId) : saved[0],
  );

  const now = ctx.clock.now();
  const zone = zoneHours(site.timeZone);
  const today = zone.dayOf(now);
  const resolved = resolveQuery(query, dateOfDay(today));
  const reversed = reversedDates(query, spans, resolved);
  if (reversed) throw refusal(reversed);

  const run: Run = {
    ctx,
    query,
    spans,
    site,
    every: resolved.every,
    zone,
    formats: { units: unitsFor(preferences), times: timesFor(preferences.clock) },
    today,
    thisHour: Math.floor(now / HOUR),
    measures: measuresOf(query),
    notices: [],
    stations: [],
  };
  return run;
}

function readGrid(run: Run) {
  const { query, today, thisHour, every, zone } = run;
  const dates = resolveDates(query, today);
  const [first, last] = dates ?? [today, zone.dayOf((thisHour + DEFAULT_HOURS - 1) * HOUR)];
  const days = { first, end: last + 1 };
  checkVariants(run, days);
  if (every === '1h') return hourlyGrid(run, dates && days);
  return dailyGrid(
    isLongStep(every) ? { ...run, measures: run.measures.map(measureByDay) } : run,
    days,
  );
}

async function select(run: Run): Promise<Selection> {
  const grid = await readGrid(run);
  const table = tableOf(run, grid);
  checkLackingFields(run, grid, table);
  noteArchiveLag(run, grid);
  noteUnsearchedRows(run, table);
  return { ...selectRows(run, table), grid, table, every: run.every };
}

/** Only for a result that is mostly forecast. */
async function agreementOf(run: Run, { grid }: Selection): Promise<Fact[]> {
  const field = run.query.fields.flatMap((measure) =>
    FIELDS.filter((name) => name === measure.field),
  )[0];
  const forecast =
    field && grid.forecastFrom <= (grid.first + grid.end) / 2 && (await forecastFor(run));
  if (!field || !forecast) return [];
  const hourOf = (index: number) => (run.every === '1h' ? index : run.zone.firstHourOf(index));
  return agreementFact(forecast.hourly, field, {
    first: Math.max(run.thisHour, hourOf(grid.first)),
    end: hourOf(grid.end),
  });
}

function cellsOf({ table, rows }: Selection, fieldCount: number): ResultRow[] {
  const columns = table.columns.slice(0, fieldCount).map(({ values }) => values);
  return rows.map((row) => {
    const cells = new Array(fieldCount + 1) as ResultRow;
    cells[0] = table.timeAt(row);
    for (let i = 0; i < fieldCount; i++) {
      const value = columns[i]![row]!;
      cells[i + 1] = Number.isNaN(value) ? null : value;
    }
    return cells;
  });
}

/** Throws `ImportUnderway` while a record that it needs is being fetched. */
export async function executeQuery(
  ctx: Context,
  user: Caller,
  text: string,
  placeId?: string | null,
): Promise<QueryResult> {
  const run = await beginRun(ctx, user, text, placeId);
  const { query, every, formats } = run;
  const selection = await select(run);
  const { grid, table, rows } = selection;

  const forecastFrom = rows.some((row) => row >= table.firstForecastRow)
    ? table.timeAt(table.firstForecastRow)
    : null;
  if (forecastFrom && grid.first < grid.forecastFrom) {
    const present = every === '1h' ? run.zone.timeOf(run.thisHour) : dateOfDay(run.today);
    run.notices.push(
      `Observed values end and the forecast begins on ${periodLabel(present, formats.times)}.`,
    );
  }
  const mayBePartial = isLongStep(every) || grid.shortDays?.some(({ size }) => size);
  const partialRows = findPartialRows(run, table, mayBePartial ? rows : []);

  const result = {
    columns: columnNames(every, query.fields, STORED_UNITS),
    rows: cellsOf(selection, query.fields.length),
    facts: [...factsOf(run, selection), ...(await agreementOf(run, selection))],
    notices: run.notices,
    query: printQuery(withUnits(query, formats.units.choice)),
    measures: query.fields,
    every,
    format: query.format,
    isContinuous: rows.every((row, i) => row - i === rows[0]),
    place: run.site.name,
    stations: run.stations,
    forecastFrom,
    partialRows,
    ranAt: toIso(ctx.clock.now()),
  };
  return { ...result, summary: summarize(result, formats) };
}
