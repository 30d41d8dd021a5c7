import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';

interface Props {
  children: ReactNode;
}

/** A title with a chip at its end. The chip moves below a title that needs the whole width. */
export default function TitleRow({ children }: Props): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.small,
    rowGap: 2,
  },
});
