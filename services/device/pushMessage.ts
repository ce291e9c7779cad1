import type { Schemas } from '../api/types';

export type PushMessage = Schemas['PushMessage'];
export type PushTarget = Schemas['PushTarget'];
export type PushKind = PushTarget['kind'];

export const PUSH_KINDS: PushKind[] = ['statement', 'notice', 'issue', 'reminder', 'sos'];

/** Returns undefined for data that this version cannot open, such as a kind that a newer server sends. */
export function parsePushTarget(data: Record<string, unknown> | null | undefined): PushTarget | undefined {
  const { recordId, estateId, propertyId } = data ?? {};
  const kind = PUSH_KINDS.find((knownKind) => knownKind === data?.kind);
  const hasIds = typeof recordId === 'string' && typeof estateId === 'string' && typeof propertyId === 'string';
  return kind && hasIds ? { kind, recordId, estateId, propertyId } : undefined;
}
