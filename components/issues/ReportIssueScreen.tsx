import type { StaticScreenProps } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KeyboardController, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAppSelector } from '@/hooks/useStore';
import { playHaptic } from '@/services/device/haptics';
import type { ReportValues } from '@/services/outbox/reportRules';
import { hasContent } from '@/store/outbox/draftsSlice';
import { selectOutboxItem } from '@/store/outbox/outboxSlice';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { FormContent } from '../common/FormContent';
import { Screen } from '../common/Screen';
import { DiscardDraftButton } from './report/DiscardDraftButton';
import { PhotoField } from './report/PhotoField';
import { ReportFieldset, VALIDATED_FIELDS, type ValidatedField } from './report/ReportFieldset';
import { useDraftPhotos } from './report/useDraftPhotos';
import { useReportForm, type ReportParams } from './report/useReportForm';

// Leaves the control above the field in view.
const SCROLL_MARGIN = 64;

export function ReportIssueScreen({ route }: StaticScreenProps<ReportParams>): ReactElement {
  const { t } = useTranslation();
  const { draftId } = route.params;
  const { form, draft, saveDraft, submitForm } = useReportForm(route.params);
  const draftPhotos = useDraftPhotos(draftId);
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const fieldOffsets = useRef(new Map<ValidatedField, number>());
  // Read once, so that the form does not change while it slides away.
  const [rejectedReport] = useState(useAppSelector((state) => selectOutboxItem(state, draftId)));
  const isPhotosOnly = rejectedReport?.issueId !== undefined;
  const { errors, isSubmitting } = form.formState;

  async function revealFirstError(fieldErrors: FieldErrors<ReportValues>): Promise<void> {
    const field = VALIDATED_FIELDS.find((name) => fieldErrors[name]);
    if (!field) return;
    playHaptic('error');
    // The categories and their error do not fit above the keyboard on a small phone.
    if (field === 'category') await KeyboardController.dismiss();
    scrollView.current?.scrollTo({ y: Math.max(0, (fieldOffsets.current.get(field) ?? 0) - SCROLL_MARGIN) });
    if (field !== 'category') form.setFocus(field);
  }

  const footer = (
    <>
      {errors.root?.message !== undefined && (
        <Banner isAlert tone="danger" icon="alert-circle-outline" message={errors.root.message} />
      )}
      <Button
        label={t(isPhotosOnly ? 'issues.form.sendPhotos' : 'issues.form.send')}
        isBusy={isSubmitting}
        isDisabled={draftPhotos.isBusy}
        onPress={() => submitForm((fieldErrors) => void revealFirstError(fieldErrors))}
      />
    </>
  );

  return (
    <Screen title={t(rejectedReport ? 'issues.form.editTitle' : 'issues.form.title')} footer={footer}>
      <FormContent ref={scrollView}>
        {isPhotosOnly ? (
          <Banner tone="info" message={t('issues.form.photosOnly', { title: form.getValues('title') })} />
        ) : (
          <ReportFieldset
            form={form}
            onFieldLayout={(field, { nativeEvent }) => fieldOffsets.current.set(field, nativeEvent.layout.y)}
          />
        )}
        <PhotoField {...draftPhotos} draftId={draftId} photos={draft?.photos ?? []} saveDraft={saveDraft} />
        {draft && hasContent(draft) && !rejectedReport && <DiscardDraftButton draftId={draftId} />}
      </FormContent>
    </Screen>
  );
}
