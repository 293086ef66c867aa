import { gzipSync } from 'node:zlib';
import { floorTo, HOUR, MINUTE, SECOND, toIso } from '../../../core/clock';
import { roundTo } from '../../../core/numbers';
import { UNITS } from '../../../core/units';
import type { Report } from '../../../server/providers/metar/reports';
import type { Station } from '../../../server/stations/store';
import type { Answer } from '../../server/devFeature';
import { atmosphereAt } from '../atmosphere';
import { sampleStation, sampleStations } from './network';

const BEFORE_THE_HOUR = 7 * MINUTE;
const LEAST_REPORTED_GUST_KNOTS = 14;
const COVER_BY_EIGHTHS = ['CLR', 'FEW', 'FEW', 'SCT', 'SCT', 'BKN', 'BKN', 'BKN', 'OVC'];

const lastReportTime = (now: number) => floorTo(now + BEFORE_THE_HOUR, HOUR) - BEFORE_THE_HOUR;

function reportAt({ id, lat, lon, elevationM, country }: Station, time: number): Report {
  const air = atmosphereAt(time)(lat, lon, elevationM);
  const knots = (speed: number) => Math.round(speed * UNITS.wind.knots.scale);
  const inches = roundTo(air.precip * UNITS.rain.in.scale, 2);
  return {
    icaoId: id,
    obsTime: time / SECOND,
    receiptTime: toIso(time),
    metarType: 'METAR',
    rawOb: `METAR ${id} AUTO${country === 'US' ? ' RMK AO2' : ''}`,
    temp: roundTo(air.temp, 1),
    dewp: roundTo(air.dewPoint, 1),
    wspd: knots(air.wind),
    cover: COVER_BY_EIGHTHS[Math.round(air.cloud * 0.08)],
    ...(knots(air.gust) >= LEAST_REPORTED_GUST_KNOTS && { wgst: knots(air.gust) }),
    ...(country === 'US' && inches > 0 && { precip: inches }),
  };
}

/** Newest first, as the service sends them. */
export function sampleReports(station: Station, from: number, until: number): Report[] {
  const reports = [];
  for (let time = lastReportTime(until); time >= from; time -= HOUR) {
    reports.push(reportAt(station, time));
  }
  return reports;
}

const packed = (text: string) => new Response(new Uint8Array(gzipSync(text)));

function stationList(): Response {
  const entries = sampleStations().map(({ id, name, elevationM, ...rest }) => ({
    ...rest,
    icaoId: id,
    site: name,
    elev: elevationM,
    siteType: ['METAR'],
  }));
  return packed(JSON.stringify(entries));
}

function latestReports(now: number): Response {
  const time = lastReportTime(now);
  const rows = sampleStations().map((station) => {
    const { rawOb, temp } = reportAt(station, time);
    return `"${rawOb}",${station.id},${toIso(time)},${temp}`;
  });
  return packed(['raw_text,station_id,observation_time,temp_c', ...rows].join('\n'));
}

function reports(query: URLSearchParams, now: number): Response {
  const until = Math.min(now, Date.parse(query.get('date') ?? toIso(now)));
  const from = until - Number(query.get('hours') ?? 1.5) * HOUR;
  const stations = (query.get('ids') ?? '').split(',').flatMap((id) => sampleStation(id) ?? []);
  const found = stations.flatMap((station) => sampleReports(station, from, until));
  return found.length ? Response.json(found.slice(0, 400)) : new Response(null, { status: 204 });
}

export const answerMetar: Answer = ({ url, now, settings }) => {
  if (!url.href.startsWith(settings.METAR_URL)) return undefined;
  if (url.pathname.endsWith('/stations.cache.json.gz')) return stationList();
  if (url.pathname.endsWith('/metars.cache.csv.gz')) return latestReports(now);
  return url.pathname.endsWith('/api/data/metar') ? reports(url.searchParams, now) : undefined;
};
