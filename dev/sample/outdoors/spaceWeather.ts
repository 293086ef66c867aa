import { range } from 'd3-array';
import { KP_PERIOD } from '../../../core/api/outdoors/astronomy';
import { DAY, floorTo, HOUR, toIso } from '../../../core/clock';
import { timesFor } from '../../../core/localTime';
import { roundTo } from '../../../core/numbers';

/** A moderate storm is always due early on the next UTC day. */
const stormPeak = (now: number) => floorTo(now, DAY) + DAY + 3 * HOUR;

export const kpForecast = (now: number) =>
  range(floorTo(now, DAY) - 7 * DAY, floorTo(now, DAY) + 3 * DAY + 1, KP_PERIOD).map((time) => {
    const storm = Math.exp(-(((time - stormPeak(now)) / (8 * HOUR)) ** 2));
    const kp = (2 + Math.sin(time / (5 * HOUR))) * (1 - storm) + 6 * storm;
    const observed =
      time + KP_PERIOD <= now
        ? 'observed'
        : time < floorTo(now, DAY) + DAY
          ? 'estimated'
          : 'predicted';
    return { time_tag: toIso(time).slice(0, 19), kp: roundTo(Math.round(3 * kp) / 3, 2), observed };
  });

export function scales(now: number) {
  const levelsAt = (time: number, blackout: string) => ({
    DateStamp: toIso(time).slice(0, 10),
    TimeStamp: toIso(time).slice(11, 19),
    G: { Scale: '0' },
    R: { Scale: blackout },
    S: { Scale: '0' },
  });
  return { '0': levelsAt(now, '0'), '-1': levelsAt(now - DAY, '1') };
}

export function alerts(now: number) {
  const today = floorTo(now, DAY);
  const days = ['None (Below G1)', 'G2 (Moderate)', 'None (Below G1)'].map(
    (level, i) => `${timesFor('24h').date(toIso(today + i * DAY))}:  ${level}`,
  );
  const message = [
    'Space Weather Message Code: WATA30',
    'Serial Number: 1',
    '',
    'WATCH: Geomagnetic Storm Category G2 Predicted',
    'Highest Storm Level Predicted by Day:',
    days.join('   '),
  ].join('\r\n');
  return [
    { product_id: 'A30F', issue_datetime: toIso(today).slice(0, 23).replace('T', ' '), message },
  ];
}
