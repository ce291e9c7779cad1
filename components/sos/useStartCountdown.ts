import { useActiveProperty } from '@/hooks/useActiveProperty';
import { useAppDispatch } from '@/hooks/useStore';
import { startCountdown } from '@/store/sos/sosThunks';

/** Returns the function that starts the countdown for the active property. */
export function useStartCountdown(): () => void {
  const dispatch = useAppDispatch();
  const propertyId = useActiveProperty().id;
  return () => dispatch(startCountdown(propertyId));
}
