import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import FieldError from './FieldError';
import { useColorTokens } from '../../theme/AppearanceProvider';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { maxFontScale, radius, spacing, typography } from '../../theme/tokens';
import AppText from '../content/AppText';

interface Props extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  /** The label is then only for screen readers. */
  isLabelHidden?: boolean;
  error?: string;
  ref?: Ref<TextInput>;
}

export default function LabeledInput({
  label,
  isLabelHidden,
  error,
  style,
  ...inputProps
}: Props): ReactNode {
  const styles = useStyles();
  const colors = useColorTokens();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSubtle}
        maxFontSizeMultiplier={maxFontScale.content}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          style,
          isFocused && styles.focused,
        ]}
      />
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  input: {
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: spacing.medium,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.input,
    backgroundColor: colors.surface,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
  multiline: { minHeight: 112, maxHeight: 240, textAlignVertical: 'top' },
  focused: {
    borderColor: colors.text,
    outlineColor: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
}));
