import type { Schemas } from '@/services/api/types';
import type { Tone } from '../common/tones';

type Levy = Schemas['Levy'];

export const LEVY_TONES: Record<Levy['status'], Tone> = {
  due: 'info',
  partial: 'warning',
  paid: 'primary',
  overdue: 'danger',
};

/** The server derives the status, but a cached levy can pass its due date while the phone is offline. */
export function applyDueDate(levy: Levy, today: string): Levy {
  return levy.status !== 'paid' && levy.dueDate < today ? { ...levy, status: 'overdue' } : levy;
}
