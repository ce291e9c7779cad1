import type { PushEvent } from './pushEvent';
import type { PushMessage } from './schemas';
import type { Recipient } from './recipients';

// This text shows on the lock screen, so it quotes no amount, levy description or comment.

type MessageText = Pick<PushMessage, 'title' | 'body'>;

// In code points. Two fields of this length stay well within the 4,096 bytes that APNs and FCM accept.
const MAX_TEXT_LENGTH = 180;

const ISSUE_TITLES: Record<string, string> = {
  comment: 'New comment on your issue',
  acknowledged: 'Your issue has been acknowledged',
  in_progress: 'Your issue is in progress',
  resolved: 'Your issue has been resolved',
  closed: 'Your issue has been closed',
  withdrawn: 'Your issue has been withdrawn',
};

const SOS_TEXT = {
  acknowledged: { title: 'Security has seen your SOS', body: 'They have acknowledged your alert.' },
  resolved: { title: 'Your SOS has been resolved', body: 'If you still need help, send a new one.' },
  cancelled: { title: 'Your SOS has been cancelled', body: 'If you still need help, send a new one.' },
};

function formatDueDay(dayCount: number): string {
  return ['today', 'tomorrow'][dayCount] ?? `in ${dayCount} days`;
}

function composeText(event: PushEvent, { unitLabel, estateName, subject, variant }: Recipient): MessageText {
  switch (event.kind) {
    case 'statement':
      return { title: 'Your statement is ready', body: `${unitLabel}, ${estateName}` };
    case 'notice':
      return { title: subject, body: `New notice from ${estateName}` };
    case 'issue':
      return { title: ISSUE_TITLES[variant] ?? 'Your issue has been updated', body: subject };
    case 'reminder':
      return { title: `Levy due ${formatDueDay(Number(variant))}`, body: `${unitLabel}, ${estateName}` };
    case 'sos':
      return SOS_TEXT[event.status];
  }
}

function truncateText(text: string): string {
  const codePoints = [...text.replace(/\s+/g, ' ').trim()];
  return codePoints.slice(0, MAX_TEXT_LENGTH).join('') + (codePoints.length > MAX_TEXT_LENGTH ? '…' : '');
}

export function composeMessage(event: PushEvent, recipient: Recipient): PushMessage {
  const { title, body } = composeText(event, recipient);
  const { recordId, estateId, propertyId } = recipient;
  return {
    title: truncateText(title),
    body: truncateText(body),
    target: { kind: event.kind, recordId, estateId, propertyId },
  };
}
