import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import TouchTarget from '../../../components/buttons/TouchTarget';
import AppIcon, { type IconName } from '../../../components/content/AppIcon';
import AppText from '../../../components/content/AppText';
import { useServices } from '../../../context/AppContext';
import { MAX_WALK_NARRATION_SECONDS, MAX_WALK_PHOTO_COUNT } from '../../../domain/limits';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { maxFontScale, MIN_TARGET_SIZE, spacing } from '../../../theme/tokens';
import type { PermissionGrants } from '../hooks/useCapturePermissions';
import type { NarrationSegmenter } from '../session/NarrationSegmenter';

interface Props {
  narration: NarrationSegmenter;
  grants: PermissionGrants;
  isAtPhotoLimit: boolean;
  isStorageLow: boolean;
}

interface Notice {
  isActive: boolean;
  icon: IconName;
  message: string;
  hasSettingsLink?: boolean;
}

/** Shows only the most urgent notice, to leave room for the camera picture. */
export default function CaptureNotice({
  narration,
  grants,
  isAtPhotoLimit,
  isStorageLow,
}: Props): ReactNode {
  const styles = useStyles();
  const { permissions } = useServices();
  const narrationStatus = useStore(narration.store, ({ status }) => status);
  const notices: Notice[] = [
    {
      isActive: isAtPhotoLimit,
      icon: 'images',
      message: `A walk holds up to ${MAX_WALK_PHOTO_COUNT} photos. Finish this one and start another.`,
    },
    {
      isActive: narrationStatus === 'interrupted',
      icon: 'call',
      message: 'The microphone is busy. Narration picks up again when it is free.',
    },
    {
      isActive: isStorageLow,
      icon: 'warning',
      message: 'This phone is low on storage. Capture stops under 100 MB.',
    },
    {
      isActive: narrationStatus === 'limitReached',
      icon: 'mic-off',
      message: `Narration stopped at ${MAX_WALK_NARRATION_SECONDS / 60} minutes. You can still take photos.`,
    },
    {
      isActive: grants.microphone === false,
      icon: 'mic-off',
      message: 'Microphone access is off. This walk is photos only.',
      hasSettingsLink: true,
    },
    {
      isActive: grants.location === false,
      icon: 'navigate',
      message: 'Location access is off. Photos are saved without GPS.',
      hasSettingsLink: true,
    },
  ];
  const notice = notices.find(({ isActive }) => isActive);
  if (!notice) {
    return null;
  }
  return (
    <View aria-live="polite" style={styles.notice}>
      <AppIcon name={notice.icon} size={20} color="warning" />
      <AppText
        variant="secondaryStrong"
        color="warning"
        maxFontSizeMultiplier={maxFontScale.control}
        style={styles.message}
      >
        {notice.message}
      </AppText>
      {notice.hasSettingsLink && (
        <TouchTarget label="Open settings" onPress={permissions.openSettings} style={styles.link}>
          <AppText variant="bodyStrong" maxFontSizeMultiplier={maxFontScale.control}>
            Settings
          </AppText>
        </TouchTarget>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.warningFill,
  },
  message: { flex: 1, paddingVertical: spacing.small },
  link: { justifyContent: 'center' },
}));
