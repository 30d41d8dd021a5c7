import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WalkMediaRecord } from '../../../api/generated/schema';
import ActionButton from '../../../components/buttons/ActionButton';
import ButtonRow from '../../../components/buttons/ButtonRow';
import IconButton from '../../../components/buttons/IconButton';
import AppText from '../../../components/content/AppText';
import BottomSheet from '../../../components/layout/BottomSheet';
import PhotoImage from '../../../components/photos/PhotoImage';
import { formatTime } from '../../../domain/dates';
import type { ProjectData } from '../../../domain/projectData';
import { joinDetails } from '../../../domain/text';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useWalkRemoval } from '../../../hooks/useWalkRemoval';

interface Props {
  project: ProjectData;
  photos: WalkMediaRecord[];
  photo: WalkMediaRecord;
  onIndexChange: (index: number) => void;
  onClose: () => void;
}

/** A sheet rather than a screen, so that the camera and the narration keep running. */
export default function PhotoReviewSheet({
  project,
  photos,
  photo,
  onIndexChange,
  onClose,
}: Props): ReactNode {
  const index = photos.indexOf(photo);
  const { removeMedia } = useWalkRemoval(project, photo.walkId);
  const [confirmingId, setConfirmingId] = useState<string | null>(null);
  const [removePhoto, isRemoving] = useAsyncAction(async () => {
    await removeMedia(photo.id);
    onClose();
  }, 'Photo not removed');

  const isConfirming = confirmingId === photo.id;
  const footer = isConfirming ? (
    <ButtonRow>
      <ActionButton label="Keep" variant="secondary" onPress={() => setConfirmingId(null)} />
      <ActionButton label="Remove" isBusy={isRemoving} onPress={removePhoto} />
    </ButtonRow>
  ) : (
    <ActionButton
      label="Remove photo"
      icon="trash-outline"
      variant="secondary"
      onPress={() => setConfirmingId(photo.id)}
    />
  );
  const title = isConfirming ? 'Remove this photo?' : `Photo ${index + 1} of ${photos.length}`;
  return (
    <BottomSheet title={title} onClose={onClose} footer={footer}>
      <PhotoImage mediaId={photo.id} style={styles.photo} />
      <View style={styles.pager}>
        <IconButton
          icon="chevron-back"
          label="Previous photo"
          isDisabled={index === 0}
          onPress={() => onIndexChange(index - 1)}
        />
        <AppText variant="secondary" style={styles.caption}>
          {joinDetails(photo.locationTag, formatTime(photo.takenAt))}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label="Next photo"
          isDisabled={index === photos.length - 1}
          onPress={() => onIndexChange(index + 1)}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 1 },
  pager: { flexDirection: 'row', alignItems: 'center' },
  caption: { flex: 1, textAlign: 'center' },
});
