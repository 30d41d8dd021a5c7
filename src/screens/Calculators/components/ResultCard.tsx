import type { ReactNode } from 'react';
import { View } from 'react-native';

import AppIcon, { type IconName } from '../../../components/content/AppIcon';
import AppText from '../../../components/content/AppText';
import ContentCard from '../../../components/layout/ContentCard';
import { useColorTokens } from '../../../theme/AppearanceProvider';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { maxFontScale, spacing, TONE_COLORS } from '../../../theme/tokens';

export interface ResultSummary {
  tone: keyof typeof SUMMARY_ICONS;
  text: string;
}

interface Props {
  /** A value is undefined until the inputs are valid. */
  figures: { label: string; value: string | undefined }[];
  summary: ResultSummary;
}

const SUMMARY_ICONS = {
  neutral: 'calculator-outline',
  success: 'checkmark-circle',
  warning: 'warning',
} satisfies Record<string, IconName>;

export default function ResultCard({ figures, summary }: Props): ReactNode {
  const styles = useStyles();
  const colors = useColorTokens();
  const { text, fill } = TONE_COLORS[summary.tone];
  return (
    <ContentCard aria-live="polite" style={styles.card}>
      <View style={styles.figures}>
        {figures.map(({ label, value }, index) => (
          <View key={label} accessible style={[styles.figure, index > 0 && styles.divider]}>
            <AppText variant="label" maxFontSizeMultiplier={maxFontScale.figure}>
              {label}
            </AppText>
            <AppText
              variant="largeTitle"
              color={value ? 'text' : 'textSubtle'}
              style={styles.value}
            >
              {value ?? '–'}
            </AppText>
          </View>
        ))}
      </View>
      <View style={[styles.summary, { backgroundColor: colors[fill] }]}>
        <AppIcon name={SUMMARY_ICONS[summary.tone]} size={20} color={text} />
        <AppText variant="secondaryStrong" color={text} style={styles.summaryText}>
          {summary.text}
        </AppText>
      </View>
    </ContentCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 0, padding: 0 },
  figures: { flexDirection: 'row', paddingVertical: spacing.gutter },
  figure: { flex: 1, alignItems: 'center', gap: spacing.tight },
  divider: { borderLeftWidth: 1, borderColor: colors.border },
  value: { textAlign: 'center' },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    padding: spacing.medium,
  },
  summaryText: { flexShrink: 1 },
}));
