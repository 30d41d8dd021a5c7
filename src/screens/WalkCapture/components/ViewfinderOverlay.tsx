import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import LocationTagSheet from './LocationTagSheet';
import PhotoReviewSheet from './PhotoReviewSheet';
import type { WalkMediaRecord } from '../../../api/generated/schema';
import TouchTarget from '../../../components/buttons/TouchTarget';
import AppIcon from '../../../components/content/AppIcon';
import AppText from '../../../components/content/AppText';
import PhotoImage from '../../../components/photos/PhotoImage';
import { MAX_WALK_PHOTO_COUNT } from '../../../domain/limits';
import type { ProjectData } from '../../../domain/projectData';
import { fixedColors, maxFontScale, radius, spacing } from '../../../theme/tokens';

interface Props {
  project: ProjectData;
  /** In capture order. */
  photos: WalkMediaRecord[];
  locationTag: string;
  onLocationTagChange: (locationTag: string) => void;
}

const THUMBNAIL_COUNT = 3;
const THUMBNAIL_SIZE = 52;

export default function ViewfinderOverlay({
  project,
  photos,
  locationTag,
  onLocationTagChange,
}: Props): ReactNode {
  const [isChoosingTag, setIsChoosingTag] = useState(false);
  const [reviewedId, setReviewedId] = useState<string>();
  const reviewedPhoto = photos.find(({ id }) => id === reviewedId);
  const thumbnails = photos.map(({ id }, index) => ({ id, index })).slice(-THUMBNAIL_COUNT);
  return (
    <View style={styles.overlay}>
      <TouchTarget
        label={locationTag ? `Location: ${locationTag}` : 'Tag a location'}
        onPress={() => setIsChoosingTag(true)}
        style={styles.tag}
      >
        <AppIcon name="location" size={18} />
        <AppText
          variant="secondaryStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScale.control}
          style={styles.tagLabel}
        >
          {locationTag || 'Tag a location'}
        </AppText>
        <AppIcon name="chevron-down" size={16} />
      </TouchTarget>
      <View style={styles.photoRow}>
        {thumbnails.map(({ id, index }) => (
          <TouchTarget
            key={id}
            label={`Review photo ${index + 1}`}
            onPress={() => setReviewedId(id)}
          >
            <PhotoImage mediaId={id} style={styles.thumbnail} />
          </TouchTarget>
        ))}
        <View aria-live="polite" style={styles.counter}>
          <AppText variant="chip">{`${photos.length} of ${MAX_WALK_PHOTO_COUNT} photos`}</AppText>
        </View>
      </View>
      {isChoosingTag && (
        <LocationTagSheet
          project={project}
          locationTag={locationTag}
          onChange={onLocationTagChange}
          onClose={() => setIsChoosingTag(false)}
        />
      )}
      {reviewedPhoto && (
        <PhotoReviewSheet
          project={project}
          photos={photos}
          photo={reviewedPhoto}
          onIndexChange={(index) => setReviewedId(photos[index]?.id)}
          onClose={() => setReviewedId(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, padding: spacing.medium },
  tag: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: spacing.medium,
    borderRadius: radius.input,
    backgroundColor: fixedColors.cameraOverlay,
  },
  tagLabel: { flexShrink: 1 },
  photoRow: { flexDirection: 'row', alignItems: 'flex-end', gap: 5, marginTop: 'auto' },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderWidth: 2,
    borderColor: fixedColors.white,
  },
  counter: {
    flexShrink: 1,
    marginLeft: 'auto',
    paddingHorizontal: spacing.small,
    paddingVertical: 6,
    borderRadius: radius.chip,
    backgroundColor: fixedColors.cameraOverlay,
  },
});
