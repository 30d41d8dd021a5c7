import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';

interface Props {
  children: ReactNode;
}

/** Buttons side by side; they stack when their labels do not fit. */
export default function ButtonRow({ children }: Props): ReactNode {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
