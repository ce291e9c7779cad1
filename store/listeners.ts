import { startCachePersistence } from './api/cachePersistence';
import { startStatementPrefetch } from './finances/statementPrefetch';
import { startPropertyListeners } from './properties/propertyListeners';
import { startLogoutRetries } from './session/pendingLogouts';
import type { StartListening } from './types';

export function startListeners(startListening: StartListening): void {
  startCachePersistence(startListening);
  startLogoutRetries(startListening);
  startPropertyListeners(startListening);
  startStatementPrefetch(startListening);
}
