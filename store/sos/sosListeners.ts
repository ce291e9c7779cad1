import type { StartListening } from '../types';
import { startSecurityContactListeners } from './securityContact';
import { startCountdownListeners } from './sosCountdown';
import { startLocationListeners } from './sosLocation';
import { startQueuePersistence } from './sosPersistence';
import { startSosSender } from './sosSender';

export function startSosListeners(startListening: StartListening): void {
  startQueuePersistence(startListening);
  startSosSender(startListening);
  startCountdownListeners(startListening);
  startLocationListeners(startListening);
  startSecurityContactListeners(startListening);
}
