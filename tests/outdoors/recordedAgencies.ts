import type { Answer } from '../../dev/server/devFeature';
import { answerRecordedArchive } from '../history/recordedArchive';
import { readSample, readSampleJson } from '../support/samples';

/** The recording is in feet and a year long; the client asks for metres and a month. */
function bostonTides(query: URLSearchParams): string {
  const year: { t: string; v: string }[] = readSampleJson(
    'more-data/coops/predictions-hilo-8443970.json',
  ).predictions;
  const predictions = year
    .filter(({ t }) => {
      const date = t.slice(0, 10).replaceAll('-', '');
      return date >= query.get('begin_date')! && date <= query.get('end_date')!;
    })
    .map((row) => ({ ...row, v: (Number(row.v) * 0.3048).toFixed(3) }));
  return JSON.stringify({ predictions });
}

const FILES: Record<string, string> = {
  'noaa-planetary-k-index-forecast.json': 'swpc/noaa-planetary-k-index-forecast.2026_08_01.json',
  'noaa-scales.json': 'swpc/noaa-scales.2025_04_16.json',
  'alerts.json': 'swpc/alerts.2026_08_01.json',
  'tidepredstations.json': 'coops/tidepredstations.json',
  datagetter: 'coops/error-no-predictions-8720215.json',
  'latest_obs.txt': 'ndbc/latest_obs.txt',
  'activestations.xml': 'ndbc/activestations.xml',
  '44013.txt': 'ndbc/44013.txt',
  'sst.mon.ltm.1991-2020.nc': 'sst/sst.mon.ltm.1991-2020.nc',
};

/** The agencies' real files, for Boston. What was never recorded is left to sample weather. */
export const answerRecordedAgencies: Answer = (request) => {
  const { pathname, searchParams: query } = request.url;
  if (query.get('station') === '8443970' && query.get('interval') === 'hilo')
    return new Response(bostonTides(query));
  const file = FILES[pathname.split('/').at(-1)!];
  return file
    ? new Response(readSample('more-data', file) as BodyInit)
    : answerRecordedArchive(request);
};
