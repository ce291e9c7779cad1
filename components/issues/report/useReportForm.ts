import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useForm, type FieldErrors, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useActiveProperty } from '@/hooks/useActiveProperty';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { playHaptic } from '@/services/device/haptics';
import { EMPTY_REPORT_VALUES, type ReportValues } from '@/services/outbox/reportRules';
import { reportDraftChanged, selectReportDraft, type ReportDraft } from '@/store/outbox/draftsSlice';
import { commitChange } from '@/store/outbox/outboxPersistence';
import { submitReport } from '@/store/outbox/outboxThunks';

export type ReportParams = {
  /** See ReportDraft.id. The form continues that draft if it exists. */
  draftId: string;
  /** The values of a new draft. */
  initialValues?: Partial<ReportValues>;
};

interface ReportForm {
  form: UseFormReturn<ReportValues>;
  draft?: ReportDraft;
  saveDraft: () => void;
  /** Stores a valid report in the outbox and opens its detail. */
  submitForm: (onInvalid: (errors: FieldErrors<ReportValues>) => void) => Promise<void>;
}

/** The report form, whose every change is stored in its draft. */
export function useReportForm({ draftId, initialValues }: ReportParams): ReportForm {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const propertyId = useActiveProperty().id;
  const draft = useAppSelector((state) => selectReportDraft(state, draftId));
  const form = useForm<ReportValues>({
    defaultValues: draft?.values ?? { ...EMPTY_REPORT_VALUES, ...initialValues },
    shouldFocusError: false,
  });
  const { getValues, subscribe } = form;
  // A ref, because a second tap can arrive before the button has rendered as busy.
  const isSubmitted = useRef(false);

  const saveDraft = useCallback(() => {
    if (isSubmitted.current) return;
    void dispatch(commitChange(reportDraftChanged({ id: draftId, propertyId, values: { ...getValues() } })));
  }, [dispatch, draftId, getValues, propertyId]);

  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ type }) => type === 'change' && saveDraft() }),
    [saveDraft, subscribe],
  );

  async function storeReport(values: ReportValues): Promise<void> {
    if (isSubmitted.current) return;
    isSubmitted.current = true;
    const clientId = await dispatch(submitReport({ id: draftId, propertyId, values, photos: draft?.photos ?? [] }));
    playHaptic(clientId ? 'success' : 'error');
    if (clientId) {
      Keyboard.dismiss();
      navigation.dispatch(StackActions.popTo('IssueDetail', { clientId }));
    } else {
      isSubmitted.current = false;
      form.setError('root', { message: t('issues.saveFailed') });
    }
  }

  return { form, draft, saveDraft, submitForm: (onInvalid) => form.handleSubmit(storeReport, onInvalid)() };
}
