import type { Answer } from '../../dev/server/devFeature';
import { readSample } from '../support/samples';

export const BOSTON = { name: 'Boston', lat: 42.36, lon: -71.06 };
export const MANHATTAN = { name: 'Manhattan', lat: 40.78, lon: -73.97 };
export const JFK = { name: 'JFK', lat: 40.64, lon: -73.78 };

// The recordings lack US inventory lines and the hourly list, so those two are made up.
const YEARS = { USW00014739: '1936 2024', USW00094728: '1869 2024', USW00094789: '1948 2024' };
const INVENTORY = Object.entries(YEARS).flatMap(([id, years]) =>
  ['TMAX', 'TMIN', 'PRCP'].map((element) => `${id.padEnd(31)}${element} ${years}\n`),
);
const HOURLY_LIST = `GHCN_ID,LATITUDE,LONGITUDE,ELEVATION,STATE,NAME,GSN,(US)HCN_(US)CRN,WMO_ID,ICAO,ISO_CODE
USW00094789,40.6392,-73.7639,2.7,NY,JFK INTL AP,,,74486,KJFK,US
`;

const FILES: Record<string, () => Buffer | string> = {
  'ghcnd-inventory.txt': () => INVENTORY.join(''),
  'ghcnh-station-list.csv': () => HOURLY_LIST,
  'ghcnd-stations.txt': () => readSample('history/ghcnd/ghcnd-stations.excerpt.txt'),
  'USW00014739.csv.gz': () => readSample('history/ghcnd/USW00014739.csv.gz'),
  'USW00094728.dly': () => readSample('history/ghcnd/USW00094728.dly'),
  'GHCNh_USW00094789_2025.psv': () => readSample('history/ghcnh/GHCNh_USW00094789_2025.head.psv'),
};

/** NCEI with the real files of Boston, Central Park and JFK, and no others. */
export const answerRecordedArchive: Answer = ({ url }) => {
  if (!/ghcn/i.test(url.pathname)) return undefined;
  const file = FILES[url.pathname.split('/').at(-1)!];
  return file ? new Response(file() as BodyInit) : new Response(null, { status: 404 });
};
