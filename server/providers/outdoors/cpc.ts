import { z } from 'zod';
import type { Lean } from '../../../core/api/outdoors/seasonal';
import { DAY } from '../../../core/clock';
import { modulo } from '../../../core/numbers';
import { dateOfDay, dayAt, partsOfDay } from '../../../core/query/days';
import { ProviderError } from '../../platform/httpClient';
import { download, readJson, type Access } from './reply';

export const OUTLOOK_LEADS = 13;
const SERVICES = { temp: 'cpc_sea_temp_outlk', precip: 'cpc_sea_precip_outlk' };
const MONTH_INITIALS = 'JFMAMJJASONDJF';
const CATEGORIES = { above: 'above', below: 'below', normal: 'normal', ec: 'equal' } as const;

export interface OutlookArea extends Lean {
  /** Outlines and holes alike, as [lon, lat]. */
  rings: [number, number][][];
}

const featureSet = z.object({
  exceededTransferLimit: z.literal(false, 'it is only the first page').optional(),
  features: z.array(
    z.object({
      attributes: z.object({
        fcst_date: z.number().min(Date.UTC(1995, 0)).max(Date.UTC(2200, 0)),
        valid_seas: z.string().trim(),
        cat: z
          .string()
          .trim()
          .toLowerCase()
          .pipe(z.enum(['above', 'below', 'normal', 'ec'])),
        prob: z.number().max(100).nullable(),
      }),
      geometry: z
        .object({
          rings: z.array(
            z.array(z.tuple([z.number().min(-360).max(360), z.number().min(-90).max(90)])),
          ),
        })
        .nullish(),
    }),
  ),
});

/** "JFM 2027" or "DJF 2026-2027". A winter with one year is the next that follows the issue. */
function firstDayOfSeason(name: string, issuedDay: number): number {
  const [, initials = '?', year, secondYear] =
    /^([A-Z]{3}) +(\d{4})(\D+\d+)?$/.exec(name.toUpperCase()) ?? [];
  const month = MONTH_INITIALS.indexOf(initials) + 1;
  if (!month) throw new Error(`${JSON.stringify(name)} is not a season`);
  if (month <= 10 || secondYear) return dayAt(Number(year), month);
  const issued = partsOfDay(issuedDay);
  return dayAt(issued.year, issued.month + 1 + modulo(month - issued.month - 1, 12));
}

/** One layer: a season's map of one element. */
export function readOutlookMap(bytes: Buffer) {
  const { features } = readJson(bytes, featureSet);
  const first = features[0]?.attributes;
  if (!first) throw new Error('it holds no areas');
  const issuedDay = Math.floor(first.fcst_date / DAY);
  const areas = features.map(({ attributes: { cat, prob }, geometry }): OutlookArea => {
    const percent = cat === 'ec' ? 33 : Math.floor(prob ?? 0);
    if (percent < 33) throw new Error(`a favoured category has a chance of ${prob}%`);
    return { category: CATEGORIES[cat], percent, rings: geometry?.rings ?? [] };
  });
  return {
    from: dateOfDay(firstDayOfSeason(first.valid_seas, issuedDay)),
    issuedOn: dateOfDay(issuedDay),
    areas,
  };
}

const noAreas = z
  .object({ features: z.array(z.unknown()) })
  .transform(({ features }) => !features.length);

/** Null for a blank map, which is how a service that leaves out equal chances would send one. */
function fetchMap(access: Access, element: keyof typeof SERVICES, lead: number) {
  const query = new URLSearchParams({
    where: '1=1',
    outFields: 'fcst_date,valid_seas,cat,prob',
    returnGeometry: 'true',
    outSR: '4326',
    maxAllowableOffset: '0.05',
    geometryPrecision: '2',
    f: 'json',
  });
  const url = `${access.settings.OUTLOOKS_URL}/${SERVICES[element]}/MapServer/${lead}/query?${query}`;
  return download(access, url, (bytes) => {
    if (readJson(bytes, noAreas)) return null;
    const map = readOutlookMap(bytes);
    if (!map.areas.some(({ rings }) => rings.length)) throw new Error('its areas have no outlines');
    return map;
  });
}

/** Whole maps serve every user, and tell the agency nothing of where they are. `lead` counts from 0. */
export async function fetchOutlook(access: Access, lead: number) {
  const [temp, precip] = await Promise.all([
    fetchMap(access, 'temp', lead),
    fetchMap(access, 'precip', lead),
  ]);
  const dated = temp ?? precip;
  const drawsEqualChances = dated?.areas.some(({ category }) => category === 'equal');
  const isWhole =
    temp && precip
      ? temp.issuedOn === precip.issuedOn && temp.from === precip.from
      : !drawsEqualChances;
  if (!dated || !isWhole)
    throw new ProviderError(access.settings.OUTLOOKS_URL, 'a map is blank or of another issue');
  return {
    from: dated.from,
    issuedOn: dated.issuedOn,
    temp: temp?.areas ?? [],
    precip: precip?.areas ?? [],
  };
}
