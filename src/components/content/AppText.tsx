import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { useColorTokens } from '../../theme/AppearanceProvider';
import { type ColorName, maxFontScale, typography } from '../../theme/tokens';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
}

const SUBTLE_VARIANTS: Props['variant'][] = ['secondary', 'label'];

// Titles are large to begin with.
const MAX_FONT_SCALES: Partial<Record<keyof typeof typography, number>> = {
  largeTitle: maxFontScale.figure,
  title: maxFontScale.control,
  button: maxFontScale.control,
  chip: maxFontScale.control,
};

export default function AppText({
  variant = 'body',
  color,
  style,
  ...textProps
}: Props): ReactNode {
  const colors = useColorTokens();
  const colorName = color ?? (SUBTLE_VARIANTS.includes(variant) ? 'textSubtle' : 'text');
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? maxFontScale.content}
      {...textProps}
      style={[typography[variant], { color: colors[colorName] }, style]}
    />
  );
}
