import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radius, spacing } from '../../../theme/tokens';

interface Props {
  isFirst?: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a card that spans several rows of a virtualized list, with no separators. */
export default function CardSlice({ isFirst, isLast, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.slice, isFirst && styles.top, isLast && styles.bottom]}>{children}</View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  slice: {
    gap: spacing.small,
    // Rows have fractional heights; the overlap keeps the background from showing between them.
    marginBottom: -1,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.small + 1,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  top: {
    paddingTop: spacing.medium,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  bottom: {
    marginBottom: spacing.medium,
    paddingBottom: spacing.gutter,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
