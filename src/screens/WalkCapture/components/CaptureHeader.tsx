import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import NarrationIndicator from './NarrationIndicator';
import IconButton from '../../../components/buttons/IconButton';
import TouchTarget from '../../../components/buttons/TouchTarget';
import AppIcon from '../../../components/content/AppIcon';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { MIN_TARGET_SIZE, spacing } from '../../../theme/tokens';
import type { NarrationSegmenter } from '../session/NarrationSegmenter';

interface Props {
  narration: NarrationSegmenter;
  isCameraShown: boolean;
  isTorchOn: boolean;
  onTorchChange: (isTorchOn: boolean) => void;
}

export default function CaptureHeader({
  narration,
  isCameraShown,
  isTorchOn,
  onTorchChange,
}: Props): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { marginTop: top }]}>
      <IconButton icon="close" label="Close camera" onPress={navigation.goBack} />
      <NarrationIndicator narration={narration} />
      {isCameraShown ? (
        <TouchTarget
          role="switch"
          label="Flashlight"
          aria-checked={isTorchOn}
          onPress={() => onTorchChange(!isTorchOn)}
          style={[styles.torch, isTorchOn && styles.litTorch]}
        >
          <AppIcon
            name={isTorchOn ? 'flashlight' : 'flashlight-outline'}
            size={24}
            color={isTorchOn ? 'background' : 'text'}
          />
        </TouchTarget>
      ) : (
        <View style={styles.torch} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.tight,
    padding: spacing.small,
  },
  torch: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TARGET_SIZE,
    borderRadius: MIN_TARGET_SIZE / 2,
  },
  litTorch: { backgroundColor: colors.text },
}));
