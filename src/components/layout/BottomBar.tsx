import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext } from 'react';
import { View } from 'react-native';

import { useBottomPadding } from '../../hooks/useBottomPadding';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { maxFontScale, spacing } from '../../theme/tokens';
import AppText from '../content/AppText';

interface Props {
  /** Why the action is disabled. */
  hint?: string | null;
  children: ReactNode;
}

/** Holds a screen's primary action, above the safe area and the keyboard. */
export default function BottomBar({ hint, children }: Props): ReactNode {
  const styles = useStyles();
  const safePadding = useBottomPadding();
  // A tab bar below already covers the safe area.
  const paddingBottom = useContext(BottomTabBarHeightContext) ? spacing.medium : safePadding;
  return (
    <View style={[styles.bar, { paddingBottom }]}>
      {hint ? (
        <AppText
          variant="secondary"
          maxFontSizeMultiplier={maxFontScale.control}
          style={styles.hint}
        >
          {hint}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.medium,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  hint: { textAlign: 'center' },
}));
