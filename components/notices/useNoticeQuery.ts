import { useActiveProperty } from '@/hooks/useActiveProperty';
import type { ApiFailure } from '@/services/api/apiFailure';
import type { Schemas } from '@/services/api/types';
import { noticesApi, useGetNoticeQuery } from '@/store/api/noticesApi';
import { getPageItems, type Query } from '../common/queryStatus';
import { useCurrentNotices } from './useCurrentNotices';

const EXPIRED_FAILURE: ApiFailure = { code: 'not_found' };

/** Fetches one notice. The list's copy stands in while that is newer, so the notice opens at once, and offline. */
export function useNoticeQuery(noticeId: string): Query<Schemas['Notice']> {
  const detailQuery = useGetNoticeQuery(noticeId);
  const listQuery = noticesApi.endpoints.listNotices.useInfiniteQueryState(useActiveProperty().estateId);
  const listedNotice = getPageItems(listQuery).find(({ id }) => id === noticeId);

  const isListNewer = listedNotice && (listQuery.fulfilledTimeStamp ?? 0) > (detailQuery.fulfilledTimeStamp ?? 0);
  const fetchedNotice = isListNewer ? listedNotice : detailQuery.currentData;
  const [notice] = useCurrentNotices(fetchedNotice ? [fetchedNotice] : []);

  return {
    ...detailQuery,
    currentData: notice,
    fulfilledTimeStamp: (isListNewer ? listQuery : detailQuery).fulfilledTimeStamp,
    error: fetchedNotice && !notice ? EXPIRED_FAILURE : detailQuery.error,
  };
}
