import { useAppSelector } from '@/hooks/useStore';
import type { OutboxItem } from '@/services/outbox/outboxItem';
import { selectSendingClientId } from '@/store/outbox/outboxSlice';
import { getOutboxStatus, type OutboxStatus } from './outboxLabels';

export function useOutboxStatus(item: OutboxItem): OutboxStatus & { isSending: boolean } {
  const isSending = useAppSelector((state) => selectSendingClientId(state) === item.clientId);
  return { ...getOutboxStatus(item, isSending), isSending };
}
