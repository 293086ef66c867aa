import { gzipSync } from 'node:zlib';
import { greatest, max, mean, min, range } from 'd3-array';
import { DAY, HOUR, MINUTE, toIso } from '../../core/clock';
import { lerp } from '../../core/numbers';
import { dateOfDay, dayAt, padded } from '../../core/query/days';
import { snowShare } from '../../core/weatherFormulas';
import { siteAt } from '../../server/places/site';
import type { Answer } from '../server/devFeature';
import { TEST_PLACES } from '../testLogin';
import { atmosphereAt, type Air } from './atmosphere';

const FIRST_YEAR = 1970;
const FIRST_HOURLY_YEAR = 1990;
/** As in the real archive, wind and humidity begin later than the rest, and both sets lag. */
const FIRST_WIND_YEAR = 1984;
const DAILY_LAG = 3 * DAY;
const HOURLY_LAG = 4 * DAY;
/** Only the last four years are worked out: the days before them repeat those under other spells. */
const CYCLE_DAYS = 4 * 365 + 1;

interface SampleStation {
  id: string;
  name: string;
  lat: number;
  lon: number;
}

let listed: SampleStation[] | undefined;

/** One beside each test place, and a lattice close enough that any town has one in reach. */
function stations(): SampleStation[] {
  listed ??= [
    ...TEST_PLACES.map(({ name, lat, lon }) => ({
      name: `${name.toUpperCase()} SAMPLE AP`,
      lat: lat + 0.03,
      lon: lon - 0.03,
    })),
    ...range(-55, 72, 1.2).flatMap((lat) =>
      range(-180, 180, 1.2 / Math.cos((lat * Math.PI) / 180)).map((lon) => ({
        name: 'SAMPLE STATION',
        lat,
        lon,
      })),
    ),
  ].map((station, i) => ({ ...station, id: `ZZW${padded(i, 8)}` }));
  return listed;
}

const position = ({ id, lat, lon }: SampleStation) =>
  `${id} ${lat.toFixed(4).padStart(8)} ${lon.toFixed(4).padStart(9)}`;

const stationList = () =>
  stations().map((station) => `${position(station)} -999.9    ${station.name}`.padEnd(85));

const inventory = (now: number) => {
  const years = `${FIRST_YEAR} ${new Date(now - DAILY_LAG).getUTCFullYear()}`;
  return stations()
    .map(position)
    .flatMap((start) => ['TMAX', 'TMIN', 'PRCP'].map((element) => `${start} ${element} ${years}`));
};

const hourlyStationList = () => [
  'GHCN_ID,LATITUDE,LONGITUDE,ELEVATION,STATE,NAME,GSN,(US)HCN_(US)CRN,WMO_ID,ICAO,ISO_CODE',
  ...stations().map(
    ({ id, lat, lon, name }) => `${id},${lat.toFixed(4)},${lon.toFixed(4)},-999.9,,${name},,,,,ZZ`,
  ),
];

/** The atmosphere repeats itself, so earlier years get warm, cold, wet and dry spells of their own. */
function spellAt(time: number, now: number) {
  const yearsAgo = Math.max(0, now - time - 60 * DAY) / (365 * DAY);
  const strength = Math.min(1, 4 * yearsAgo);
  const wave = (days: number) => Math.sin(time / (days * DAY));
  const storminess = Math.max(0, 0.9 * wave(1.7) + 0.5 * wave(31) + 0.2 * wave(301));
  return {
    warmer: strength * (2.2 * wave(4.3) + 1.4 * wave(23) + 0.5 * wave(211)) - 0.02 * yearsAgo,
    wetter: lerp(1, 2 * storminess ** 2, strength),
  };
}

function airAbove(station: SampleStation) {
  const { elevationM } = siteAt(station);
  return (time: number) => atmosphereAt(time)(station.lat, station.lon, elevationM);
}

function summariseDay(airs: Air[]) {
  const wettest = greatest(airs, (air) => air.precip)!;
  return {
    high: max(airs, (air) => air.temp)!,
    low: min(airs, (air) => air.temp)!,
    precip: mean(airs, (air) => air.precip)! * 24,
    wind: mean(airs, (air) => air.wind)!,
    gust: max(airs, (air) => air.gust)!,
    humidity: mean(airs, (air) => air.humidity)!,
    wettest,
  };
}

