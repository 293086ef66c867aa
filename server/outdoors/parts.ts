import { min } from 'd3-array';
import { LRUCache } from 'lru-cache';
import type { Part } from '../../core/api/outdoors/tab';
import { HOUR, SECOND, toIso } from '../../core/clock';
import { perContext, type Context } from '../platform/context';
import { isDue, type Feed } from './feeds';
import { refreshFeed } from './jobs';
import { claimRefresh, feedStates, feedValue, markFeedUsed, type FeedState } from './store';

/** However many users wait for a file, it is asked for once in this time. */
const ASK_PERIOD = 90 * SECOND;
const USE_NOTED_EVERY = HOUR;

const parsedValues = perContext(
  ({ db }) =>
    new LRUCache<string, { value: unknown; size: number; fetchedAt: number }, number>({
      // In characters of JSON; parsed, they take a few times more.
      maxSize: 32 * 2 ** 20,
      sizeCalculation: ({ size }) => size,
      ignoreFetchAbort: true,
      async fetchMethod(key, _stale, { context: fetchedAt }) {
        const stored = await feedValue(db, key);
        return stored && { ...stored, fetchedAt };
      },
    }),
);

const knownStates = perContext(() => new LRUCache<string, FeedState>({ max: 20_000 }));

/** No process changes a copy before it is due, so until then the database need not be asked. */
async function statesOf(ctx: Context, keys: string[]): Promise<FeedState[]> {
  const now = ctx.clock.now();
  const settled = keys
    .flatMap((key) => knownStates(ctx).get(key) ?? [])
    .filter(
      ({ key, fetchedAt, usedAt }) =>
        !isDue(key, fetchedAt, now) && now - usedAt <= USE_NOTED_EVERY,
    );
  if (settled.length === keys.length) return settled;
  const states = await feedStates(ctx.db, keys);
  for (const state of states) knownStates(ctx).set(state.key, state);
  return states;
}

async function askIfDue(
  ctx: Context,
  key: string,
  held: FeedState | undefined,
): Promise<Part['state']> {
  const now = ctx.clock.now();
  if (!isDue(key, held?.fetchedAt, now)) return 'current';
  const askedAt = held?.askedAt ?? null;
  const isUnanswered = askedAt !== null && now - askedAt >= ASK_PERIOD;
  if (askedAt === null || isUnanswered) {
    await ctx.db.transaction(async (tx) => {
      if (await claimRefresh(tx, key, now, now - ASK_PERIOD))
        await ctx.queue.send(refreshFeed, { key }, { tx });
    });
  }
  return held?.hasFailed || isUnanswered ? 'failed' : 'fetching';
}

async function partOf<Value>(
  ctx: Context,
  key: Feed<Value>,
  states: FeedState[],
): Promise<Part<Value>> {
  const held = states.find((state) => state.key === key);
  const now = ctx.clock.now();
  if (held && now - held.usedAt > USE_NOTED_EVERY) await markFeedUsed(ctx.db, key, now);
  const state = await askIfDue(ctx, key, held);
  if (held?.fetchedAt == null) return { data: null, fetchedAt: null, state };
  const copy = await parsedValues(ctx).fetch(key, {
    context: held.fetchedAt,
    forceRefresh: parsedValues(ctx).peek(key)?.fetchedAt !== held.fetchedAt,
  });
  if (copy) return { data: copy.value as Value, fetchedAt: toIso(held.fetchedAt), state };
  // The row has gone, as after a restore from backup.
  knownStates(ctx).delete(key);
  return { data: null, fetchedAt: null, state: 'fetching' };
}

/** Our copy, shared between requests. It never waits for a provider: an old or absent copy queues a job. */
export const readFeed = async <Value>(ctx: Context, key: Feed<Value>): Promise<Part<Value>> =>
  partOf(ctx, key, await statesOf(ctx, [key]));

/** Several files as one part, as old as the oldest. Its data has a null for each that is absent. */
export async function readFeeds<Value>(
  ctx: Context,
  keys: Feed<Value>[],
): Promise<Part<(Value | null)[]>> {
  const states = await statesOf(ctx, keys);
  const parts = await Promise.all(keys.map((key) => partOf(ctx, key, states)));
  return {
    data: parts.some(({ data }) => data) ? parts.map(({ data }) => data) : null,
    fetchedAt: min(parts, ({ fetchedAt }) => fetchedAt) ?? null,
    state:
      (['fetching', 'failed'] as const).find((state) =>
        parts.some((part) => part.state === state),
      ) ?? 'current',
  };
}

export const mapPart = <From, To>(
  part: Part<From>,
  map: (data: From) => To | null | undefined,
): Part<To> => ({
  ...part,
  data: part.data === null ? null : (map(part.data) ?? null),
});

export const NOTHING_HERE: Part<never> = { data: null, fetchedAt: null, state: 'current' };

/** Stands in for a part that can't be read until another has data. */
export const waitingOn = ({ state }: Part): Part<never> => ({ ...NOTHING_HERE, state });
