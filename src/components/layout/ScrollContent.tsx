import type { ComponentPropsWithRef, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme/tokens';

/** The scrolling body of a detail screen or a form. */
export default function ScrollContent(
  scrollViewProps: ComponentPropsWithRef<typeof ScrollView>,
): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.gutter }]}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.medium,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.tight,
  },
});
