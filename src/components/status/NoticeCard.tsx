import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColorTokens } from '../../theme/AppearanceProvider';
import { radius, spacing, type Tone, TONE_COLORS } from '../../theme/tokens';
import AppIcon, { type IconName } from '../content/AppIcon';
import AppText from '../content/AppText';

interface Props {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  /** Actions below the message. */
  children?: ReactNode;
}

export default function NoticeCard({
  title,
  message,
  tone = 'warning',
  icon = 'warning',
  children,
}: Props): ReactNode {
  const colors = useColorTokens();
  const { text, fill } = TONE_COLORS[tone];
  return (
    <View style={[styles.card, { backgroundColor: colors[fill] }]}>
      <View style={styles.row}>
        <AppIcon name={icon} size={26} color={text} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" color={text}>
            {title}
          </AppText>
          {message ? <AppText>{message}</AppText> : null}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.medium, padding: spacing.gutter, borderRadius: radius.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  text: { flex: 1 },
});
