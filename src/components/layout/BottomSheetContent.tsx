import { type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { spacing } from '../../theme/tokens';

interface Props {
  children: ReactNode;
}

/**
 * Scrolls to the focused input when the keyboard shrinks the sheet. FormScrollView would scroll too
 * far here, because it measures the input before the sheet has risen with the keyboard.
 */
export default function BottomSheetContent({ children }: Props): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  function revealFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!isKeyboardVisible || !contentRef.current) {
      return;
    }
    const input = TextInput.State.currentlyFocusedInput();
    input?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const overflow = top + height + spacing.large - layout.height;
      scrollViewRef.current?.scrollTo({ y: Math.max(overflow, 0), animated: false });
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedInput}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.medium, paddingHorizontal: spacing.gutter, paddingBottom: spacing.tight },
});
