import { createSelector } from '@reduxjs/toolkit';
import type { Schemas } from '@/services/api/types';
import type { LocationFix } from '@/services/device/locationProvider';
import { sosApi } from '../api/sosApi';
import { selectIsOnline } from '../deviceStatusSlice';
import type { RootState } from '../types';
import { selectSosQueue } from './sosSlice';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 30_000;
/** A request that was queued for longer than this may be for an emergency that has passed. */
const LATE_DELIVERY_THRESHOLD_MS = 15 * 60_000;
/** How long the SOS tab shows a resolved or cancelled alert, unless the resident dismisses it. */
const SUMMARY_DURATION_MS = 15 * 60_000;

type Alert = Schemas['SosAlert'];

/**
 * `sending` and `notSent`: queued on the phone, before and after a failure.
 * `refused`: the resident's access to the request's property has ended.
 * `cancelling`: the server has the alert, but not yet its cancellation.
 * `withdrawn`: cancelled before the server had confirmed it.
 */
export type SosPhase = Alert['status'] | 'sending' | 'notSent' | 'refused' | 'cancelling' | 'withdrawn';

export interface SosStatus {
  phase: SosPhase;
  propertyId: string;
  triggeredAt?: string;
  fix?: LocationFix;
  /** Only the server's own record, so nothing on the phone can make an alert look sent. */
  alert?: Alert;
  /** The server cannot be reached, so the phase may be out of date. */
  isUnreachable?: boolean;
  isAcknowledgementOverdue?: boolean;
  isDeliveredLate?: boolean;
  isCancellationQueued?: boolean;
}

const selectLatestAlertQuery = sosApi.endpoints.getLatestSosAlert.select();

export function selectLatestAlert(state: RootState): Alert | undefined {
  return selectLatestAlertQuery(state).data?.alert ?? undefined;
}

function isAlertActive({ status }: Alert): boolean {
  return status === 'sent' || status === 'acknowledged';
}

export function selectActiveAlert(state: RootState): Alert | undefined {
  const alert = selectLatestAlert(state);
  return alert && isAlertActive(alert) ? alert : undefined;
}

/** The clientId of the queued request or the active alert, unless the resident has cancelled it. */
export function selectOpenClientId(state: RootState): string | undefined {
  const { request, cancelledClientIds } = selectSosQueue(state);
  const clientId = (request ?? selectActiveAlert(state))?.clientId;
  return clientId && !cancelledClientIds.includes(clientId) ? clientId : undefined;
}

function describeRecord(record: Alert | Schemas['SosRequest']): Pick<SosStatus, 'propertyId' | 'triggeredAt' | 'fix'> {
  const { propertyId, triggeredAt, lat, lng, accuracyM, locatedAt } = record;
  const hasFix = typeof lat === 'number' && typeof lng === 'number' && locatedAt;
  return {
    propertyId,
    triggeredAt,
    fix: hasFix ? { lat, lng, accuracyM: accuracyM ?? undefined, locatedAt } : undefined,
  };
}

/** Undefined while there is no alert to show. */
export const selectSosStatus = createSelector(
  [(state: RootState) => state.sos, selectLatestAlertQuery, selectIsOnline],
  ({ queue, failureCode, withdrawnRequest, dismissedAlertId }, query, isOnline): SosStatus | undefined => {
    const isUndeliverable = !isOnline || failureCode !== undefined;
    if (queue.refusedPropertyId) return { propertyId: queue.refusedPropertyId, phase: 'refused' };
    if (queue.request) {
      const phase = isUndeliverable ? 'notSent' : 'sending';
      return { ...describeRecord(queue.request), phase, isUnreachable: isUndeliverable };
    }

    const alert = query.data?.alert;
    // An active alert is refetched every few seconds, so the fetch time serves as the current time.
    const getAgeMs = (timestamp: string): number => (query.fulfilledTimeStamp ?? 0) - Date.parse(timestamp);

    if (alert && isAlertActive(alert)) {
      const record = { ...describeRecord(alert), alert };
      if (queue.cancelledClientIds.includes(alert.clientId)) {
        return { ...record, phase: 'cancelling', isUnreachable: isUndeliverable };
      }
      const ageMs = getAgeMs(alert.triggeredAt);
      // sentAt is the server's time. The minimum keeps a phone clock that runs behind from looking like a delay.
      const delayMs = Math.min(ageMs, Date.parse(alert.sentAt) - Date.parse(alert.triggeredAt));
      return {
        ...record,
        phase: alert.status,
        isUnreachable: !isOnline || query.error !== undefined,
        isAcknowledgementOverdue: alert.status === 'sent' && ageMs >= ACKNOWLEDGEMENT_TIMEOUT_MS,
        isDeliveredLate: alert.status === 'sent' && delayMs >= LATE_DELIVERY_THRESHOLD_MS,
      };
    }

    const closedAt = alert?.closedAt;
    if (withdrawnRequest && withdrawnRequest.clientId !== alert?.clientId) {
      const isCancellationQueued = queue.cancelledClientIds.length > 0;
      return { propertyId: withdrawnRequest.propertyId, phase: 'withdrawn', isCancellationQueued };
    }
    if (closedAt && alert.id !== dismissedAlertId && getAgeMs(closedAt) < SUMMARY_DURATION_MS) {
      return { ...describeRecord(alert), phase: alert.status, alert };
    }
    return undefined;
  },
);

export function isSosClosed({ phase }: SosStatus): boolean {
  return phase === 'resolved' || phase === 'cancelled' || phase === 'withdrawn';
}

/** True when a phone call is the surest way to help. */
export function isCallMainAction(status: SosStatus): boolean {
  if (isSosClosed(status)) return false;
  return Boolean(status.isUnreachable || status.isAcknowledgementOverdue || !status.fix);
}
