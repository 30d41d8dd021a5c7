import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import TextButton from '../../../components/buttons/TextButton';
import AppIcon from '../../../components/content/AppIcon';
import AppText from '../../../components/content/AppText';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import AppearanceProvider from '../../../theme/AppearanceProvider';
import {
  BUTTON_HEIGHT,
  colorTokens,
  FLOATING_SHADOW,
  maxFontScale,
  radius,
  spacing,
} from '../../../theme/tokens';
import type { MarkerAdvance } from '../hooks/useMarkerAdvance';

interface Props {
  advance: MarkerAdvance;
}

/** Floats at the bottom of its parent for as long as the latest advance can be undone. */
export default function UndoBar({ advance }: Props): ReactNode {
  const [undoAdvance] = useAsyncAction(advance.undoAdvance, 'Not undone');
  if (!advance.undoMessage) {
    return null;
  }
  return (
    <AppearanceProvider scheme="dark">
      <View style={styles.bar}>
        <AppIcon name="checkmark-circle" color="success" />
        <AppText
          variant="bodyStrong"
          maxFontSizeMultiplier={maxFontScale.control}
          style={styles.message}
        >
          {advance.undoMessage}
        </AppText>
        {/* The bar may appear under the finger that has just pressed Advance. */}
        <TextButton label="Undo" onPress={() => advance.tapGuard.runUnlessRepeated(undoAdvance)} />
      </View>
    </AppearanceProvider>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.medium,
    right: spacing.medium,
    bottom: spacing.medium,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: spacing.gutter,
    borderRadius: radius.button,
    backgroundColor: colorTokens.dark.surfaceInset,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flex: 1, paddingVertical: spacing.small },
});
