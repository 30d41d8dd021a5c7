import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColorTokens } from '../../theme/AppearanceProvider';
import { radius, spacing, type Tone, TONE_COLORS } from '../../theme/tokens';
import AppIcon, { type IconName } from '../content/AppIcon';
import AppText from '../content/AppText';

export interface StatusChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export default function StatusChip({ label, tone = 'neutral', icon }: StatusChipProps): ReactNode {
  const colors = useColorTokens();
  const { text, fill } = TONE_COLORS[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[fill] }]}>
      {icon && <AppIcon name={icon} size={14} color={text} />}
      <AppText variant="chip" color={text} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: spacing.small,
    paddingVertical: spacing.tight,
    borderRadius: radius.chip,
  },
  label: { flexShrink: 1 },
});
