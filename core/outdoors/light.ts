import type { SkyDay } from '../api/outdoors/astronomy';
import { HOUR } from '../clock';
import { spanOf } from './placeDay';

export type LightEdge = keyof SkyDay['light'] | 'horizon';

/** An end is missing where the sun never reaches it. */
export interface LightSpan {
  from?: string;
  to?: string;
}

/** When the sun is between two altitudes, in the morning and in the evening, which may pass midnight. */
export function lightSpans(
  day: SkyDay,
  next: SkyDay | undefined,
  lower: LightEdge,
  upper: LightEdge,
): LightSpan[] {
  const noon = Date.parse(day.sun.transit ?? '') || spanOf(day).start + 12 * HOUR;
  const crossing = (edge: LightEdge, event: 'rise' | 'set') =>
    (next ? [day, next] : [day])
      .flatMap(({ sun, light }) => (edge === 'horizon' ? sun : light[edge])[event] ?? [])
      .find((time) => {
        const fromNoon = (event === 'rise' ? -1 : 1) * (Date.parse(time) - noon);
        return fromNoon >= 0 && fromNoon <= 12 * HOUR;
      });
  return [
    { from: crossing(lower, 'rise'), to: crossing(upper, 'rise') },
    { from: crossing(upper, 'set'), to: crossing(lower, 'set') },
  ];
}
