import { useEffect, useRef } from 'react';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { api } from '@/store/api/api';
import { useGetDeletionRequestQuery } from '@/store/api/privacyApi';
import { useListPropertiesQuery } from '@/store/api/propertiesApi';
import { selectResidentId } from '@/store/session/sessionSlice';

/** Keeps the property list current while a resident is signed in, and refetches what depends on today's date. */
export function useSessionQueries(): void {
  const dispatch = useAppDispatch();
  const skip = !useAppSelector(selectResidentId);
  useListPropertiesQuery(undefined, { skip });
  // Fetched ahead of Settings, so that a pending request shows offline too.
  useGetDeletionRequestQuery(undefined, { skip });

  const today = useToday();
  const previousToday = useRef(today);
  useEffect(() => {
    if (today !== previousToday.current) dispatch(api.util.invalidateTags(['Properties', 'Account', 'Levies']));
    previousToday.current = today;
  }, [dispatch, today]);
}
