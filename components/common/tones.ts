import type { ColorName } from '@/theme/theme';

/** The meaning of a chip, tile or banner. */
export type Tone = 'neutral' | 'primary' | 'info' | 'warning' | 'danger';

export const TONE_STYLES = {
  neutral: { backgroundClass: 'bg-field', color: 'muted' },
  primary: { backgroundClass: 'bg-primary-soft', color: 'primary' },
  info: { backgroundClass: 'bg-info-soft', color: 'info' },
  warning: { backgroundClass: 'bg-warning-soft', color: 'warning' },
  danger: { backgroundClass: 'bg-danger-soft', color: 'danger' },
} as const satisfies Record<Tone, { backgroundClass: string; color: ColorName }>;
