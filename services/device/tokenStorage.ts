import * as SecureStore from 'expo-secure-store';
import type { Schemas } from '../api/types';
import { decodeValue, encodeValue, type StoredValue } from '../storage/storedValues';

export interface TokenStorage {
  load: () => Promise<Schemas['TokenPair'] | undefined>;
  save: (tokens: Schemas['TokenPair']) => Promise<void>;
  clear: () => Promise<void>;
  /** The refresh tokens of signed-out sessions that the server has not ended yet. */
  pendingLogouts: StoredValue<string[]>;
}

function createSecureValue<Value>(key: string): StoredValue<Value> {
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    load: async () => decodeValue(await SecureStore.getItemAsync(key, options)),
    save: (value) => SecureStore.setItemAsync(key, encodeValue(value), options),
    remove: () => SecureStore.deleteItemAsync(key, options),
  };
}

export function createSecureTokenStorage(): TokenStorage {
  const { load, save, remove } = createSecureValue<Schemas['TokenPair']>('tokens');
  return { load, save, clear: remove, pendingLogouts: createSecureValue('pendingLogouts') };
}
