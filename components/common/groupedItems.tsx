import type { ReactElement } from 'react';
import { RowCardSegment, type GroupPosition } from './Card';
import type { ListItem } from './QueryList';
import { SectionHeader } from './SectionHeader';

/** A list item that draws itself, so that one list can hold headings and several kinds of row. */
export interface RenderableItem extends ListItem {
  render: () => ReactElement;
}

interface Group<Row> {
  title: string;
  rows: Row[];
}

/** Flattens groups into a heading and card rows each. An empty group is omitted. */
export function createGroupedItems<Row extends { id: string }>(
  groups: Group<Row>[],
  renderRow: (row: Row) => ReactElement,
): RenderableItem[] {
  return groups
    .filter(({ rows }) => rows.length > 0)
    .flatMap(({ title, rows }, groupIndex) => [
      {
        key: title,
        type: 'heading',
        render: () => <SectionHeader title={title} className={groupIndex > 0 ? 'pb-3 pt-3' : 'pb-3'} />,
      },
      ...rows.map((row, index) => {
        const position: GroupPosition = { isFirst: index === 0, isLast: index === rows.length - 1 };
        return {
          key: row.id,
          type: 'row',
          render: () => <RowCardSegment {...position}>{renderRow(row)}</RowCardSegment>,
        };
      }),
    ]);
}
