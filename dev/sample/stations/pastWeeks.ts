import { DAY, floorTo, HOUR } from '../../../core/clock';
import { byField, FIELDS, type Field, type ModelId } from '../../../core/weather';
import { blend, freeze, tune } from '../../../server/forecast/engine';
import type { FrozenIssue, Hourly, Issue, Tuning } from '../../../server/forecast/engine';
import { readTruth } from '../../../server/forecast/truth';
import { tuneStation } from '../../../server/forecast/learning';
import { saveIssues } from '../../../server/forecast/store';
import { expectedModels } from '../../../server/models/read';
import type { Context } from '../../../server/platform/context';
import { hourlyObservations } from '../../../server/providers/metar/hourly';
import { saveObservations } from '../../../server/stations/observations';
import { markFetched, type Station } from '../../../server/stations/store';
import { atmosphereAt } from '../atmosphere';
import { sampleReports } from './answer';

const PAST_DAYS = 32;
const ISSUE_HOUR = 9;
const reachOf = (model: ModelId) => (model === 'HRRR' ? 48 : model === 'ICON' ? 180 : 240);

/** What each model's 00 UTC run said that day, straight from the atmosphere with no GRIB between. */
function issuesOfDay(station: Station, models: ModelId[], runTime: number): Record<Field, Issue> {
  const forecasts = models.map((model) => {
    const airAt = (hour: number) =>
      atmosphereAt(runTime + hour * HOUR, { model, runTime })(
        station.lat,
        station.lon,
        station.elevationM,
      );
    return [model, Array.from({ length: reachOf(model) + 1 }, (_, hour) => airAt(hour))] as const;
  });
  return byField((field) => ({
    issuedAt: runTime + ISSUE_HOUR * HOUR,
    start: runTime,
    members: Object.fromEntries(
      forecasts.map(([model, airs]) => [model, airs.map((air) => air[field])]),
    ),
  }));
}

/** Tuned once a week instead of daily, which spares most of the time that starting up takes. */
function blendInTurn(field: Field, issues: Issue[], observed: Hourly): FrozenIssue[] {
  const frozen: FrozenIssue[] = [];
  let tuning: Tuning | null = null;
  for (const [day, issue] of issues.entries()) {
    if (day % 7 === 5) tuning = tune({ field, issues: frozen, observed }, issue.issuedAt);
    frozen.push(freeze(blend({ ...issue, field, tuning, station: { trust: 1, observed } })));
  }
  return frozen;
}

/** Stores what the server would hold, had it followed the station for the last weeks. */
export async function storePastWeeks(
  ctx: Context,
  station: Station,
  days = PAST_DAYS,
): Promise<void> {
  const { db } = ctx;
  const now = ctx.clock.now();
  const firstRun = floorTo(now - ISSUE_HOUR * HOUR, DAY) - days * DAY;
  await saveObservations(db, hourlyObservations(sampleReports(station, firstRun, now)));
  await markFetched(db, [station.id], now);

  const models = expectedModels(ctx.settings, station).map(({ model }) => model);
  const daily = Array.from({ length: days + 1 }, (_, day) =>
    issuesOfDay(station, models, firstRun + day * DAY),
  );
  const observed = await readTruth(db, station.id, firstRun, now);
  for (const field of FIELDS) {
    const issues = daily.map((issuesByField) => issuesByField[field]);
    const frozen = blendInTurn(field, issues, observed[field]);
    await saveIssues(
      db,
      station.id,
      frozen.map((issue) => [field, issue]),
    );
  }
  await tuneStation(db, station.id, now);
}
