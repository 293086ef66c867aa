import { KP_PERIOD, type Astronomy, type KpPeriod } from '../api/outdoors/astronomy';
import { DAY, MINUTE } from '../clock';
import { curveAt, isWithin, timeIn } from './placeDay';

// SWPC's rule of thumb: the oval's edge lies at 66° of magnetic latitude, and moves 2° for each Kp.
const QUIET_EDGE_DEG = 66;
const DEGREES_PER_KP = 2;
/** From this far outside the oval, its light stands about 20° above the horizon. */
const SEEN_FROM_DEG = 5;
/** Beyond this, the oval lies towards the equator. */
const POLAR_CAP_DEG = 78;
const DARK_BELOW_DEG = -10;
const CLOUDED_PERCENT = 75;
const STEP = 30 * MINUTE;

/** NOAA's G scale. Kp moves in thirds, and G1 starts at 4.67. */
export const stormLevelOf = (kp: number): number => Math.max(0, Math.round(kp) - 4);

export function activityOf(kp: number): string {
  const storm = ['Minor', 'Moderate', 'Strong', 'Severe', 'Extreme'][stormLevelOf(kp) - 1];
  if (storm) return `${storm} storm (G${stormLevelOf(kp)})`;
  return kp >= 3.5 ? 'Active' : kp >= 2.5 ? 'Unsettled' : 'Quiet';
}

const periodAt = (periods: KpPeriod[], instant: number) =>
  periods.find(
    ({ time, kp }) =>
      kp !== null && instant >= Date.parse(time) && instant < Date.parse(time) + KP_PERIOD,
  );

/** The period under way is only a forecast until it has been measured, so the one before it comes first. */
export function kpNow(periods: KpPeriod[], now: number): KpPeriod | undefined {
  const recent = [periodAt(periods, now), periodAt(periods, now - KP_PERIOD)];
  return recent.find((period) => period?.kind === 'observed') ?? recent[0];
}

export type AuroraVerdict = 'likely' | 'possible' | 'clouded' | 'unlikely' | 'bright' | 'unknown';

export interface AuroraOutlook {
  verdict: AuroraVerdict;
  /** The least Kp at which it shows on the horizon. It may be over 9. */
  kpNeeded: number;
  direction: 'north' | 'south';
  dark?: { from: string; to: string };
  best?: { time: string; kp: number; cloud: number | null };
}

/** The half hours of the night under way, or else of the next. Null if the saved days have run out. */
function darkMoments(days: Astronomy['days'], now: number) {
  const moments = [];
  for (
    let instant = Math.ceil(now / STEP) * STEP;
    instant < now + (moments.length ? 1.25 : 1) * DAY;
    instant += STEP
  ) {
    const day = days.find((each) => isWithin(each, instant));
    if (!day) return moments.length ? moments : null;
    if ((curveAt(day, day.sun.altitudes, instant) ?? 0) <= DARK_BELOW_DEG)
      moments.push({ instant, time: timeIn(day, instant) });
    else if (moments.length) break;
  }
  return moments;
}

export function auroraTonight(
  {
    days,
    kp: { data: periods },
    magneticLatitude,
  }: Pick<Astronomy, 'days' | 'kp' | 'magneticLatitude'>,
  now: number,
  cloudAt: (instant: number) => number | null,
): AuroraOutlook {
  const isInPolarCap = Math.abs(magneticLatitude) > POLAR_CAP_DEG;
  const kpOverhead = (QUIET_EDGE_DEG - Math.abs(magneticLatitude)) / DEGREES_PER_KP;
  const kpNeeded = Math.max(0, kpOverhead - SEEN_FROM_DEG / DEGREES_PER_KP);
  const site = {
    kpNeeded,
    direction: magneticLatitude > 0 !== isInPolarCap ? 'north' : 'south',
  } as const;

  const night = darkMoments(days, now);
  const [dusk, dawn] = [night?.[0], night?.at(-1)];
  if (!night || !dusk || !dawn) return { ...site, verdict: night ? 'bright' : 'unknown' };
  const dark = { from: dusk.time, to: dawn.time };

  // A storm that came unannounced counts for the next three hours.
  const underWay = kpNow(periods ?? [], now)?.kp ?? 0;
  const middle = (dusk.instant + dawn.instant) / 2;
  const moments = night.flatMap(({ instant, time }) => {
    const forecast = periodAt(periods ?? [], instant)?.kp;
    if (forecast == null) return [];
    const kp = instant - now < KP_PERIOD ? Math.max(forecast, underWay) : forecast;
    const cloud = cloudAt(instant);
    const canShow = kp >= kpNeeded && (cloud ?? 0) < CLOUDED_PERCENT;
    const merit =
      (canShow ? 100 - (cloud ?? 0) / 25 : 0) + kp - Math.abs(instant - middle) / DAY / 10;
    return { time, kp, cloud, canShow, merit };
  });
  const [top] = moments.sort((a, b) => b.merit - a.merit);
  if (!top) return { ...site, dark, verdict: 'unknown' };

  const { time, kp, cloud, canShow } = top;
  const ifClear = kp >= kpOverhead && !isInPolarCap ? 'likely' : 'possible';
  return {
    ...site,
    dark,
    best: { time, kp, cloud },
    verdict: canShow ? ifClear : kp >= kpNeeded ? 'clouded' : 'unlikely',
  };
}
