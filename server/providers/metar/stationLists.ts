import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import { latitude, longitude } from '../../../core/api/fields';
import type { LatLon } from '../../../core/geo';

export interface Station extends LatLon {
  id: string;
  name: string;
  elevationM: number;
  /** ISO 3166 code. */
  country: string | null;
}

// An unknown position is -99.99, -99.99 at 9999 m, which these bounds leave out.
const listedSchema = z.object({
  icaoId: z.string().regex(/^\w{3,8}$/),
  site: z.string().nullish(),
  lat: latitude,
  lon: longitude,
  elev: z.number().min(-500).max(6000),
  country: z.string().nullish(),
  siteType: z.array(z.string()).refine((types) => types.includes('METAR')),
});

/** The METAR stations of stations.cache.json whose position is known. */
export function parseStationList(text: string): Station[] {
  const entries = z.array(z.unknown(), 'The station list is not a list.').parse(JSON.parse(text));
  const stations = new Map<string, Station>();
  for (const entry of entries) {
    const listed = listedSchema.safeParse(entry).data;
    if (!listed) continue;
    const { icaoId: id, lat, lon, elev: elevationM, site, country = null } = listed;
    stations.set(id, { id, name: site?.trim() || id, lat, lon, elevationM, country });
  }
  if (!stations.size) throw new Error('The station list has no METAR station.');
  return [...stations.values()];
}

/** From metars.cache.csv: when each station last reported a temperature. */
export function parseLatestReports(text: string): Map<string, number> {
  // Older files put status lines above the header.
  const headerAt = text.search(/^raw_text,/m);
  if (headerAt < 0) throw new Error('The file of latest reports has no header line.');
  const rows = parse<Record<string, string | undefined>>(text.slice(headerAt), {
    columns: true,
    relax_quotes: true,
    skip_records_with_error: true,
  });
  const latest = new Map<string, number>();
  for (const { station_id: id, observation_time: time = '', temp_c: temp = '' } of rows) {
    if (id && Number.isFinite(parseFloat(temp)) && Date.parse(time) > (latest.get(id) ?? 0)) {
      latest.set(id, Date.parse(time));
    }
  }
  return latest;
}
