import type { StormAlert } from '../api/alerts';
import { MINUTE } from '../clock';
import { compassPoint } from '../geo';
import { formatAge, formatDuration } from '../localTime';
import type { Units } from '../units';
import {
  GROUPING_WINDOW,
  STATIONARY_MS,
  type Motion,
  type Severity,
  type ThreatType,
} from './rules';

type Alert = Omit<StormAlert, 'notification'>;
type Kind = Pick<Alert, 'type' | 'severity'>;

/** A core or a circulation is kilometres wide, so this near its centre is under it. */
const OVERHEAD_KM = 3;

/** The objects by which the US weather service has hail reported, with their least size in mm. */
const HAIL_OBJECTS = [
  [102, 'softball'],
  [70, 'baseball'],
  [64, 'tennis ball'],
  [50, 'egg'],
  [44, 'golf ball'],
  [38, 'ping-pong ball'],
  [32, 'half-dollar'],
  [25, 'quarter'],
  [22, 'nickel'],
  [19, 'penny'],
  [13, 'marble'],
] as const;

const WORDS: Record<ThreatType, Record<Severity, [title: string, advice: string]>> = {
  hail: {
    low: ['Small hail', 'Head indoors if it comes your way.'],
    moderate: ['Large hail', 'It can dent cars. Get people, pets and vehicles under cover.'],
    high: ['Very large hail', 'It can injure. Stay indoors, away from windows.'],
  },
  rotation: {
    low: ['Weak rotation', 'This storm could get worse. Keep an eye on it.'],
    moderate: ['Rotating storm', 'Be ready to take shelter.'],
    high: [
      'Strong rotation',
      'A tornado is possible. In its path, shelter on the lowest floor, away from windows.',
    ],
  },
};

export const SEVERITY_WORDS: Record<Severity, string> = {
  low: 'Low',
  moderate: 'Moderate',
  high: 'High',
};

export const titleOf = ({ type, severity }: Kind): string => WORDS[type][severity][0];
export const adviceFor = ({ type, severity }: Kind): string => WORDS[type][severity][1];

/** "Up to golf ball size (45 mm)" */
export function hailSizeOf({ maxHailMm }: Pick<Alert, 'maxHailMm'>, units: Units): string | null {
  if (maxHailMm === null) return null;
  const object = HAIL_OBJECTS.find(([least]) => maxHailMm >= least)?.[1] ?? 'pea';
  return `Up to ${object} size (${units.text('hail', maxHailMm)})`;
}

/** "20 km SW of Home" */
export const whereaboutsOf = (alert: Alert, units: Units): string =>
  `${units.text('distance', alert.distanceKm)} ${compassPoint(alert.bearingDeg)} of ${alert.placeName ?? 'you'}`;

/** "Moving NE at 43 km/h" */
export const courseOf = ({ speedMs, headingDeg }: Motion, units: Units): string =>
  speedMs < STATIONARY_MS
    ? 'Hardly moving'
    : `Moving ${compassPoint(headingDeg)} at ${units.text('wind', speedMs)}`;

/** Counts down from the scan, since the storm has moved on meanwhile. */
export function arrivalOf(alert: Alert, now: number): string {
  const age = Math.max(0, now - Date.parse(alert.lastSeenAt));
  if (age > GROUPING_WINDOW) return `Last seen ${formatAge(age)}`;
  if (alert.distanceKm <= OVERHEAD_KM) return 'Overhead now';
  if (alert.etaMin === null) return alert.motion ? 'Hardly moving' : 'Arrival not known yet';
  if (!alert.approaching) return 'Moving away';
  const left = alert.etaMin * MINUTE - age;
  return left < MINUTE ? 'Could arrive now' : `Could arrive in ${formatDuration(left)}`;
}

export const notificationFor = (alert: Alert, units: Units, now: number) => ({
  title: `${titleOf(alert)} ${whereaboutsOf(alert, units)}`,
  body: [hailSizeOf(alert, units), arrivalOf(alert, now), adviceFor(alert)]
    .filter(Boolean)
    .join('. '),
});

export const NOT_OFFICIAL =
  'Skyweft’s alerts are automatic estimates from radar. They can miss a storm, and never replace official warnings.';
