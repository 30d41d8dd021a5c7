import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { useColorTokens } from '../../theme/AppearanceProvider';
import { type ColorName, typography } from '../../theme/tokens';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
}

const SUBTLE_VARIANTS: Props['variant'][] = ['secondary', 'label'];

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
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[typography[variant], { color: colors[colorName] }, style]}
    />
  );
}
