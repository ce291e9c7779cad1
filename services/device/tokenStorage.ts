import * as SecureStore from 'expo-secure-store';
import type { Schemas } from '../api/types';
import { decodeValue, encodeValue } from '../storage/storedValues';

export interface TokenStorage {
  load: () => Promise<Schemas['TokenPair'] | undefined>;
  save: (tokens: Schemas['TokenPair']) => Promise<void>;
  clear: () => Promise<void>;
}

const TOKENS_KEY = 'tokens';

export function createSecureTokenStorage(): TokenStorage {
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    load: async () => decodeValue(await SecureStore.getItemAsync(TOKENS_KEY, options)),
    save: (tokens) => SecureStore.setItemAsync(TOKENS_KEY, encodeValue(tokens), options),
    clear: () => SecureStore.deleteItemAsync(TOKENS_KEY, options),
  };
}
