import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useColorTokens } from '../../theme/AppearanceProvider';
import { spacing, type Tone, TONE_COLORS } from '../../theme/tokens';
import AppIcon, { type IconName } from '../content/AppIcon';
import AppText from '../content/AppText';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** The next action. */
  children?: ReactNode;
}

const MIN_REGULAR_HEIGHT = 700;

export default function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  children,
}: Props): ReactNode {
  const colors = useColorTokens();
  const { text, fill } = TONE_COLORS[tone];
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_REGULAR_HEIGHT;
  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      <View
        style={[styles.badge, isCompact && styles.compactBadge, { backgroundColor: colors[fill] }]}
      >
        <AppIcon name={icon} size={isCompact ? 26 : 38} color={text} />
      </View>
      <AppText role="heading" variant="title" style={styles.text}>
        {title}
      </AppText>
      <AppText color="textSubtle" style={styles.text}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tight,
    minHeight: 400,
    padding: spacing.large,
  },
  compactContainer: { minHeight: 220, paddingVertical: spacing.medium },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 88,
    height: 88,
    marginBottom: spacing.medium,
    borderRadius: 44,
  },
  compactBadge: { width: 52, height: 52, marginBottom: 0 },
  text: { textAlign: 'center' },
  actions: { gap: spacing.small, minWidth: 168, marginTop: spacing.medium },
});
