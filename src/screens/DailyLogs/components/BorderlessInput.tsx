import type { ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useColorTokens } from '../../../theme/AppearanceProvider';
import { maxFontScale, MIN_TARGET_SIZE, typography } from '../../../theme/tokens';

/** A text input inside a FieldFrame. */
export default function BorderlessInput({ style, ...inputProps }: TextInputProps): ReactNode {
  const colors = useColorTokens();
  return (
    <TextInput
      placeholderTextColor={colors.textSubtle}
      maxFontSizeMultiplier={maxFontScale.content}
      returnKeyType="done"
      {...inputProps}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontSize: typography.body.fontSize,
  },
});
