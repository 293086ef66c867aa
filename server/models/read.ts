import { bisectLeft } from 'd3-array';
import { HOUR } from '../../core/clock';
import type { LatLon } from '../../core/geo';
import type { Queryable } from '../platform/database';
import type { Settings } from '../platform/settings';
import { groundHeightM } from '../terrain/elevation';
import { seriesStart, type Block, type ModelBlocks } from './blocks';
import { readCatalogue } from './catalogue';
import { nearestLand, readCells } from './cells';
import { chosenModels, covers } from './coverage';
import { cellAt, centreOf, positionOf } from '../../core/models/grid';
import { lateAfter } from './schedule';
import type { IsothermHeights, ModelSeries } from './series';
import { stitch } from './stitch';

export { MODELS_STAMP_SQL, modelsStamp } from './store';

/** Each point brings about 1 MB of tiles. */
const POINTS_PER_QUERY = 16;
const ISOTHERM_REACH = 6 * HOUR;

/** The models that should have a series at a point, and the age past which a run is late. */
export const expectedModels = (settings: Settings, point: LatLon) =>
  chosenModels(settings)
    .filter((model) => covers(model, [point]))
    .map((model) => ({ model: model.id, maxAgeMs: lateAfter(model, settings) }));

/** A step this far away moves a spline by under a millionth of its own change. */
const SPLINE_REACH_STEPS = 12;

export interface SeriesPoint extends LatLon {
  /** Lets the series end some steps after this time, which spares most of the reading. */
  neededUntil?: number;
}

const lastTimeRead = ({ times }: ModelBlocks, { neededUntil = Infinity }: SeriesPoint) =>
  times[bisectLeft(times, neededUntil) + SPLINE_REACH_STEPS] ?? Infinity;

const startsBy = ({ runTime, steps }: Block, time: number) =>
  steps.some(({ step, precipHours }) => runTime + (step - precipHours) * HOUR <= time);

async function readPoints(
  db: Queryable,
  models: ModelBlocks[],
  points: SeriesPoint[],
  from: number,
) {
  const nearest = points.flatMap((point, pointIndex) =>
    models.flatMap((source) => {
      const cell = cellAt(source.grid, positionOf(source.grid, point));
      const blocks = source.surface ? [source.surface] : [];
      return cell ? [{ source, point, pointIndex, cell, blocks }] : [];
    }),
  );
  const coasts = await readCells(db, nearest);
  const onLand = nearest.map(({ source, point, pointIndex, cell, blocks }, i) => {
    const land = nearestLand(source.grid, point, coasts[i]?.[0]?.value('landAround') ?? 0);
    return { source, pointIndex, blocks, cell: land ?? cell, until: lastTimeRead(source, point) };
  });
  const readings = await readCells(
    db,
    onLand.flatMap(({ source, blocks, cell, until }) => [
      { blocks, cell },
      { blocks: source.weather.filter((block) => startsBy(block, until)), cell },
    ]),
  );

  const series = points.map((): ModelSeries[] => []);
  onLand.forEach(({ source: { model, weather, grid }, cell, pointIndex, until }, i) => {
    const [surface = [], steps = []] = readings.slice(2 * i, 2 * i + 2);
    const [newest] = weather;
    const stitched = stitch(steps, from, until);
    const hasValues = [stitched.temp, stitched.precip, stitched.windU, stitched.cloud].some(
      (values) => values.some((value) => value !== null),
    );
    // NBM publishes no ground height, but is made for the real terrain at each of its cells.
    const groundM =
      model === 'NBM' ? groundHeightM(centreOf(grid, cell)) : (surface[0]?.value('ground') ?? null);
    if (newest && hasValues) {
      series[pointIndex]?.push({ model, runTime: newest.runTime, groundM, ...stitched });
    }
  });
  return series;
}

/** The series of every model that covers a point, in the order of `MODELS`. */
export async function readModelSeries(
  db: Queryable,
  point: LatLon,
  now: number,
): Promise<ModelSeries[]> {
  const from = seriesStart(now);
  const [series = []] = await readPoints(db, (await readCatalogue(db)).inUse(from), [point], from);
  return series;
}

/** The same for many points. Neighbours share tiles, so they come together and not as given. */
export async function* readModelSeriesAt<Point extends LatLon>(
  db: Queryable,
  points: readonly Point[],
  now: number,
): AsyncGenerator<[Point, ModelSeries[]]> {
  const from = seriesStart(now);
  const band = ({ lat }: LatLon) => Math.floor(lat / 2);
  const sorted = [...points].sort((a, b) => band(a) - band(b) || a.lon - b.lon);
  for (let first = 0; first < sorted.length; first += POINTS_PER_QUERY) {
    const batch = sorted.slice(first, first + POINTS_PER_QUERY);
    const series = await readPoints(db, (await readCatalogue(db)).inUse(from), batch, from);
    for (const [i, point] of batch.entries()) yield [point, series[i] ?? []];
  }
}

/** From HRRR where it reaches, else from GFS; null if neither has a step within six hours. */
export async function readIsothermHeights(
  db: Queryable,
  point: LatLon,
  time: number,
): Promise<IsothermHeights | null> {
  const gap = (validTime: number) => Math.abs(validTime - time);
  const reaches = ({ runTime, steps }: Block) =>
    steps.some(
      ({ step, fields }) =>
        fields.includes('minus20Height') && gap(runTime + step * HOUR) <= ISOTHERM_REACH,
    );
  const stored = (await readCatalogue(db)).inUse(seriesStart(time));
  for (const model of ['HRRR', 'GFS'] as const) {
    const source = stored.find((candidate) => candidate.model === model);
    const cell = source && cellAt(source.grid, positionOf(source.grid, point));
    if (!cell) continue;
    const [readings = []] = await readCells(db, [{ blocks: source.weather.filter(reaches), cell }]);
    for (const reading of readings.sort((a, b) => gap(a.time) - gap(b.time))) {
      const freezingHeight = reading.value('freezingHeight');
      const minus20Height = reading.value('minus20Height');
      if (freezingHeight == null || minus20Height == null || gap(reading.time) > ISOTHERM_REACH)
        continue;
      const freezingKm = freezingHeight / 1000;
      return { model, freezingKm, minus20Km: Math.max(freezingKm, minus20Height / 1000) };
    }
  }
  return null;
}
