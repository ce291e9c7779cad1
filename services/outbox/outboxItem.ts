import type { ApiFailure } from '../api/apiFailure';
import type { Schemas } from '../api/types';

export type RejectionReason = ApiFailure['code'] | 'photo_missing';

export type ReportFields = Pick<Schemas['Issue'], 'locationType' | 'commonArea' | 'category' | 'title' | 'description'>;

export interface OutboxPhoto {
  clientId: string;
  /** A FileStorage path. */
  path: string;
  isSent?: boolean;
  /** Why the sender has skipped this photo. */
  rejection?: RejectionReason;
}

interface BaseItem {
  clientId: string;
  propertyId: string;
  /** The server's id of the issue, once the server has acknowledged it. */
  issueId?: string;
  createdAt: number;
  /** Failed attempts since the last acknowledgement. */
  attempts: number;
  /** Set when sending the item unchanged cannot succeed. */
  rejection?: RejectionReason;
}

export interface OutboxReport extends BaseItem {
  kind: 'issue';
  fields: ReportFields;
  photos: OutboxPhoto[];
}

export interface OutboxComment extends BaseItem {
  kind: 'comment';
  issueClientId: string;
  issueTitle: string;
  text: string;
}

export type OutboxItem = OutboxReport | OutboxComment;

export function findPendingPhoto({ photos }: OutboxReport): OutboxPhoto | undefined {
  return photos.find(({ isSent, rejection }) => !isSent && !rejection);
}
