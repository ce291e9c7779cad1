import type { Schemas } from '@/services/api/types';
import type { TokenStorage } from '@/services/device/tokenStorage';
import { createStoredValue } from '@/services/storage/storedValues';

/** Keeps the tokens unencrypted in AsyncStorage, so that a browser reload keeps the session. */
export class FakeTokenStorage implements TokenStorage {
  private readonly storedTokens = createStoredValue<Schemas['TokenPair']>('fake-keychain');

  load = this.storedTokens.load;
  save = this.storedTokens.save;
  clear = this.storedTokens.remove;
  pendingLogouts = createStoredValue<string[]>('fake-keychain-pending-logouts');
}
