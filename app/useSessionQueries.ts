import { useEffect, useRef } from 'react';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { api } from '@/store/api/api';
import { useListPropertiesQuery } from '@/store/api/propertiesApi';
import { selectResidentId } from '@/store/session/sessionSlice';

/** Keeps the property list current while a resident is signed in, and refetches what depends on today's date. */
export function useSessionQueries(): void {
  const dispatch = useAppDispatch();
  useListPropertiesQuery(undefined, { skip: !useAppSelector(selectResidentId) });

  const today = useToday();
  const previousToday = useRef(today);
  useEffect(() => {
    if (today !== previousToday.current) dispatch(api.util.invalidateTags(['Properties', 'Account', 'Levies']));
    previousToday.current = today;
  }, [dispatch, today]);
}
