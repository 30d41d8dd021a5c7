import type { ReactElement, ReactNode } from 'react';

import GroupedRow from './GroupedRow';
import RecordList from './RecordList';
import SectionLabel from '../content/SectionLabel';

interface Props<Item> {
  groups: { title: string; items: Item[] }[];
  renderItem: (item: Item) => ReactNode;
  header?: ReactElement;
  emptyState?: ReactElement;
  onRefresh?: () => Promise<unknown>;
}

/** A virtualized list of labeled cards of rows. A group without items is left out. */
export default function GroupedList<Item extends { id: string }>({
  groups,
  renderItem,
  header,
  emptyState,
  onRefresh,
}: Props<Item>): ReactNode {
  const rows = groups.flatMap(({ title, items }) =>
    items.map((item, index) => ({
      id: item.id,
      item,
      title,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    })),
  );
  return (
    <RecordList
      data={rows}
      onRefresh={onRefresh}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      renderItem={({ item: { item, title, isFirst, isLast } }) => (
        <>
          {isFirst && <SectionLabel title={title} isInList />}
          <GroupedRow isFirst={isFirst} isLast={isLast}>
            {renderItem(item)}
          </GroupedRow>
        </>
      )}
    />
  );
}
