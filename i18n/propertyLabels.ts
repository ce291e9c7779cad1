import { t } from './i18n';

/** "Unit 14 · Willow Creek Estate". */
export function formatPropertyName({ unitLabel, estate }: { unitLabel: string; estate: { name: string } }): string {
  return t('properties.name', { unit: unitLabel, estate: estate.name });
}
