import { useActiveProperty } from '@/hooks/useActiveProperty';
import type { Schemas } from '@/services/api/types';
import { useListNoticesInfiniteQuery } from '@/store/api/noticesApi';
import { getPageItems, type Query } from '../common/queryStatus';
import { useCurrentNotices } from './useCurrentNotices';

type Notice = Schemas['Notice'];

export interface NoticeList {
  query: Query<unknown>;
  /** Pinned first, then newest. */
  notices: Notice[];
  unreadCount: number;
}

function countUnread(notices: Notice[]): number {
  return notices.filter(({ isRead }) => !isRead).length;
}

/** The active estate's notices. */
export function useNoticeList(): NoticeList {
  const query = useListNoticesInfiniteQuery(useActiveProperty().estateId);
  const fetchedNotices = getPageItems(query);
  const notices = useCurrentNotices(fetchedNotices);

  const fetchedUnreadCount = query.currentData?.pages[0]?.unreadCount ?? 0;
  const unloadedUnreadCount = query.hasNextPage ? Math.max(fetchedUnreadCount - countUnread(fetchedNotices), 0) : 0;
  return { query, notices, unreadCount: countUnread(notices) + unloadedUnreadCount };
}
