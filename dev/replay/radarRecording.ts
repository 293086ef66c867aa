import { greatest, least } from 'd3-array';
import { rankOf } from '../../core/alerts/rules';
import { SECOND, toIso } from '../../core/clock';
import { distanceKm, roundCoordinate } from '../../core/geo';
import { gazetteer } from '../../server/places/gazetteer';
import { buildSweeps } from '../../server/radar/decode';
import { markFilled, wantFeeds } from '../../server/radar/feeds';
import { filteredSweep } from '../../server/radar/filteredSweep';
import { openRecording, readRecording, withThreads } from '../../server/radar/recording';
import { sitesByView } from '../../server/radar/sightLines';
import { storeSweeps } from '../../server/radar/store';
import type { Volume } from '../../server/radar/sweep';
import { detectStorms } from '../../server/storms/detect';
import { seasonalIsotherms } from '../../server/storms/isotherms';
import { bucketListing } from '../sample/bucketListing';
import type { Recording } from '../server/devFeature';

const CITY_POPULATION = 50_000;

/** Of the cities that this radar serves, the one nearest its worst storm. */
function cityToWatch(volume: Volume, time: number): Recording['places'][number] {
  const { site } = volume;
  const detections = detectStorms({ volume, isotherms: seasonalIsotherms(site.lat, time) });
  const storm = greatest(detections, ({ severity }) => rankOf(severity)) ?? site;
  const { name, lat, lon, population, isDistrict } = gazetteer('towns');
  const cities = [...population.keys()]
    .filter((town) => population[town]! >= CITY_POPULATION && !isDistrict[town])
    .map((town) => ({ name: name[town], lat: lat[town]!, lon: lon[town]! }))
    .filter((city) => sitesByView(city)[0]?.id === site.id);
  const atRadar = { lat: roundCoordinate(site.lat), lon: roundCoordinate(site.lon) };
  return least(cities, (city) => distanceKm(city, storm)) ?? atRadar;
}

function isLevel2(path: string): boolean {
  try {
    openRecording(path);
    return true;
  } catch {
    return false;
  }
}

export async function openRadarRecording(path: string): Promise<Recording | undefined> {
  if (!isLevel2(path)) return undefined;
  const { site, volumeStart, sweeps } = await withThreads(async (threads) => {
    const { cuts, ...recording } = await readRecording(threads, path);
    return { ...recording, sweeps: await buildSweeps(threads, recording.volumeStart, cuts) };
  });
  const endsAt = Math.max(...sweeps.map(({ time }) => time)) + SECOND;
  return {
    endsAt,
    label: `Replay: ${site.id} ${toIso(volumeStart).slice(0, 10)}`,
    answer: ({ url }) => (url.searchParams.has('list-type') ? bucketListing(url, []) : undefined),
    places: [cityToWatch({ site, sweeps: sweeps.map(filteredSweep) }, endsAt)],
    async load(ctx) {
      await wantFeeds(ctx, [site.id], 'place');
      await storeSweeps(ctx, site, sweeps, (tx) => markFilled(tx, site.id, ctx.clock.now()));
    },
  };
}
