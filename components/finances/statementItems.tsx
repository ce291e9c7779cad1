import type { Schemas } from '@/services/api/types';
import { createGroupedItems, type RenderableItem } from '../common/groupedItems';
import { ClosingBalanceChart } from './ClosingBalanceChart';
import { StatementRow } from './StatementRow';

/** `statements` are newest first. The chart comes first, once there are two to compare. */
export function createStatementItems(statements: Schemas['Statement'][]): RenderableItem[] {
  const years = [...new Set(statements.map(({ periodEnd }) => periodEnd.slice(0, 4)))];
  const groups = years.map((year) => ({
    title: year,
    rows: statements.filter(({ periodEnd }) => periodEnd.startsWith(year)),
  }));
  const items = createGroupedItems(groups, (statement) => <StatementRow statement={statement} />);

  if (statements.length < 2) return items;
  return [{ key: 'chart', type: 'chart', render: () => <ClosingBalanceChart statements={statements} /> }, ...items];
}
