import type { Schemas } from '@/services/api/types';
import { selectActiveProperty } from '@/store/properties/propertySelectors';
import { getPhoneTimezone } from '@/utils/dates';
import { useAppSelector } from './useStore';

/** For screens that the navigator mounts only while a property is active. */
export function useActiveProperty(): Schemas['Property'] {
  const property = useAppSelector(selectActiveProperty);
  if (!property) throw new Error('useActiveProperty was called while no property is active');
  return property;
}

/** The active estate's time zone, or the phone's while no property is active. */
export function useTimezone(): string {
  return useAppSelector((state) => selectActiveProperty(state)?.estate.timezone) ?? getPhoneTimezone();
}
