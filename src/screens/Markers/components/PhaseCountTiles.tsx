import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Phase, PhaseCounts } from '../../../api/generated/schema';
import TouchTarget from '../../../components/buttons/TouchTarget';
import AppText from '../../../components/content/AppText';
import PhaseRing from '../../../components/status/PhaseRing';
import type { MarkerFilter } from '../../../domain/markers/markerFilters';
import { PHASE_LABELS, PHASES } from '../../../domain/markers/phases';
import { PHASE_COUNT_KEYS, sumPhaseCounts } from '../../../domain/markers/progress';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { maxFontScale, radius, spacing } from '../../../theme/tokens';

interface Props {
  counts: PhaseCounts;
  activePhase: MarkerFilter['phase'];
  onToggle: (phase: Phase) => void;
}

const MIN_REGULAR_WIDTH = 360;

/** The count of each phase, which is also its filter. */
export default function PhaseCountTiles({ counts, activePhase, onToggle }: Props): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width / fontScale < MIN_REGULAR_WIDTH || sumPhaseCounts(counts) >= 1000;
  return (
    <View style={styles.row}>
      {PHASES.map((phase) => {
        const count = counts[PHASE_COUNT_KEYS[phase]];
        return (
          <TouchTarget
            key={phase}
            role="checkbox"
            label={`${PHASE_LABELS[phase]} ${count}`}
            aria-checked={phase === activePhase}
            onPress={() => onToggle(phase)}
            style={[
              styles.tile,
              isCompact && styles.compact,
              phase === activePhase && styles.active,
            ]}
          >
            <View style={styles.figure}>
              <AppText
                variant={isCompact ? 'heading' : 'title'}
                maxFontSizeMultiplier={maxFontScale.figure}
              >
                {count}
              </AppText>
              <PhaseRing phase={phase} size={isCompact ? 15 : 18} />
            </View>
            <AppText
              variant="secondary"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={maxFontScale.figure}
              style={isCompact && styles.compactLabel}
            >
              {PHASE_LABELS[phase]}
            </AppText>
          </TouchTarget>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.small },
  tile: {
    flex: 1,
    paddingHorizontal: 10,
    paddingVertical: spacing.small,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.input,
    backgroundColor: colors.surface,
  },
  compact: { paddingHorizontal: 5 },
  compactLabel: { fontSize: 12 },
  active: { borderColor: colors.text, boxShadow: `0 0 0 1px ${colors.text}` },
  figure: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
