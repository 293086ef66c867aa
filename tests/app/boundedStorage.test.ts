import { expect, test } from 'vitest';
import { boundedStorage } from '../../state/boundedStorage';

const entry = (writtenAt: number, length: number) => `${writtenAt}`.padEnd(length);

function open(stored: Record<string, string>) {
  const disk = new Map(Object.entries(stored));
  const storage = boundedStorage(
    {
      getAllKeys: async () => [...disk.keys()],
      getItem: async (key) => disk.get(key) ?? null,
      setItem: async (key, value) => void disk.set(key, value),
      removeItem: async (key) => void disk.delete(key),
    },
    { prefix: 'q.', maxEntryLength: 50_000, maxTotalLength: 100_000, writtenAt: Number },
  );
  return { storage, keys: () => [...disk.keys()].sort() };
}

test('the oldest large entry makes room, and the account outlives it', async () => {
  const { storage, keys } = open({
    'q.newer': entry(3, 40_000),
    'q.older': entry(2, 40_000),
    'q.account': entry(1, 500),
    other: entry(0, 90_000),
  });
  await storage.setItem('q.newest', entry(4, 40_000));
  expect(keys()).toEqual(['other', 'q.account', 'q.newer', 'q.newest']);
});

test('an entry too large for a row is not stored, nor is its older copy kept', async () => {
  const { storage, keys } = open({ 'q.rows': entry(1, 100) });
  await storage.setItem('q.rows', entry(2, 50_001));
  expect(keys()).toEqual([]);
});

test('a write that is under way at sign-out never lands', async () => {
  const { storage, keys } = open({});
  const writing = storage.setItem('q.forecast', entry(1, 100));
  storage.reset();
  await writing;
  expect(keys()).toEqual([]);
});
