export interface TextStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

interface Bounds {
  /** Only keys that start with this are counted and evicted. */
  prefix: string;
  maxEntryLength: number;
  maxTotalLength: number;
  writtenAt(value: string): number;
}

/** Entries this short free little room, and include the account and its places. */
const EVICTED_LAST_LENGTH = 16_000;

/** Keeps a storage under a size, by dropping the large entries that were written longest ago. */
export function boundedStorage(storage: TextStorage, bounds: Bounds) {
  // Lengths by key, oldest first. Read at the first write, so that launch does not wait for it.
  let ledger: Promise<Map<string, number>> | undefined;

  async function readLedger() {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(bounds.prefix));
    const entries = await Promise.all(
      keys.map(async (key) => {
        const value = (await storage.getItem(key)) ?? '';
        return { key, length: value.length, writtenAt: bounds.writtenAt(value) };
      }),
    );
    entries.sort((a, b) => a.writtenAt - b.writtenAt);
    return new Map(entries.map(({ key, length }) => [key, length]));
  }

  async function removeItem(key: string) {
    (await ledger)?.delete(key);
    await storage.removeItem(key);
  }

  async function setItem(key: string, value: string) {
    if (value.length > bounds.maxEntryLength) return removeItem(key);
    const current = (ledger ??= readLedger());
    const lengths = await current;
    lengths.delete(key);
    let total = [...lengths.values()].reduce((sum, length) => sum + length, value.length);
    const isSmall = ([, length]: [string, number]) => Number(length <= EVICTED_LAST_LENGTH);
    const candidates = [...lengths].sort((a, b) => isSmall(a) - isSmall(b));
    lengths.set(key, value.length);
    for (const [oldKey, length] of candidates) {
      if (total <= bounds.maxTotalLength) break;
      total -= length;
      await removeItem(oldKey);
    }
    if (ledger === current) await storage.setItem(key, value);
  }

  return {
    getItem: (key: string) => storage.getItem(key),
    setItem,
    removeItem,
    /** For when the storage is emptied. Writes that are still under way are dropped. */
    reset() {
      ledger = undefined;
    },
  };
}
