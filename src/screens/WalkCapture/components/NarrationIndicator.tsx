import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import AppIcon from '../../../components/content/AppIcon';
import AppText from '../../../components/content/AppText';
import { formatElapsedTime } from '../../../domain/dates';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { maxFontScale, spacing } from '../../../theme/tokens';
import type { NarrationSegmenter, NarrationStatus } from '../session/NarrationSegmenter';

interface Props {
  narration: NarrationSegmenter;
}

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 20;

const STATUS_LABELS: Record<NarrationStatus, string> = {
  recording: 'Recording',
  off: 'Paused',
  interrupted: 'Paused',
  limitReached: 'Stopped',
};

export default function NarrationIndicator({ narration }: Props): ReactNode {
  const styles = useStyles();
  const status = useStore(narration.store, (state) => state.status);
  const seconds = useStore(narration.store, (state) => Math.round(state.elapsedSeconds));
  const isRecording = status === 'recording';
  return (
    <View role="timer" style={[styles.pill, isRecording && styles.recordingPill]}>
      {isRecording ? <LevelMeter narration={narration} /> : <AppIcon name="mic-off" size={18} />}
      <AppText
        variant="bodyStrong"
        color="onAccent"
        maxFontSizeMultiplier={maxFontScale.figure}
        style={styles.label}
      >
        {isRecording || seconds > 0
          ? `${STATUS_LABELS[status]} ${formatElapsedTime(seconds)}`
          : 'Not recording'}
      </AppText>
    </View>
  );
}

function LevelMeter({ narration }: Props): ReactNode {
  const styles = useStyles();
  const levels = useStore(narration.store, (state) => state.levels);
  return (
    <View aria-hidden style={styles.meter}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[styles.bar, { height: Math.max(MIN_BAR_HEIGHT, level * MAX_BAR_HEIGHT) }]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.small,
    minHeight: 36,
    paddingHorizontal: spacing.medium,
    borderRadius: 18,
    backgroundColor: colors.surfaceInset,
  },
  recordingPill: { backgroundColor: colors.accent },
  label: { flexShrink: 1, fontSize: 15, fontVariant: ['tabular-nums'] },
  meter: { flexDirection: 'row', alignItems: 'center', gap: 2, height: MAX_BAR_HEIGHT },
  bar: { width: 3, borderRadius: 1.5, backgroundColor: colors.onAccent },
}));
