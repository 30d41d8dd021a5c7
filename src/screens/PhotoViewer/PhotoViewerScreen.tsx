import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import ZoomablePhoto from './components/ZoomablePhoto';
import IconButton from '../../components/buttons/IconButton';
import ScreenHeader from '../../components/layout/ScreenHeader';
import type { RootRoutes } from '../../navigation/routes';
import AppearanceProvider from '../../theme/AppearanceProvider';
import { BUTTON_HEIGHT, colorTokens, fixedColors, radius, spacing } from '../../theme/tokens';

type Props = NativeStackScreenProps<RootRoutes, 'PhotoViewer'>;

export default function PhotoViewerScreen({ route: { params } }: Props): ReactNode {
  const { mediaIds } = params;
  const { top, bottom } = useSafeAreaInsets();
  const [index, setIndex] = useState(params.index);
  const mediaId = mediaIds[index];
  const title = `Photo ${index + 1} of ${mediaIds.length}`;

  function changePhoto(indexOffset: number): void {
    if (mediaIds[index + indexOffset]) {
      setIndex(index + indexOffset);
    }
  }

  return (
    <AppearanceProvider scheme="dark">
      <StatusBar style="light" />
      <View style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>
        <ScreenHeader title={title} />
        {mediaId && (
          <ZoomablePhoto key={index} mediaId={mediaId} label={title} onSwipe={changePhoto} />
        )}
        {mediaIds.length > 1 && (
          <View style={styles.pager}>
            <IconButton
              icon="arrow-back"
              label="Previous photo"
              isDisabled={index === 0}
              onPress={() => changePhoto(-1)}
              style={styles.pagerButton}
            />
            <IconButton
              icon="arrow-forward"
              label="Next photo"
              isDisabled={index === mediaIds.length - 1}
              onPress={() => changePhoto(1)}
              style={styles.pagerButton}
            />
          </View>
        )}
      </View>
    </AppearanceProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: fixedColors.black },
  pager: { flexDirection: 'row', gap: spacing.small, padding: spacing.gutter },
  pagerButton: {
    flex: 1,
    height: BUTTON_HEIGHT,
    borderRadius: radius.button,
    backgroundColor: colorTokens.dark.surfaceInset,
  },
});
