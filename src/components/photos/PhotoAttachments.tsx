import { type ReactNode, useEffect } from 'react';
import { ActivityIndicator, View } from 'react-native';

import PhotoImage from './PhotoImage';
import { useServices } from '../../context/AppContext';
import { MAX_ATTACHED_PHOTO_COUNT } from '../../domain/limits';
import { type PhotoDraft, usePhotoSources } from '../../hooks/usePhotoSources';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { fixedColors, radius, spacing } from '../../theme/tokens';
import ActionButton from '../buttons/ActionButton';
import TouchTarget from '../buttons/TouchTarget';
import AppIcon, { type IconName } from '../content/AppIcon';
import AppText from '../content/AppText';
import TileGrid from '../layout/TileGrid';
import NoticeCard from '../status/NoticeCard';

interface Props {
  draft: PhotoDraft;
  /** The form must not be saved during an import, which would omit the remaining photos. */
  onImportingChange: (isImporting: boolean) => void;
}

/** The photo field of a form. */
export default function PhotoAttachments({ draft, onImportingChange }: Props): ReactNode {
  const styles = useStyles();
  const { permissions } = useServices();
  const { takePhoto, pickPhotos, removePhoto, isImporting, isCameraDenied } =
    usePhotoSources(draft);
  const { photoKeys } = draft.values;
  const canAdd = photoKeys.length < MAX_ATTACHED_PHOTO_COUNT;

  useEffect(() => onImportingChange(isImporting), [isImporting, onImportingChange]);

  function renderSource(label: string, icon: IconName, onPress: () => void): ReactNode {
    return (
      <TouchTarget label={label} disabled={isImporting} onPress={onPress} style={styles.source}>
        <AppIcon name={icon} size={26} />
      </TouchTarget>
    );
  }

  return (
    <View style={styles.field}>
      <AppText variant="label">
        {canAdd ? 'Photos' : `Photos · limit of ${MAX_ATTACHED_PHOTO_COUNT} reached`}
      </AppText>
      <TileGrid columnCount={4}>
        {canAdd && renderSource('Take a photo', 'camera-outline', takePhoto)}
        {canAdd && renderSource('Choose from library', 'images-outline', pickPhotos)}
        {photoKeys.map((mediaId, index) => (
          <View key={mediaId}>
            <PhotoImage mediaId={mediaId} style={styles.square} />
            <TouchTarget
              label={`Remove photo ${index + 1}`}
              disabled={isImporting}
              onPress={() => removePhoto(mediaId)}
              style={styles.removeTarget}
            >
              <View style={styles.removeBadge}>
                <AppIcon name="close" size={18} color="onAccent" />
              </View>
            </TouchTarget>
          </View>
        ))}
        {isImporting && <ActivityIndicator aria-label="Adding photos" style={styles.square} />}
      </TileGrid>
      {isCameraDenied && (
        <NoticeCard
          title="Camera is off"
          message="Allow the camera in your phone’s settings to take photos."
        >
          <ActionButton label="Open settings" variant="onTint" onPress={permissions.openSettings} />
        </NoticeCard>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  square: { aspectRatio: 1 },
  source: {
    alignItems: 'center',
    justifyContent: 'center',
    aspectRatio: 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.input,
    backgroundColor: colors.surface,
  },
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    padding: spacing.tight,
  },
  removeBadge: { padding: 3, borderRadius: radius.input, backgroundColor: fixedColors.scrim },
}));
