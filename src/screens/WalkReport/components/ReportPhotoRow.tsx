import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ReportPhoto } from '../../../api/generated/schema';
import TouchTarget from '../../../components/buttons/TouchTarget';
import AppText from '../../../components/content/AppText';
import TileGrid from '../../../components/layout/TileGrid';
import PhotoImage from '../../../components/photos/PhotoImage';
import { REPORT_COLUMN_COUNT } from '../../../domain/reports/reportRows';
import { joinDetails } from '../../../domain/text';
import { spacing } from '../../../theme/tokens';

interface Props {
  photos: ReportPhoto[];
  /** All of the report's photos, in order. */
  photoIds: string[];
  isFullWidth?: boolean;
  isEditable?: boolean;
  onPress: (mediaId: string) => void;
}

export default function ReportPhotoRow({
  photos,
  photoIds,
  isFullWidth,
  isEditable,
  onPress,
}: Props): ReactNode {
  const verb = isEditable ? 'Edit' : 'Open';
  return (
    <TileGrid columnCount={isFullWidth ? 1 : REPORT_COLUMN_COUNT}>
      {photos.map(({ mediaId, caption }, index) => (
        // An index as the key lets the list recycle the image.
        <TouchTarget
          key={index}
          label={joinDetails(
            `${verb} photo ${photoIds.indexOf(mediaId) + 1} of ${photoIds.length}`,
            caption,
          )}
          onPress={() => onPress(mediaId)}
          style={styles.tile}
        >
          <PhotoImage mediaId={mediaId} style={styles.photo} />
          {(caption !== '' || isEditable) && (
            <AppText variant="secondary">{caption || 'Add a caption'}</AppText>
          )}
        </TouchTarget>
      ))}
    </TileGrid>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.tight },
  photo: { aspectRatio: 4 / 3 },
});