function dailyFile(station: SampleStation, now: number): Buffer {
  const airAt = airAbove(station);
  const moments = range(3, 24, 4).map((hour) => (hour - Math.round(station.lon / 15)) * HOUR);
  const lastDay = Math.floor((now - DAILY_LAG) / DAY);
  const newestFirst = range(lastDay, lastDay - CYCLE_DAYS, -1).map((day) =>
    summariseDay(moments.map((moment) => airAt(day * DAY + moment))),
  );

  const firstWindDay = dayAt(FIRST_WIND_YEAR);
  const days = range(dayAt(FIRST_YEAR), lastDay + 1).map((day) => {
    const usual = newestFirst[(lastDay - day) % CYCLE_DAYS]!;
    const { warmer, wetter } = spellAt((day + 0.5 - station.lon / 360) * DAY, now);
    const precip = usual.precip * wetter;
    const snow = precip && precip * snowShare(usual.wettest.temp + warmer, usual.wettest.humidity);
    const start = `${station.id},${dateOfDay(day).replaceAll('-', '')}`;
    const line = (code: string, value: number) =>
      `${start},${code},${Math.round(value)},,,W,2400\n`;
    const basics =
      line('TMAX', (usual.high + warmer) * 10) +
      line('TMIN', (usual.low + warmer) * 10) +
      line('PRCP', precip * 10) +
      line('SNOW', snow * 10);
    if (day < firstWindDay) return basics;
    const winds = line('AWND', usual.wind * 10) + line('WSF5', usual.gust * 10);
    return basics + winds + line('RHAV', usual.humidity);
  });
  return gzipSync(days.join(''), { level: 1 });
}

const SKY = ['CLR', 'FEW', 'FEW', 'SCT', 'SCT', 'BKN', 'BKN', 'BKN', 'OVC'];
const VARIABLES: Record<string, (air: Air) => string> = {
  temperature: (air) => air.temp.toFixed(1),
  dew_point_temperature: (air) => air.dewPoint.toFixed(1),
  wind_speed: (air) => air.wind.toFixed(1),
  wind_gust: (air) => (air.gust > 7 ? air.gust.toFixed(1) : ''),
  precipitation: (air) => air.precip.toFixed(1),
  relative_humidity: (air) => air.humidity.toFixed(0),
  sky_cover_summation_1: ({ cloud }) =>
    `${SKY[Math.round(cloud / 12.5)]}:0${Math.round(cloud / 12.5)};`,
};
const FLAGS = {
  Measurement_Code: '',
  Quality_Code: '5',
  Report_Type: 'FM15',
  Source_Code: '343',
  Source_Station_ID: '',
};

function hourlyFile(station: SampleStation, year: number, now: number): string[] {
  const airAt = airAbove(station);
  const header = Object.keys(VARIABLES).flatMap((name) => [
    name,
    ...Object.keys(FLAGS).map((flag) => `${name}_${flag}`),
  ]);
  const times = range(
    Date.UTC(year, 0) + 53 * MINUTE,
    Math.min(Date.UTC(year + 1, 0), now - HOURLY_LAG),
    HOUR,
  );
  const flags = Object.values(FLAGS).join('|');
  const rows = times.map((time) => {
    const air = airAt(time + 7 * MINUTE);
    const { warmer, wetter } = spellAt(time, now);
    air.temp += warmer;
    air.dewPoint += warmer;
    air.precip *= wetter;
    return [
      station.id,
      station.name,
      toIso(time).slice(0, 19),
      ...Object.values(VARIABLES).map((write) => `${write(air)}|${flags}`),
    ];
  });
  return [['STATION', 'Station_name', 'DATE', ...header], ...rows].map((cells) => cells.join('|'));
}

const textOf = (lines: string[]) => new Response(`${lines.join('\n')}\n`);

export const answerHistory: Answer = ({ url, now, settings }) => {
  if (!url.href.startsWith(settings.NCEI_URL) || !/ghcn/i.test(url.pathname)) return undefined;
  const name = url.pathname.split('/').at(-1) ?? '';
  if (name === 'ghcnd-version.txt')
    return textOf(['The current version of GHCN Daily is a sample']);
  if (name === 'ghcnd-stations.txt') return textOf(stationList());
  if (name === 'ghcnd-inventory.txt') return textOf(inventory(now));
  if (name === 'ghcnh-station-list.csv') return textOf(hourlyStationList());

  const [, index, year] = /ZZW(\d{8})(?:\.csv\.gz|_(\d{4})\.psv)$/.exec(name) ?? [];
  const station = stations()[Number(index)];
  if (!station || Number(year) < FIRST_HOURLY_YEAR) return new Response(null, { status: 404 });
  return year
    ? textOf(hourlyFile(station, Number(year), now))
    : new Response(new Uint8Array(dailyFile(station, now)));
};
