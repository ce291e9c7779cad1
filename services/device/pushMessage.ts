export const PUSH_KINDS = ['statement', 'notice', 'issue', 'reminder', 'sos'] as const;
export type PushKind = (typeof PUSH_KINDS)[number];

/** The record that a message is about. */
export interface PushTarget {
  kind: PushKind;
  recordId: string;
  estateId: string;
  propertyId: string;
}

export interface PushMessage {
  title: string;
  body: string;
  target: PushTarget;
}

/** Returns undefined for data that this version cannot open, such as a kind that a newer server sends. */
export function parsePushTarget(data: Record<string, unknown> | null | undefined): PushTarget | undefined {
  const { recordId, estateId, propertyId } = data ?? {};
  const kind = PUSH_KINDS.find((knownKind) => knownKind === data?.kind);
  const hasIds = typeof recordId === 'string' && typeof estateId === 'string' && typeof propertyId === 'string';
  return kind && hasIds ? { kind, recordId, estateId, propertyId } : undefined;
}
