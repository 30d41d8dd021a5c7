import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import EmptyState from '../../../components/placeholders/EmptyState';
import ZoomableView from '../../../components/plans/ZoomableView';
import StatusChip from '../../../components/status/StatusChip';
import { useZoom } from '../../../hooks/useZoom';
import type { SwipeHandler } from '../../../hooks/zoomGestures';
import { usePhotoUri } from '../../../query/useFileUri';
import { spacing } from '../../../theme/tokens';

interface Props {
  mediaId: string;
  label: string;
  onSwipe: SwipeHandler;
}

// The thumbnail and the full photo get the same width, so the zoom survives the swap.
const CONTENT_WIDTH = 1536;

export default function ZoomablePhoto({ mediaId, label, onSwipe }: Props): ReactNode {
  const fullPhoto = usePhotoUri(mediaId, 'display');
  const thumbnail = usePhotoUri(mediaId, 'thumbnail');
  const [aspectRatio, setAspectRatio] = useState(3 / 4);
  const [zoom, setFrame] = useZoom({
    content: { width: CONTENT_WIDTH, height: CONTENT_WIDTH / aspectRatio },
  });
  const uri = fullPhoto.data ?? thumbnail.data;
  const isFullPhotoMissing = fullPhoto.isFetched && !fullPhoto.data;

  if (!uri && isFullPhotoMissing) {
    return (
      <EmptyState
        icon="image-outline"
        tone="neutral"
        title="Photo not here yet"
        message="It shows once it has uploaded and you have signal."
      />
    );
  }
  if (!uri) {
    return <ActivityIndicator aria-label="Loading" size="large" style={styles.fill} />;
  }
  return (
    <View style={styles.fill}>
      <ZoomableView zoom={zoom} onFrameChange={setFrame} onSwipe={onSwipe}>
        <Image
          accessible
          accessibilityLabel={label}
          source={{ uri }}
          contentFit="contain"
          allowDownscaling={false}
          cachePolicy="none"
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          draggable={false}
          style={styles.fill}
        />
      </ZoomableView>
      {isFullPhotoMissing && (
        <View style={styles.status}>
          <StatusChip label="Full size needs signal" tone="warning" icon="cloud-offline" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  status: { position: 'absolute', top: spacing.small, alignSelf: 'center' },
});
