import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PhaseCounts } from '../../../api/generated/schema';
import { PHASES } from '../../../domain/markers/phases';
import { PHASE_COUNT_KEYS, sumPhaseCounts } from '../../../domain/markers/progress';
import { useColorTokens } from '../../../theme/AppearanceProvider';
import { PHASE_COLORS } from '../../../theme/phaseColors';

interface Props {
  counts: PhaseCounts;
}

export default function PhaseBar({ counts }: Props): ReactNode {
  const colors = useColorTokens();
  const phaseSegments = PHASES.map((phase) => ({
    flex: counts[PHASE_COUNT_KEYS[phase]],
    backgroundColor: colors[PHASE_COLORS[phase]],
  }));
  const remainder = {
    flex: sumPhaseCounts(counts) === 0 ? 1 : counts.notStarted,
    backgroundColor: colors.border,
  };
  return (
    <View style={styles.bar}>
      {[...phaseSegments.reverse(), remainder]
        .filter((segment) => segment.flex > 0)
        .map((segment) => (
          <View key={segment.backgroundColor} style={segment} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 8, borderRadius: 4, overflow: 'hidden' },
});
