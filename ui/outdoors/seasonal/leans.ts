import type { Lean, Season } from '../../../core/api/outdoors/seasonal';
import type { Part } from '../../../core/api/outdoors/tab';
import { hasEnded, type OutlookElement } from '../../../core/outdoors/seasons';
import type { ColorRole } from '../../../theme/colors';

export const CPC = 'NOAA Climate Prediction Center';
export const NO_OUTLOOK = 'Seasonal outlooks are made only for the fifty US states.';

export const ELEMENTS = ['temp', 'precip'] as const;
export const ELEMENT_TITLES = { temp: 'Temperature', precip: 'Precipitation' };

export const LEAN_TONES: Record<OutlookElement, Record<Lean['category'], ColorRole>> = {
  temp: { below: 'low', normal: 'dry', above: 'high', equal: 'quiet' },
  precip: { below: 'temp', normal: 'dry', above: 'precip', equal: 'quiet' },
};

/** With every saved season over, the source counts as failed. */
export function seasonsAhead(part: Part<Season[]>, today: string): Part<[Season, ...Season[]]> {
  const [next, ...later] = part.data?.filter((season) => !hasEnded(season, today)) ?? [];
  return next
    ? { ...part, data: [next, ...later] }
    : { ...part, data: null, state: part.data ? 'failed' : part.state };
}
