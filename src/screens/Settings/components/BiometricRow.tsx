import type { ReactNode } from 'react';
import { View } from 'react-native';

import TouchTarget from '../../../components/buttons/TouchTarget';
import AppIcon from '../../../components/content/AppIcon';
import ListRow from '../../../components/lists/ListRow';
import { useLock, useServices } from '../../../context/AppContext';
import { showWarningNotice } from '../../../hooks/notices';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { fixedColors } from '../../../theme/tokens';

interface Props {
  hardwareName: string;
}

// The whole row is the switch, because the platform's switch is too small for a glove.
export default function BiometricRow({ hardwareName }: Props): ReactNode {
  const styles = useStyles();
  const { biometrics } = useServices();
  const { isEnabled, enableLock, disableLock } = useLock((state) => state);
  const title = `Unlock with ${hardwareName}`;

  const [toggleLock] = useAsyncAction(async () => {
    if (isEnabled) {
      await disableLock();
    } else if ((await biometrics.findHardware())?.isEnrolled) {
      await enableLock();
    } else {
      showWarningNotice('Not turned on', `Set up ${hardwareName} in your phone’s settings first.`);
    }
  });

  const indicator = (
    <View style={[styles.track, isEnabled && styles.enabledTrack]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <TouchTarget role="switch" label={title} aria-checked={isEnabled} onPress={() => toggleLock()}>
      <ListRow title={title} leading={<AppIcon name="scan-outline" />} trailing={indicator} />
    </TouchTarget>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 52, padding: 2, borderRadius: 16, backgroundColor: colors.textSubtle },
  enabledTrack: { alignItems: 'flex-end', backgroundColor: colors.success },
  thumb: { width: 28, height: 28, borderRadius: 14, backgroundColor: fixedColors.white },
}));
