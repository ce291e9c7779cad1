import { useCallback, useSyncExternalStore } from 'react';
import { selectIsForeground } from '@/store/deviceStatusSlice';
import { getDateInZone, getMillisecondsUntilMidnight } from '@/utils/dates';
import { useTimezone } from './useActiveProperty';
import { useAppSelector } from './useStore';

/** Today's date in the estate's time zone. It changes at the estate's midnight. */
export function useToday(): string {
  const timezone = useTimezone();
  // Timers pause in the background, so the timer restarts on every return to the foreground.
  const isForeground = useAppSelector(selectIsForeground);

  const subscribe = useCallback(
    (onMidnight: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const scheduleTimer = (): void => {
        timer = setTimeout(() => {
          onMidnight();
          scheduleTimer();
        }, getMillisecondsUntilMidnight(timezone));
      };
      if (isForeground) scheduleTimer();
      return () => clearTimeout(timer);
    },
    [timezone, isForeground],
  );

  return useSyncExternalStore(subscribe, () => getDateInZone(Date.now(), timezone));
}
