import { useEffect, useState } from 'react';
import { useAppSelector } from '@/hooks/useStore';
import type { Schemas } from '@/services/api/types';
import { selectIsForeground } from '@/store/deviceStatusSlice';
import { selectNoticeReads } from '@/store/notices/noticeReadsSlice';

type Notice = Schemas['Notice'];

/** setTimeout fires at once for a longer delay. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

function getExpiryTime({ expiresAt }: Notice): number {
  return expiresAt ? Date.parse(expiresAt) : Infinity;
}

/** The current time, updated whenever one of the notices expires. */
function useExpiryClock(notices: Notice[]): number {
  const [now, setNow] = useState(Date.now);
  const nextExpiryTime = Math.min(...notices.map(getExpiryTime).filter((time) => time > now));
  // Timers pause in the background, so the timer restarts on every return to the foreground.
  const isForeground = useAppSelector(selectIsForeground);

  useEffect(() => {
    if (!isForeground || nextExpiryTime === Infinity) return;
    const timer = setTimeout(() => setNow(Date.now()), Math.min(nextExpiryTime - Date.now(), MAX_TIMER_DELAY_MS));
    return () => clearTimeout(timer);
  }, [isForeground, nextExpiryTime, now]);

  return now;
}

/** Applies what has happened since `notices` were fetched: drops the expired ones and marks the opened ones read. */
export function useCurrentNotices(notices: Notice[]): Notice[] {
  const now = useExpiryClock(notices);
  const { unsentIds, sentIds } = useAppSelector(selectNoticeReads);
  const openedIds = new Set([...unsentIds, ...sentIds]);
  return notices
    .filter((notice) => getExpiryTime(notice) > now)
    .map((notice) => (openedIds.has(notice.id) ? { ...notice, isRead: true } : notice));
}
