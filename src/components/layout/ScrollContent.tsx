import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import FormScrollView, { type FormScrollViewProps } from './FormScrollView';
import { spacing } from '../../theme/tokens';

/** The scrolling body of a detail screen or a form. */
export default function ScrollContent(scrollViewProps: FormScrollViewProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <FormScrollView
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
