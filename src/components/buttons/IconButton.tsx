import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import TouchTarget from './TouchTarget';
import type { ColorName } from '../../theme/tokens';
import AppIcon, { type IconName } from '../content/AppIcon';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export default function IconButton({
  icon,
  label,
  onPress,
  color,
  isDisabled,
  style,
}: Props): ReactNode {
  return (
    <TouchTarget
      label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, style, isDisabled && styles.disabled]}
    >
      <AppIcon name={icon} size={24} color={color} />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.35 },
});
