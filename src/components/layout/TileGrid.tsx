import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';

interface Props {
  columnCount: number;
  children: ReactNode;
}

/** Lays out its children in columns of equal width. */
export default function TileGrid({ columnCount, children }: Props): ReactNode {
  const width = `${Math.floor(10_000 / columnCount) / 100}%` as const;
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        (tile) => tile && <View style={[styles.cell, { width }]}>{tile}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.tight },
  cell: { padding: spacing.tight },
});
