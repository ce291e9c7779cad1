import AsyncStorage from '@react-native-async-storage/async-storage';

/** A release that changes the shape of any stored value raises this, and migrates older values in decodeValue. */
const FORMAT_VERSION = 1;

export interface StoredValue<Value> {
  load: () => Promise<Value | undefined>;
  /** Rejects when the phone's storage is full. */
  save: (value: Value) => Promise<void>;
  remove: () => Promise<void>;
}

export function encodeValue(value: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, value });
}

/** Returns undefined for a missing or corrupt entry. */
export function decodeValue<Value>(text: string | null): Value | undefined {
  try {
    const envelope = JSON.parse(text ?? '') as { version: number; value: Value };
    return envelope.version === FORMAT_VERSION ? envelope.value : undefined;
  } catch {
    return undefined;
  }
}

export function createStoredValue<Value>(key: string): StoredValue<Value> {
  return {
    load: async () => decodeValue(await AsyncStorage.getItem(key)),
    save: (value) => AsyncStorage.setItem(key, encodeValue(value)),
    remove: () => AsyncStorage.removeItem(key),
  };
}

export async function listStorageKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}
