import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppDispatch } from '@/hooks/useStore';
import type { OutboxItem } from '@/services/outbox/outboxItem';
import { isExhausted } from '@/services/outbox/retryPolicy';
import { commitChange } from '@/store/outbox/outboxPersistence';
import { itemRemoved, itemRetried } from '@/store/outbox/outboxSlice';
import { editComment, editReport } from '@/store/outbox/outboxThunks';
import { ConfirmationSheet } from '../../common/ConfirmationSheet';
import { Text } from '../../common/Text';
import { Touchable } from '../../common/Touchable';
import { countSkippedPhotos } from './outboxLabels';

interface ActionProps {
  label: string;
  onPress: () => void;
  isDestructive?: boolean;
}

function Action({ label, onPress, isDestructive }: ActionProps): ReactElement {
  return (
    <Touchable onPress={onPress} className="min-h-11 min-w-11 items-center justify-center px-2">
      <Text variant="action" color={isDestructive ? 'muted' : 'primary'}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Discard, with Retry for an item that has used its attempts or Edit for one that was rejected. */
export function OutboxActions({ item }: { item: OutboxItem }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const subject = item.kind === 'issue' && item.issueId ? 'photos' : item.kind;
  // No edit can be sent to an issue that the resident can no longer see.
  const canEdit = item.rejection !== undefined && !(item.rejection === 'not_found' && item.issueId);

  function discardItem(): void {
    setIsConfirming(false);
    void dispatch(commitChange(itemRemoved(item.clientId)));
  }

  function editItem(): void {
    if (item.kind === 'issue') {
      dispatch(editReport(item));
      navigation.navigate('ReportIssue', { draftId: item.clientId });
    } else if (item.issueId) {
      dispatch(editComment(item));
      navigation.navigate('IssueDetail', { issueId: item.issueId });
    }
  }

  return (
    <View className="-my-2.5 -mr-2 ml-auto shrink flex-row flex-wrap justify-end">
      {countSkippedPhotos(item) > 0 ? (
        <Action label={t('issues.outbox.dismiss')} isDestructive onPress={discardItem} />
      ) : (
        <Action label={t('issues.outbox.discard')} isDestructive onPress={() => setIsConfirming(true)} />
      )}
      {canEdit && <Action label={t('issues.outbox.edit')} onPress={editItem} />}
      {isExhausted(item) && (
        <Action label={t('issues.outbox.retry')} onPress={() => dispatch(commitChange(itemRetried(item.clientId)))} />
      )}
      <ConfirmationSheet
        isOpen={isConfirming}
        icon="trash-outline"
        title={t(`issues.outbox.discardTitle.${subject}`)}
        message={t(`issues.outbox.discardMessage.${subject}`)}
        confirmLabel={t('issues.outbox.discard')}
        cancelLabel={t('issues.outbox.keep')}
        onConfirm={discardItem}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
}
