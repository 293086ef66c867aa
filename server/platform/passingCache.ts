import { LRUCache } from 'lru-cache';
import { MINUTE } from '../../core/clock';
import { perContext, type Context } from './context';

/** For weather that passes: an entry unused for `idleMs` goes, without waiting for the cache to fill. */
export function passingCache<Value extends object, Fetch = unknown>(
  idleMs: number,
  optionsFor: (ctx: Context) => LRUCache.Options<string, Value, Fetch>,
): (ctx: Context) => LRUCache<string, Value, Fetch> {
  const stateOf = perContext((ctx) => ({
    sweptAt: ctx.clock.now(),
    cache: new LRUCache<string, Value, Fetch>({
      ...optionsFor(ctx),
      ignoreFetchAbort: true,
      perf: ctx.clock,
      ttl: idleMs,
      ttlResolution: 0,
      updateAgeOnGet: true,
    }),
  }));

  return (ctx) => {
    const state = stateOf(ctx);
    if (ctx.clock.now() - state.sweptAt >= MINUTE) {
      state.sweptAt = ctx.clock.now();
      state.cache.purgeStale();
    }
    return state.cache;
  };
}
