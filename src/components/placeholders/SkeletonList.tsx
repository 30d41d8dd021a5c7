import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/tokens';
import ContentCard from '../layout/ContentCard';

const TITLE_WIDTHS = ['62%', '48%', '70%', '55%'] as const;

export default function SkeletonList(): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {TITLE_WIDTHS.map((width) => (
        <ContentCard key={width}>
          <View style={[styles.line, { width }]} />
          <View style={styles.line} />
        </ContentCard>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: {
    flex: 1,
    gap: spacing.medium,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.tight,
    overflow: 'hidden',
  },
  line: { height: 16, borderRadius: radius.chip, backgroundColor: colors.surfaceInset },
}));
