import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/tokens';

export default function ContentCard({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.medium,
    padding: spacing.gutter,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
}));
