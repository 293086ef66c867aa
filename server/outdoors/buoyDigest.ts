import { greatest, groups, max } from 'd3-array';
import { DAY, floorTo, HOUR } from '../../core/clock';
import type { LatLon } from '../../core/geo';
import type { BuoyField, BuoyReport } from '../providers/outdoors/ndbc';
import type { Sample } from '../providers/outdoors/reply';
import { hasHappened } from './samples';

export interface KnownBuoy extends LatLon {
  id: string;
  /** When each was last reported; 0 for never. */
  wavesAt: number;
  waterTempAt: number;
}

export const WAVE_TREND_SPAN = 3 * DAY;
/** Long enough for a lake buoy to come back from its winter ashore. */
const FORGOTTEN_AFTER = 270 * DAY;

const lastHeard = ({ wavesAt, waterTempAt }: KnownBuoy) => Math.max(wavesAt, waterTempAt);

/** Buoys are judged against this, so that a list which has stalled doesn't silence them all. */
export const newestOf = (buoys: Iterable<KnownBuoy>): number => max(buoys, lastHeard) ?? 0;

/** A station's latest row often lacks its waves, so what each one measures is learned over time. */
export function learnBuoys(known: KnownBuoy[], latest: BuoyReport[], now: number): KnownBuoy[] {
  const buoys = new Map(known.map((buoy) => [buoy.id, buoy]));
  for (const { station, time, waveHeightM, meanPeriodS, waterTempC } of latest) {
    if (!station) continue;
    const { wavesAt = 0, waterTempAt = 0 } = buoys.get(station.id) ?? {};
    buoys.set(station.id, {
      ...station,
      wavesAt: (waveHeightM ?? meanPeriodS) === null ? wavesAt : Math.min(time, now),
      waterTempAt: waterTempC === null ? waterTempAt : Math.min(time, now),
    });
  }
  const since = Math.max(0, newestOf(buoys.values()) - FORGOTTEN_AFTER);
  return [...buoys.values()].filter((buoy) => lastHeard(buoy) > since);
}

/** Each field's newest value. A period or direction counts only beside the reading that it describes. */
export function digestReports(reports: BuoyReport[], now: number) {
  const samplesOf = (field: BuoyField): Sample[] =>
    reports
      .filter(hasHappened(now))
      .flatMap(({ time, [field]: value }) => (value === null ? [] : { time, value }));
  const newest = (samples: Sample[]) => greatest(samples, ({ time }) => time) ?? null;
  const beside = (main: Sample | null, field: BuoyField) =>
    newest(samplesOf(field).filter(({ time }) => main && Math.abs(time - main.time) <= HOUR))
      ?.value ?? null;

  const heights = samplesOf('waveHeightM');
  const [heightM, windMs] = [newest(heights), newest(samplesOf('windMs'))];
  const recent = heights.filter(({ time }) => now - time <= WAVE_TREND_SPAN + HOUR);
  return {
    heightM,
    periodS: beside(heightM, 'periodS'),
    fromDeg: beside(heightM, 'waveFromDeg'),
    windMs,
    gustMs: beside(windMs, 'gustMs'),
    windFromDeg: beside(windMs, 'windFromDeg'),
    waterTempC: newest(samplesOf('waterTempC')),
    hourlyHeightsM: groups(recent, ({ time }) => floorTo(time - 1, HOUR)).flatMap(
      ([, hour]) => newest(hour) ?? [],
    ),
  };
}
