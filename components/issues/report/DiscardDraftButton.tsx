import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '@/hooks/useStore';
import { reportDraftRemoved } from '@/store/outbox/draftsSlice';
import { commitChange } from '@/store/outbox/outboxPersistence';
import { Button } from '../../common/Button';
import { ConfirmationSheet } from '../../common/ConfirmationSheet';

export function DiscardDraftButton({ draftId }: { draftId: string }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);

  function discardDraft(): void {
    navigation.goBack();
    void dispatch(commitChange(reportDraftRemoved(draftId)));
  }

  return (
    <>
      <Button
        label={t('issues.form.discardDraft')}
        icon="trash-outline"
        variant="plain"
        size="small"
        className="self-center"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        icon="trash-outline"
        title={t('issues.form.discardTitle')}
        message={t('issues.form.discardMessage')}
        confirmLabel={t('issues.outbox.discard')}
        cancelLabel={t('issues.outbox.keep')}
        onConfirm={discardDraft}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
