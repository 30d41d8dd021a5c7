import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import TouchTarget from './TouchTarget';
import { useColorTokens } from '../../theme/AppearanceProvider';
import { BUTTON_HEIGHT, type ColorName, radius, spacing } from '../../theme/tokens';
import AppIcon, { type IconName } from '../content/AppIcon';
import AppText from '../content/AppText';

interface Props {
  label: string;
  onPress: () => void;
  /** `onTint` is a secondary button inside a NoticeCard. */
  variant?: 'primary' | 'secondary' | 'onTint';
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

const BUTTON_COLORS = {
  primary: { fill: 'accent', text: 'onAccent' },
  secondary: { fill: 'surfaceInset', text: 'text' },
  onTint: { fill: 'surface', text: 'text' },
  disabled: { fill: 'surfaceInset', text: 'textSubtle' },
} satisfies Record<string, Record<'fill' | 'text', ColorName>>;

export default function ActionButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: Props): ReactNode {
  const colors = useColorTokens();
  const { fill, text } = BUTTON_COLORS[isDisabled ? 'disabled' : variant];
  return (
    <TouchTarget
      label={label}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors[fill] }, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[text]} />}
      {!isBusy && icon && <AppIcon name={icon} size={20} color={text} />}
      <AppText variant="button" color={text} style={styles.label}>
        {label}
      </AppText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.small,
    borderRadius: radius.button,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
