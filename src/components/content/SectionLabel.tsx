import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import AppText from './AppText';
import { spacing } from '../../theme/tokens';

interface Props {
  title: string;
  /** A virtualized list has no `gap`, so the label brings its own spacing. */
  isInList?: boolean;
}

export default function SectionLabel({ title, isInList }: Props): ReactNode {
  return (
    <AppText role="heading" variant="label" style={isInList ? styles.inList : styles.inContent}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  inList: { paddingTop: spacing.gutter, paddingBottom: spacing.small },
  inContent: { marginTop: spacing.tight, marginBottom: -spacing.tight },
});
