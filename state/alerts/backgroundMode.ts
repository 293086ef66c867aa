import type { Api } from '../../core/api/client';

/** `periodic` checks when the system's scheduler allows; `located` at each location update too. */
export type BackgroundMode = 'located' | 'periodic' | 'off' | 'unsupported';

export interface BackgroundChecks {
  /** For the entry point's top level: the system may start the app with no screen, to run a task. */
  define(api: Api): void;
  /** Resolves with the mode that the system allowed. */
  switchTo(wanted: BackgroundMode): Promise<BackgroundMode>;
}
