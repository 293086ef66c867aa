import type { Place } from '../../core/api/places';
import type { LayerChoice } from '../map/controls/LayerMenu';
import { FIELD_LAYERS } from './fieldLayers';
import { ForecastLayers } from './ForecastLayers';
import { LightningLayer } from './LightningLayer';

/** Every layer of the map but radar. */
export function ModelLayers({ place, ...choice }: LayerChoice & { place: Place }) {
  const { layers } = choice;
  const layer = Object.entries(FIELD_LAYERS).find(([id]) => layers.includes(id))?.[1];
  return (
    <>
      {(layer || layers.includes('wind')) && (
        <ForecastLayers place={place} layer={layer} {...choice} />
      )}
      {layers.includes('lightning') && <LightningLayer place={place} />}
    </>
  );
}
