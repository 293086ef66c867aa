import type { Ocean } from '../../core/api/outdoors/ocean';
import { DAY, HOUR } from '../../core/clock';
import { destination, type LatLon } from '../../core/geo';
import type { SavedPlace } from '../places/store';
import type { Context } from '../platform/context';
import { newestOf, WAVE_TREND_SPAN } from './buoyDigest';
import { feed } from './feeds';
import { offer, within } from './nearby';
import { mapPart, readFeed, waitingOn } from './parts';
import type { PlaceClock } from './placeClock';
import { readingOf, trendOf } from './samples';
import { chosenStationId } from './store';

const REACH_KM = 150;
/** Just over the distance from a 2° cell's centre to its corner. */
const SEA_CELL_REACH_KM = 160;
const SILENT_AFTER = DAY;

export async function buoysNear(ctx: Context, place: SavedPlace): Promise<Ocean['buoys']> {
  const [list, names, chosenId] = await Promise.all([
    readFeed(ctx, feed('buoys')),
    readFeed(ctx, feed('buoyNames')),
    chosenStationId(ctx.db, place.id, 'buoy'),
  ]);
  const silentBefore = newestOf(list.data ?? []) - SILENT_AFTER;
  const nearby = mapPart(list, (buoys) =>
    within(buoys, place, REACH_KM).map(({ wavesAt, waterTempAt, ...buoy }) => ({
      ...buoy,
      name: names.data?.[buoy.id] || `Station ${buoy.id}`,
      hasWaves: wavesAt > silentBefore,
      hasWaterTemp: waterTempAt > silentBefore,
    })),
  );
  if (!names.data && names.state === 'fetching' && nearby.state === 'current')
    nearby.state = 'fetching';
  return offer(
    nearby,
    chosenId,
    ({ hasWaves }) => hasWaves,
    ({ hasWaterTemp }) => hasWaterTemp,
  );
}

export async function seaAt(
  ctx: Context,
  place: SavedPlace,
  clock: PlaceClock,
): Promise<Pick<Ocean, 'buoys' | 'waves' | 'water' | 'waterNormalsC'>> {
  const [buoys, seaCells] = await Promise.all([
    buoysNear(ctx, place),
    readFeed(ctx, feed('seaNormals')),
  ]);
  const normalsAt = (point: LatLon) =>
    mapPart(seaCells, (cells) => within(cells, point, SEA_CELL_REACH_KM)[0]?.monthlyC);
  if (!buoys.data)
    return {
      buoys,
      waves: waitingOn(buoys),
      water: waitingOn(buoys),
      waterNormalsC: normalsAt(place),
    };

  const { shown, options } = buoys.data;
  const reports = await readFeed(ctx, feed('buoy', shown.id));
  const station = [shown, ...options].find(({ hasWaterTemp }) => hasWaterTemp) ?? shown;
  const thermometer = station === shown ? reports : await readFeed(ctx, feed('buoy', station.id));
  const water = mapPart(
    thermometer,
    ({ waterTempC }) => waterTempC && { station, tempC: readingOf(waterTempC, clock) },
  );
  return {
    buoys,
    waves: mapPart(reports, ({ heightM, windMs, hourlyHeightsM, waterTempC, ...details }) => ({
      ...details,
      heightM: heightM && readingOf(heightM, clock),
      windMs: windMs && readingOf(windMs, clock),
      heightsM: trendOf(hourlyHeightsM, clock, WAVE_TREND_SPAN, HOUR),
    })),
    water,
    // The cell nearest the place can lie on another coast than the thermometer.
    waterNormalsC: normalsAt(destination(place, station.bearingDeg, station.distanceKm)),
  };
}
