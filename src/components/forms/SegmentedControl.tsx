import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { maxFontScale, radius, spacing } from '../../theme/tokens';
import TouchTarget from '../buttons/TouchTarget';
import AppText from '../content/AppText';

interface Props<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export default function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <TouchTarget
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="secondaryStrong"
              color={isSelected ? 'text' : 'textSubtle'}
              maxFontSizeMultiplier={maxFontScale.control}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </TouchTarget>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.input,
    backgroundColor: colors.surfaceInset,
  },
  // The border insets the selection, so that the whole track stays touchable.
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.tight,
    borderWidth: 3,
    borderColor: colors.surfaceInset,
    borderRadius: radius.input,
  },
  selected: { backgroundColor: colors.surfaceSelected },
  label: { textAlign: 'center' },
}));
