import AsyncStorage from '@react-native-async-storage/async-storage';
import { resultSchema, type QueryResult } from '../../core/api/query';
import { boundedStorage } from '../boundedStorage';
import { onSessionEnd } from '../session';

const PREFIX = 'skyweft.result.1.';

// What the query cache leaves of Android's 6 MB.
const storage = boundedStorage(AsyncStorage, {
  prefix: PREFIX,
  maxEntryLength: 900_000,
  maxTotalLength: 1_400_000,
  writtenAt: (value) => Date.parse(/"ranAt":"([^"]+)"/.exec(value)?.[1] ?? '') || 0,
});
onSessionEnd(() => storage.reset());

// A full disk or an unreadable copy costs only the offline result: the query runs again.
const ignore = () => undefined;

export const readStoredResult = (entryId: string): Promise<QueryResult | undefined> =>
  storage
    .getItem(PREFIX + entryId)
    .then((text) => (text ? resultSchema.parse(JSON.parse(text)) : undefined))
    .catch(ignore);

export const storeResult = (entryId: string, result: QueryResult) =>
  storage.setItem(PREFIX + entryId, JSON.stringify(result)).catch(ignore);

export const forgetResult = (entryId: string) => storage.removeItem(PREFIX + entryId).catch(ignore);
