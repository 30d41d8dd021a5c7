import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import TouchTarget from '../../../components/buttons/TouchTarget';
import AppIcon from '../../../components/content/AppIcon';
import AppText from '../../../components/content/AppText';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { BUTTON_HEIGHT, fixedColors, radius, spacing } from '../../../theme/tokens';
import type { NarrationSegmenter } from '../session/NarrationSegmenter';

interface Props {
  narration: NarrationSegmenter;
  isNarrationOn: boolean;
  canNarrate: boolean;
  canTakePhoto: boolean;
  isFinishing: boolean;
  onNarrationChange: (isNarrationOn: boolean) => void;
  onTakePhoto: () => void;
  onFinish: () => void;
}

const SHUTTER_SIZE = 84;
const MICROPHONE_SIZE = 56;

export default function CaptureControls({
  narration,
  isNarrationOn,
  canNarrate,
  canTakePhoto,
  isFinishing,
  onNarrationChange,
  onTakePhoto,
  onFinish,
}: Props): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isAtLimit = useStore(narration.store, ({ status }) => status === 'limitReached');
  const isSwitchEnabled = canNarrate && !isAtLimit;
  const isSwitchOn = isSwitchEnabled && isNarrationOn;
  return (
    <View style={[styles.controls, { marginBottom: bottom }]}>
      <TouchTarget
        role="switch"
        label="Narration"
        aria-checked={isSwitchOn}
        disabled={!isSwitchEnabled}
        onPress={() => onNarrationChange(!isNarrationOn)}
        style={styles.column}
      >
        <View style={styles.microphone}>
          <AppIcon
            name={isSwitchOn ? 'mic' : 'mic-off'}
            size={26}
            color={isSwitchOn ? 'accentText' : 'textSubtle'}
          />
        </View>
        <AppText variant="chip" style={styles.switchLabel}>
          {isSwitchOn ? 'Narration on' : 'Narration off'}
        </AppText>
      </TouchTarget>
      <TouchTarget
        label="Take photo"
        disabled={!canTakePhoto}
        onPress={onTakePhoto}
        style={[styles.shutter, !canTakePhoto && styles.disabled]}
      >
        <View style={styles.shutterFace} />
      </TouchTarget>
      <View style={styles.column}>
        <TouchTarget
          label="Finish"
          disabled={isFinishing}
          aria-busy={isFinishing}
          onPress={onFinish}
          style={styles.finishButton}
        >
          {isFinishing ? (
            <ActivityIndicator aria-hidden color={fixedColors.black} />
          ) : (
            <AppText variant="button" color="background">
              Finish
            </AppText>
          )}
        </TouchTarget>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.large,
  },
  // A relative width keeps Finish clear of the shutter on a narrow phone.
  column: { alignItems: 'center', gap: 6, width: '27%' },
  microphone: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MICROPHONE_SIZE,
    height: MICROPHONE_SIZE,
    borderRadius: MICROPHONE_SIZE / 2,
    backgroundColor: colors.surfaceInset,
  },
  switchLabel: { textAlign: 'center' },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.tight,
    borderWidth: 4,
    borderColor: fixedColors.white,
    borderRadius: SHUTTER_SIZE / 2,
  },
  shutterFace: { flex: 1, borderRadius: SHUTTER_SIZE / 2, backgroundColor: fixedColors.white },
  disabled: { opacity: 0.3 },
  finishButton: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: BUTTON_HEIGHT,
    borderRadius: radius.button,
    backgroundColor: fixedColors.white,
  },
}));
