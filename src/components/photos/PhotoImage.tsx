import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { usePhotoUri } from '../../query/useFileUri';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius } from '../../theme/tokens';
import AppIcon from '../content/AppIcon';

interface Props {
  mediaId: string;
  /** Must give the photo a size. */
  style: StyleProp<ViewStyle>;
}

/** A photo's thumbnail, or a placeholder until its file can be had. */
export default function PhotoImage({ mediaId, style }: Props): ReactNode {
  const styles = useStyles();
  const { data: uri } = usePhotoUri(mediaId, 'thumbnail');
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={mediaId}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <AppIcon name="image-outline" color="textSubtle" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    backgroundColor: colors.surfaceInset,
    overflow: 'hidden',
  },
}));
