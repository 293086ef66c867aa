import { perContext, type Context } from './context';

export interface SharedRead<Value> {
  get(ctx: Context): Promise<Value>;
  /** For a process that has just written, and must see its own change. */
  forget(ctx: Context): void;
}

/** For what every request reads alike: one query serves a process for `SHARED_READ_MS`. */
export function sharedRead<Value>(read: (ctx: Context) => Promise<Value>): SharedRead<Value> {
  const stateOf = perContext((): { last?: { until: number; value: Promise<Value> } } => ({}));
  const forget = (ctx: Context) => void delete stateOf(ctx).last;

  return {
    forget,
    get(ctx) {
      const state = stateOf(ctx);
      // Elapsed time, as a clock that stands still in a replay would keep a value for ever.
      const now = performance.now();
      if (!state.last || now >= state.last.until) {
        state.last = { until: now + ctx.settings.SHARED_READ_MS, value: read(ctx) };
        state.last.value.catch(() => forget(ctx));
      }
      return state.last.value;
    },
  };
}
