import { range } from 'd3-array';
import { DAY, floorTo, HOUR, MINUTE, toIso } from '../../../core/clock';
import { partsOfDay } from '../../../core/query/days';
import { windDirection } from '../../../core/weatherFormulas';
import { atmosphereAt } from '../atmosphere';
import { BUOYS } from './coast';
import { normalSeaTemp } from './seaNormals';

type Buoy = (typeof BUOYS)[number];

const REPORT_EVERY = 30 * MINUTE;
const NAMES = 'MM DD hh mm WDIR WSPD GST WVHT DPD APD MWD PRES ATMP WTMP DEWP VIS TIDE';
const UNITS = 'mo dy hr mn degT m/s m/s m sec sec degT hPa degC degC degC nmi ft';

function row({ lat, lon, swellM }: Buoy, time: number): string {
  const air = atmosphereAt(time)(lat, lon);
  const { month, date } = partsOfDay(time / DAY);
  const swing = (hours: number) => Math.sin(time / (hours * HOUR) + lon);
  const waves = swellM
    ? [
        (swellM * (1.1 + 0.5 * swing(9)) + 0.06 * air.wind).toFixed(1),
        Math.round(9 + 3 * swing(14)),
        '5.4',
        Math.round(170 + 60 * swing(30)),
      ]
    : ['MM', 'MM', 'MM', 'MM'];
  return [
    toIso(time).slice(0, 16).replace(/\D/g, ' '),
    Math.round(windDirection(air.windU, air.windV) ?? 0),
    air.wind.toFixed(1),
    air.gust.toFixed(1),
    ...waves,
    '1015.2',
    air.temp.toFixed(1),
    (normalSeaTemp(lat, month - 1.5 + date / 30) + 0.7 + 0.5 * swing(60)).toFixed(1),
    'MM MM MM',
  ].join(' ');
}

const lastReport = (now: number) => floorTo(now - 10 * MINUTE, REPORT_EVERY);

export const latestReports = (now: number) =>
  new Response(
    [
      `#STN LAT LON YYYY ${NAMES}`,
      `#text deg deg yr ${UNITS}`,
      ...BUOYS.map(
        (buoy) =>
          `${buoy.id} ${buoy.lat.toFixed(3)} ${buoy.lon.toFixed(3)} ${row(buoy, lastReport(now))}`,
      ),
    ].join('\n'),
  );

export function buoyReports(id: string, now: number): Response | undefined {
  const buoy = BUOYS.find((known) => known.id === id);
  if (!buoy) return undefined;
  const rows = range(lastReport(now), now - 4 * DAY, -REPORT_EVERY).map((time) => row(buoy, time));
  return new Response([`#YY ${NAMES}`, `#yr ${UNITS}`, ...rows].join('\n'));
}

export const buoyList = () =>
  new Response(
    `<?xml version="1.0"?><stations>${BUOYS.map(({ id, name }) => `<station id="${id}" name="${name}"/>`).join('')}</stations>`,
  );
