import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { OutboxItem, OutboxReport } from '@/services/outbox/outboxItem';
import { isExhausted } from '@/services/outbox/retryPolicy';
import { ProgressBar } from '../../common/ProgressBar';
import { StatusChip } from '../../common/StatusChip';
import { Text } from '../../common/Text';
import { OutboxActions } from './OutboxActions';
import { describeRejection } from './outboxLabels';
import { useOutboxStatus } from './useOutboxStatus';

/** The report itself is one step and each photo another. */
function getSentFraction({ issueId, photos }: OutboxReport): number {
  return (Number(issueId !== undefined) + photos.filter(({ isSent }) => isSent).length) / (photos.length + 1);
}

interface OutboxProgressProps {
  item: OutboxItem;
  /** Adds a sentence about a queued or exhausted item, and announces each change to screen readers. */
  isDetailed?: boolean;
}

/** An outbox item's status, the reason for a rejection, and what the resident can do about it. */
export function OutboxProgress({ item, isDetailed }: OutboxProgressProps): ReactElement {
  const { t } = useTranslation();
  const { isSending, ...status } = useOutboxStatus(item);
  useAnnouncement(isDetailed ? status.label : undefined);
  const waitingMessage = t(isExhausted(item) ? 'issues.outbox.exhaustedMessage' : 'issues.outbox.queuedMessage');
  const message = item.rejection ? describeRejection(item.rejection) : isDetailed && !isSending && waitingMessage;

  return (
    <View className="gap-2.5">
      {message ? (
        <Text variant="detail" color={status.tone === 'danger' ? 'danger' : 'muted'}>
          {message}
        </Text>
      ) : null}
      <View className="flex-row flex-wrap items-center gap-x-1 gap-y-2.5">
        <StatusChip {...status} />
        {(!isSending || item.rejection) && <OutboxActions item={item} />}
      </View>
      {isSending && item.kind === 'issue' && !item.rejection && <ProgressBar fraction={getSentFraction(item)} />}
    </View>
  );
}
