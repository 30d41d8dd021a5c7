import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLock } from '../../context/AppContext';
import AppearanceProvider from '../../theme/AppearanceProvider';
import { colorTokens } from '../../theme/tokens';
import BrandMark from '../content/BrandMark';

/** Hides its window's content until it is known whether returning to the app locks it. */
export default function PrivacyCover(): ReactNode {
  const isCovered = useLock((state) => state.isCovered);
  if (!isCovered) {
    return null;
  }
  return (
    <View accessible role="img" aria-label="Content hidden" style={styles.cover}>
      <AppearanceProvider scheme="dark">
        <BrandMark />
      </AppearanceProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    inset: 0,
    // A notice has 99.
    zIndex: 100,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colorTokens.dark.background,
  },
});
