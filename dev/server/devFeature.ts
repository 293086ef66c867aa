import type { Place } from '../../core/api/places';
import type { Context } from '../../server/platform/context';
import type { Route } from '../../server/platform/route';
import type { Settings } from '../../server/platform/settings';

export interface ProviderRequest {
  url: URL;
  headers: Headers;
  now: number;
  settings: Settings;
}

/** Gives nothing for a URL that is another provider's. Byte ranges are cut from a 200 for it. */
export type Answer = (
  request: ProviderRequest,
) => Promise<Response | undefined> | Response | undefined;

export interface Recording {
  /** The clock stands still at this time. */
  endsAt: number;
  /** Shown on every screen. */
  label: string;
  /** Saved for the test login. */
  places: { name?: string; lat: number; lon: number }[];
  answer?: Answer;
  load(ctx: Context, places: Place[]): Promise<void>;
}

/** What one feature needs in order to run with no internet. */
export interface DevFeature {
  /** Its providers, on sample weather. */
  answer?: Answer;
  /** Stores sample weather for these places. It runs on every start, so it is idempotent. */
  seed?(ctx: Context, places: Place[]): Promise<void>;
  /** Gives nothing for a path that is another kind of recording. */
  openRecording?(path: string): Promise<Recording | undefined>;
  /** Mounted under /dev. */
  routes?: Route[];
}
