import AsyncStorage from '@react-native-async-storage/async-storage';
import { getResidentPath } from '../storage/residentStorage';
import { decodeValue, encodeValue, listStorageKeys } from '../storage/storedValues';

// Android's AsyncStorage holds 6 MB in all and about 2 MB in one entry. The rest is left for the outbox.
const MAX_CACHE_BYTES = 3_000_000;
export const MAX_ENTRY_BYTES = 1_000_000;

export interface CachedResponse {
  cacheKey: string;
  endpointName: string;
  args: unknown;
  data: unknown;
  fetchedAt: number;
}

export interface ResponseCache {
  /** Returns the resident's responses and drops corrupt entries. Call it before `save`, which relies on their sizes. */
  load: (residentId: string) => Promise<CachedResponse[]>;
  /** Evicts the least recently saved entries to stay within MAX_CACHE_BYTES. */
  save: (residentId: string, response: CachedResponse) => Promise<void>;
  remove: (residentId: string, cacheKey: string) => Promise<void>;
}

const CACHE_KEY_PATTERN = /^residents\/[^/]+\/cache\//;

function getStorageKey(residentId: string, cacheKey: string): string {
  return getResidentPath(residentId, 'cache', cacheKey);
}

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

export function createResponseCache(): ResponseCache {
  // By storage key, across every resident of this phone. A Map's first key is the least recently saved.
  let byteCounts = new Map<string, number>();

  function removeEntry(storageKey: string): Promise<void> {
    byteCounts.delete(storageKey);
    return AsyncStorage.removeItem(storageKey);
  }

  async function load(residentId: string): Promise<CachedResponse[]> {
    const storageKeys = (await listStorageKeys('')).filter((storageKey) => CACHE_KEY_PATTERN.test(storageKey));
    const entries: { storageKey: string; response: CachedResponse; byteCount: number }[] = [];
    for (const [storageKey, text] of await AsyncStorage.multiGet(storageKeys)) {
      const response = decodeValue<CachedResponse>(text);
      if (text && response?.cacheKey) entries.push({ storageKey, response, byteCount: countBytes(text) });
      else await removeEntry(storageKey);
    }
    entries.sort((first, second) => first.response.fetchedAt - second.response.fetchedAt);
    byteCounts = new Map(entries.map(({ storageKey, byteCount }) => [storageKey, byteCount]));

    const keyPrefix = getStorageKey(residentId, '');
    return entries.filter(({ storageKey }) => storageKey.startsWith(keyPrefix)).map(({ response }) => response);
  }

  async function save(residentId: string, response: CachedResponse): Promise<void> {
    const storageKey = getStorageKey(residentId, response.cacheKey);
    const text = encodeValue(response);
    const byteCount = countBytes(text);
    if (byteCount > MAX_ENTRY_BYTES) return removeEntry(storageKey);

    byteCounts.delete(storageKey);
    let totalBytes = [...byteCounts.values()].reduce((sum, count) => sum + count, byteCount);
    const removals: Promise<void>[] = [];
    for (const [oldestKey, count] of byteCounts) {
      if (totalBytes <= MAX_CACHE_BYTES) break;
      totalBytes -= count;
      removals.push(removeEntry(oldestKey));
    }
    byteCounts.set(storageKey, byteCount);
    await Promise.all([...removals, AsyncStorage.setItem(storageKey, text)]);
  }

  return { load, save, remove: (residentId, cacheKey) => removeEntry(getStorageKey(residentId, cacheKey)) };
}
