import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { useColorTokens } from '../../theme/AppearanceProvider';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { maxFontScale, MIN_TARGET_SIZE, radius, spacing, typography } from '../../theme/tokens';
import IconButton from '../buttons/IconButton';
import AppIcon from '../content/AppIcon';

interface Props {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export default function SearchField({ placeholder, value, onChangeText }: Props): ReactNode {
  const styles = useStyles();
  const colors = useColorTokens();
  return (
    <View style={styles.field}>
      <AppIcon name="search" size={19} color="textSubtle" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.textSubtle}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={maxFontScale.control}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="textSubtle"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingLeft: spacing.medium,
    borderRadius: radius.input,
    backgroundColor: colors.surfaceInset,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
}));
