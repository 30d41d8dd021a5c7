import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useWorkspace } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { BUTTON_HEIGHT, spacing } from '../../theme/tokens';

interface Props<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  /** Defaults to a sync. */
  onRefresh?: () => Promise<unknown>;
}

// FlashList would otherwise keep the old first row in position, and hide a new one above it.
const SCROLL_ANCHORING = { disabled: true };

/** A virtualized list with pull to refresh. */
export default function RecordList<Item extends { id: string }>({
  onRefresh,
  ...listProps
}: Props<Item>): ReactNode {
  const { syncEngine } = useWorkspace();
  const [refreshList, isRefreshing] = useAsyncAction(
    onRefresh ?? (() => syncEngine.syncNow()),
    'Not refreshed',
  );
  return (
    <FlashList
      keyExtractor={getItemId}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      refreshing={isRefreshing}
      onRefresh={refreshList}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

function getItemId(item: { id: string }): string {
  return item.id;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: BUTTON_HEIGHT + 2 * spacing.gutter },
});
