import { clamp } from '../../core/numbers';
import { colorAt } from '../map/ramp';
import { FIELD_LAYERS } from '../maps/fieldLayers';

/** Beyond these, the map's colours are too dark to show on a card at night. */
const [COLDEST_C, HOTTEST_C] = [-9, 35];

/** The colour that the map gives a temperature, so that a freezing day never looks warm. */
export function warmthColor(celsius: number): string {
  const rgba = colorAt(FIELD_LAYERS.temperature!.ramp, clamp(celsius, COLDEST_C, HOTTEST_C));
  return `rgb(${rgba.slice(0, 3).map((part) => Math.round(part * 255))})`;
}
