import { startCachePersistence } from './api/cachePersistence';
import { startStatementPrefetch } from './finances/statementPrefetch';
import { startIssuePrefetch } from './issues/issuePrefetch';
import { startLiveUpdateListener } from './live-updates/liveUpdateListener';
import { startNoticeReadListeners } from './notices/noticeReadListeners';
import { startOutbox } from './outbox/outboxSender';
import { startPropertyListeners } from './properties/propertyListeners';
import { startBannerListeners } from './push/banner';
import { startDeviceRegistration } from './push/deviceRegistration';
import { startNotificationOpening } from './push/pushMessages';
import { startExpiredSessionChecks } from './session/expiredSessions';
import { startLogoutRetries } from './session/pendingLogouts';
import { startSosListeners } from './sos/sosListeners';
import type { StartListening } from './types';

export function startListeners(startListening: StartListening): void {
  startBannerListeners(startListening);
  startCachePersistence(startListening);
  startDeviceRegistration(startListening);
  startExpiredSessionChecks(startListening);
  startIssuePrefetch(startListening);
  startLiveUpdateListener(startListening);
  startLogoutRetries(startListening);
  startNoticeReadListeners(startListening);
  startNotificationOpening(startListening);
  startOutbox(startListening);
  startPropertyListeners(startListening);
  startSosListeners(startListening);
  startStatementPrefetch(startListening);
}
