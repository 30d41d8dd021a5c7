import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Phase } from '../../../api/generated/schema';
import AppText from '../../../components/content/AppText';
import ContentCard from '../../../components/layout/ContentCard';
import { getPhaseLabel, getPhaseRank, PHASES } from '../../../domain/markers/phases';
import { useColorTokens } from '../../../theme/AppearanceProvider';
import { PHASE_COLORS } from '../../../theme/phaseColors';
import { maxFontScale, spacing } from '../../../theme/tokens';

interface Props {
  phase: Phase | null;
}

export default function PhaseTrack({ phase }: Props): ReactNode {
  const colors = useColorTokens();
  const color = phase ? PHASE_COLORS[phase] : 'border';
  return (
    <ContentCard accessible role="img" aria-label={`Phase: ${getPhaseLabel(phase)}`}>
      {phase === null && <AppText variant="bodyStrong">{getPhaseLabel(phase)}</AppText>}
      <View style={styles.track}>
        {PHASES.map((step, index) => (
          <View key={step} style={styles.step}>
            <View
              style={[
                styles.bar,
                { backgroundColor: colors[index < getPhaseRank(phase) ? color : 'border'] },
              ]}
            />
            <AppText
              variant={step === phase ? 'secondaryStrong' : 'secondary'}
              color={step === phase ? color : 'textSubtle'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={maxFontScale.figure}
            >
              {getPhaseLabel(step)}
            </AppText>
          </View>
        ))}
      </View>
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', gap: spacing.tight },
  step: { flex: 1, gap: spacing.small },
  bar: { height: 6, borderRadius: 3 },
});
