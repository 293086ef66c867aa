import type { Motion, Severity, ThreatType } from '../../core/alerts/rules';
import type { LatLon } from '../../core/geo';

/** A hail core or a circulation, as one radar saw it at one time. */
export interface Detection extends LatLon {
  type: ThreatType;
  severity: Severity;
  maxHailMm: number | null;
  motion: Motion | null;
  seenAt: number;
}

export interface TrackPoint extends LatLon {
  time: number;
}

/** The newest detection of something that is followed over time. */
export interface Cell extends Detection {
  id: number;
  /** When a detection last bore its severity and hail size out. */
  ratedAt: number;
  /** The oldest first. */
  track: TrackPoint[];
}
