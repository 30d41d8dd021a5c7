import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius } from '../../theme/tokens';

interface Props {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a card, so that the rows of a virtualized list look like a single card. */
export default function GroupedRow({ isFirst, isLast, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>{children}</View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
