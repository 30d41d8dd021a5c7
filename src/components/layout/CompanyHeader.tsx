import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '../../context/AppContext';
import { maxFontScale, spacing } from '../../theme/tokens';
import AppText from '../content/AppText';

interface Props {
  title: string;
  /** Chips and actions at the end of the header. */
  children?: ReactNode;
}

/** The header of a home tab. */
export default function CompanyHeader({ title, children }: Props): ReactNode {
  const { company } = useCurrentUser();
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={maxFontScale.control}>
          {company.name}
        </AppText>
        <AppText role="heading" variant="largeTitle">
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.medium,
    paddingBottom: spacing.small,
  },
  text: { flex: 1 },
});
