import { t } from '@/i18n/i18n';
import type { Schemas } from '@/services/api/types';
import { createGroupedItems, type RenderableItem } from '../common/groupedItems';
import { LevyRow } from './LevyRow';

type Levy = Schemas['Levy'];

const GROUP_STATUSES: { name: 'overdue' | 'upcoming' | 'paid'; statuses: Levy['status'][] }[] = [
  { name: 'overdue', statuses: ['overdue'] },
  { name: 'upcoming', statuses: ['due', 'partial'] },
  { name: 'paid', statuses: ['paid'] },
];

export function createLevyItems(levies: Levy[], today: string, onOpenLevy: (levyId: string) => void): RenderableItem[] {
  const groups = GROUP_STATUSES.map(({ name, statuses }) => ({
    title: t(`finances.levies.groups.${name}`),
    rows: levies.filter(({ status }) => statuses.includes(status)),
  }));
  return createGroupedItems(groups, (levy) => (
    <LevyRow levy={levy} today={today} onPress={() => onOpenLevy(levy.id)} />
  ));
}
