import { SCORED_FIELDS, WINDOW_DAYS } from '../../core/api/accuracy';
import { DAY, floorTo, HOUR } from '../../core/clock';
import { soundObservations } from '../forecast/engine';
import { localDays } from '../forecast/localDays';
import { ISSUE_RETENTION, readIssues } from '../forecast/store';
import { siteAt } from '../places/site';
import type { Queryable } from '../platform/database';
import { readObservations } from '../stations/observations';
import { scoreField, type Score } from './scores';
import { readOfficial, saveScores, type StationPoint } from './store';
import type { ScoredDay } from './trials';

/** The zone's days from over a month ago until tomorrow. */
function calendarOf(zone: string, now: number): ScoredDay[] {
  const first = floorTo(now, DAY) - (WINDOW_DAYS['30d'] + 1) * DAY;
  return localDays(zone, first, WINDOW_DAYS['30d'] + 4);
}

/** A day's last block of rain ends up to three hours after midnight, and is reported after that. */
const settledAt = (day: ScoredDay) => day.to + 3.5 * HOUR;

/** Scores a station's frozen forecasts on the local days that have ended. */
export async function scoreStation(db: Queryable, station: StationPoint, now: number) {
  const calendar = calendarOf(siteAt(station).timeZone, now);
  const days = calendar.filter((day) => day.to <= now).slice(-WINDOW_DAYS['30d']);
  const since = now - ISSUE_RETENTION;
  const [reported, official] = await Promise.all([
    readObservations(db, station.id, since, now),
    readOfficial(db, station.id),
  ]);

  const scores: Score[] = [];
  for (const field of SCORED_FIELDS) {
    const issues = await readIssues(db, station.id, field, since);
    const observed = soundObservations({ field, issues, observed: reported[field] });
    scores.push(...scoreField({ field, issues, observed }, official, days));
  }
  const dueAt = calendar.map(settledAt).find((time) => time > now) ?? now + DAY;
  await saveScores(db, station.id, { scores, scoredAt: now, dueAt });
}
