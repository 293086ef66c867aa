import type { Command } from 'commander';
import type { Context } from './context';
import type { Queryable } from './database';
import type { AnyJob } from './job';
import type { Route } from './route';

export interface SourceStatus {
  source: string;
  /** The time of the newest data held, or null with none. */
  newestAt: number | null;
  /** Older than this, the source counts as late. */
  maxAgeMs: number;
}

export interface ProviderCheck {
  provider: string;
  /** Makes one small real request through the real client, and says what came back. */
  run(ctx: Context): Promise<string>;
}

export interface CommandKit {
  program: Command;
  /** The parent of the `inspect <kind>` commands. */
  inspect: Command;
  /** For commands that need the database or the network. */
  withContext<Result>(work: (ctx: Context) => Promise<Result>): Promise<Result>;
  printJson(value: unknown): void;
}

/** What one feature folder gives to the API, the worker and `ops`. */
export interface Feature {
  routes?: Route[];
  jobs?: AnyJob[];
  /** An error thrown by a command is printed as one line, with exit code 1. */
  commands?(kit: CommandKit): void;
  status?(ctx: Context): Promise<SourceStatus[]>;
  providerChecks?: ProviderCheck[];
  /** Loads what the routes keep in memory, before the API takes requests. */
  warmUp?(ctx: Context): Promise<void> | void;
  /** Runs inside the request that adds or moves a place, so it should only queue work. */
  onPlaceSaved?(
    ctx: Context,
    place: { userId: string; lat: number; lon: number; elevationM: number },
  ): Promise<void>;
  /** Runs inside the transaction that stores a radar's new sweeps, so it should only queue work. */
  onSweepsStored?(
    ctx: Context,
    sweeps: { siteId: string; time: number },
    tx: Queryable,
  ): Promise<void>;
  /** Tables (`*` for partitions) whose rows backups leave out, as the jobs fetch them again. */
  refetchableTables?: string[];
  /** The feature's part of a user's export, under keys of its own. */
  exportUser?(ctx: Context, userId: string): Promise<Record<string, unknown>>;
}

export const jobsOf = (features: readonly Feature[]): AnyJob[] =>
  features.flatMap((feature) => feature.jobs ?? []);

export const routesOf = (features: readonly Feature[]): Route[] =>
  features.flatMap((feature) => feature.routes ?? []);
