import { range } from 'd3-array';
import { DAY } from '../../../core/clock';
import { dayAt, partsOfDay } from '../../../core/query/days';

const ISSUED_ON = 18;
const BAND_DEGREES = 10;
const LEANS = [
  ['Below', 40],
  ['Below', 33],
  ['EC', 33],
  ['EC', 33],
  ['Above', 33],
  ['Above', 40],
  ['Above', 50],
] as const;

/** Bands from north to south, whose leans drift with the season. */
export function outlookMap(isTemperature: boolean, lead: number, now: number): Response {
  const issue = partsOfDay(Math.floor(now / DAY) - ISSUED_ON + 1);
  const { year, month } = partsOfDay(dayAt(issue.year, issue.month + 1 + lead));
  const features = range(-180, -60, BAND_DEGREES).map((west) => {
    const phase = west / 25 + 0.45 * lead + (isTemperature ? 5.2 : 2.2);
    const [cat, prob] =
      LEANS[Math.round((isTemperature ? 3.8 : 2.2) + 2.2 * Math.sin(phase))] ?? LEANS[2];
    const east = west + BAND_DEGREES;
    return {
      attributes: {
        fcst_date: dayAt(issue.year, issue.month, ISSUED_ON) * DAY,
        valid_seas: `${'JFMAMJJASONDJF'.slice(month - 1, month + 2)} ${year}${month > 10 ? `-${year + 1}` : ''}`,
        cat,
        prob,
      },
      geometry: {
        rings: [
          [west, west, east, east, west].map((lon, i) => [lon, i === 1 || i === 2 ? 72 : 18]),
        ],
      },
    };
  });
  return Response.json({ features });
}
