import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetDeletionRequestQuery } from '@/store/api/privacyApi';
import { Button } from '../common/Button';
import { QueryState } from '../common/QueryState';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { RowsSkeleton } from '../common/Skeleton';
import { CancelRequestButton } from './CancelRequestButton';
import { DataExportButton } from './DataExportButton';
import { DeclinedRequest } from './DeclinedRequest';
import { DeletionExplanation } from './DeletionExplanation';
import { PendingRequest } from './PendingRequest';
import { RequestDeletionActions } from './RequestDeletionActions';

interface DeletionView {
  /** Resets the scroll position when the view changes. */
  key: string;
  content: ReactElement;
  actions: ReactElement;
}

export function DataDeletionScreen(): ReactElement {
  const { t } = useTranslation();
  const requestQuery = useGetDeletionRequestQuery();
  const request = requestQuery.currentData;
  const [dismissedReference, setDismissedReference] = useState<number>();

  function getView(): DeletionView {
    if (request?.status === 'pending') {
      const actions = (
        <>
          <DataExportButton label={t('privacy.export.action')} />
          <CancelRequestButton />
        </>
      );
      return { key: 'pending', content: <PendingRequest request={request} />, actions };
    }
    if (request?.status === 'declined' && request.reference !== dismissedReference) {
      const dismissRequest = (): void => setDismissedReference(request.reference);
      const actions = <Button label={t('privacy.declined.askAgain')} variant="secondary" onPress={dismissRequest} />;
      return { key: 'declined', content: <DeclinedRequest request={request} />, actions };
    }
    return { key: 'explanation', content: <DeletionExplanation />, actions: <RequestDeletionActions /> };
  }
  const { key, content, actions } = getView();

  return (
    <Screen title={t('privacy.title')} footer={request !== undefined && actions}>
      <ScrollContent key={key} queries={[requestQuery]}>
        <QueryState query={requestQuery} skeleton={<RowsSkeleton />}>
          {() => content}
        </QueryState>
      </ScrollContent>
    </Screen>
  );
}
