import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { DateTime } from 'luxon';
import { floorTo, MINUTE, SECOND, toIso } from '../../core/clock';
import type { LatLon } from '../../core/geo';
import {
  isSeenFrom,
  SATELLITE_LONS,
  SATELLITES,
  type Flash,
  type Satellite,
} from '../../core/lightning';
import { modulo } from '../../core/numbers';
import { pointAt } from '../../core/radar/beam';
import { FILE_SPAN } from '../../server/maps/lightning';
import { assetPath } from '../../server/platform/assets';
import { bucketOf, hourFolder, startOfFile } from '../../server/providers/goesLightning';
import type { Answer } from '../server/devFeature';
import { bucketListing } from './bucketListing';
import { sampleStormsAt } from './radar/storms';

const TIME_SCALE = { factor: 25 / 0xffff, offset: -5 };

let sites: LatLon[] | undefined;
const allSites = () =>
  (sites ??= parse<LatLon & { retired: unknown }>(readFileSync(assetPath('radar', 'sites.csv')), {
    columns: true,
    cast: true,
  }).filter(({ retired }) => !retired));

/** From 0 to 1, and the same whenever it is asked for. */
const chance = (seed: number) => modulo(Math.sin(seed * 12.9898) * 43758.5453, 1);

/** Flashes around the made-up storms that each radar sees. */
function sampleFlashes(start: number): Flash[] {
  return sampleStormsAt(start).flatMap(
    ({ eastKm, northKm, vigour, reachKm, isSupercell }, storm) => {
      const draw = (which: number) => chance(((start / FILE_SPAN) % 5000) * 20 + storm * 6 + which);
      if (draw(0) > vigour * (isSupercell ? 1 : 0.35)) return [];
      const scatter = (which: number) => (draw(which) + draw(which + 1) - 0.75) * reachKm * 0.4;
      const offset = { eastKm: eastKm + scatter(1), northKm: northKm + scatter(3) };
      return allSites().map((site) => ({
        ...pointAt(site, offset),
        time: start + draw(5) * 19 * SECOND,
      }));
    },
  );
}

export async function writeGlm(start: number, flashes: Flash[]) {
  const hdf5 = await import('h5wasm');
  const { FS } = await hdf5.ready;
  const path = '/sample.nc';
  const file = new hdf5.File(path, 'w');
  file.create_attribute('time_coverage_start', toIso(start));
  file.create_dataset({ name: 'flash_lat', data: Float32Array.from(flashes, ({ lat }) => lat) });
  file.create_dataset({ name: 'flash_lon', data: Float32Array.from(flashes, ({ lon }) => lon) });
  const times = file.create_dataset({
    name: 'flash_time_offset_of_first_event',
    data: Int16Array.from(
      flashes,
      ({ time }) => ((time - start) / SECOND - TIME_SCALE.offset) / TIME_SCALE.factor,
    ),
  });
  times.create_attribute('_Unsigned', 'true');
  times.create_attribute('scale_factor', Float32Array.of(TIME_SCALE.factor));
  times.create_attribute('add_offset', Float32Array.of(TIME_SCALE.offset));
  file.close();
  const bytes = Buffer.from(FS.readFile(path));
  FS.unlink(path);
  return bytes;
}

function publishedFiles(satellite: Satellite, now: number) {
  const stamp = (time: number) =>
    DateTime.fromMillis(time, { zone: 'utc' }).toFormat('yyyyoooHHmmss0');
  const name = `OR_GLM-L2-LCFA_G${satellite === 'east' ? 19 : 18}`;
  return Array.from({ length: (40 * MINUTE) / FILE_SPAN }, (_, age) => {
    const end = floorTo(now, FILE_SPAN) - age * FILE_SPAN;
    const start = end - FILE_SPAN;
    const key = `${hourFolder(start)}${name}_s${stamp(start)}_e${stamp(end)}_c${stamp(end)}.nc`;
    return { key, size: 12_000, modifiedAt: end };
  });
}

export const answerForLightning: Answer = async ({ url, now, settings }) => {
  const satellite = SATELLITES.find((each) => url.href.startsWith(`${bucketOf(settings, each)}/`));
  if (!satellite) return undefined;
  if (url.searchParams.has('list-type')) return bucketListing(url, publishedFiles(satellite, now));
  const start = startOfFile(url.pathname);
  const seen = sampleFlashes(start).filter((flash) => isSeenFrom(SATELLITE_LONS[satellite], flash));
  return new Response(await writeGlm(start, seen));
};
