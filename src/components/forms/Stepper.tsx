import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import IconButton from '../buttons/IconButton';

interface Props {
  value: number;
  maxValue: number;
  decrementLabel: string;
  incrementLabel: string;
  buttonStyle?: StyleProp<ViewStyle>;
  onChange: (value: number) => void;
  /** The input between the buttons. */
  children: ReactNode;
}

/** Steps an integer from 0 to `maxValue`. Its parent must be a row. */
export default function Stepper({
  value,
  maxValue,
  decrementLabel,
  incrementLabel,
  buttonStyle,
  onChange,
  children,
}: Props): ReactNode {
  return (
    <>
      <IconButton
        icon="remove"
        label={decrementLabel}
        isDisabled={value <= 0}
        onPress={() => onChange(value - 1)}
        style={buttonStyle}
      />
      {children}
      <IconButton
        icon="add"
        label={incrementLabel}
        isDisabled={value >= maxValue}
        onPress={() => onChange(value + 1)}
        style={buttonStyle}
      />
    </>
  );
}
