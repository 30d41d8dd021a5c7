import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';

interface Props {
  children: ReactNode;
}

/** Holds the search field and filters that stay above a list. */
export default function ListToolbar({ children }: Props): ReactNode {
  return <View style={styles.toolbar}>{children}</View>;
}

const styles = StyleSheet.create({
  toolbar: {
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.tight,
    paddingBottom: spacing.small,
  },
});
