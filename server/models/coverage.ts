import type { LatLon } from '../../core/geo';
import type { Settings } from '../platform/settings';
import type { WeatherModel } from '../providers/models/model';
import { WEATHER_MODELS } from '../providers/models/registry';
import { cellAt, positionOf } from '../../core/models/grid';
import { geometryOf, pointsAcross } from './layout';

/** Whether a model's grid holds any of the points. */
export function covers({ region }: WeatherModel, points: LatLon[]): boolean {
  const grid = region && geometryOf(region);
  return !grid || points.some((point) => cellAt(grid, positionOf(grid, point)));
}

const chosen = new WeakMap<Settings, WeatherModel[]>();

/** The models that the settings name, less those with nothing in the area kept. */
export function chosenModels(settings: Settings): WeatherModel[] {
  const { MODELS, MODEL_AREA } = settings;
  const models =
    chosen.get(settings) ??
    Object.values(WEATHER_MODELS).filter(
      (model) =>
        MODELS.includes(model.id) && (!MODEL_AREA || covers(model, pointsAcross(MODEL_AREA))),
    );
  chosen.set(settings, models);
  return models;
}
