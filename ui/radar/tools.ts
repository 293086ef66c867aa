import type { Moment } from '../../core/radar/codes';
import { WHOLE_VOLUME, type Slice } from '../../state/radar/picture';
import type { Section } from './section';

export const MODES = [
  { value: 'volume', label: 'Volume' },
  { value: 'height', label: 'Height' },
  { value: 'tilt', label: 'Tilt' },
  { value: 'section', label: 'Section' },
] as const;

/** Each mode keeps its setting while another is in use. */
export interface Tools {
  mode: (typeof MODES)[number]['value'];
  heightKm: number;
  tiltDeg: number;
  moment: Moment;
  section: Section | null;
}

export const FIRST_TOOLS: Tools = {
  mode: 'volume',
  heightKm: 3,
  tiltDeg: 0.5,
  moment: 'reflectivity',
  section: null,
};

export function sliceOf({ mode, heightKm, tiltDeg, moment }: Tools): Slice {
  if (mode === 'height') return { kind: mode, heightKm };
  return mode === 'tilt' ? { kind: mode, tiltDeg, moment } : WHOLE_VOLUME;
}
