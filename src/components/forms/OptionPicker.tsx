import { Picker } from '@react-native-picker/picker';
import { type ReactNode, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useColorTokens } from '../../theme/AppearanceProvider';
import ActionButton from '../buttons/ActionButton';
import TouchTarget from '../buttons/TouchTarget';
import BottomSheet from '../layout/BottomSheet';

interface Props {
  label: string;
  options: { value: string; label: string }[];
  value: string;
  onChange: (value: string) => void;
  /** The look of the closed picker. */
  children: ReactNode;
}

/** The platform's own picker: a wheel in a sheet on iOS, and a dialog on Android. */
export default function OptionPicker({
  label,
  options,
  value,
  onChange,
  children,
}: Props): ReactNode {
  const colors = useColorTokens();
  const [wheelValue, setWheelValue] = useState<string>();
  const items = options.map((option) => <Picker.Item key={option.value} {...option} />);

  if (Platform.OS !== 'ios') {
    // Android's closed picker cannot be styled, so it lies invisibly on top of `children`.
    return (
      <View style={styles.control}>
        <View aria-hidden>{children}</View>
        <Picker
          accessibilityLabel={label}
          prompt={label}
          selectedValue={value}
          onValueChange={(nextValue) => onChange(nextValue)}
          style={styles.overlay}
        >
          {items}
        </Picker>
      </View>
    );
  }

  function confirmValue(nextValue: string): void {
    setWheelValue(undefined);
    onChange(nextValue);
  }

  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <>
      <TouchTarget
        label={`${label}: ${selectedLabel}`}
        onPress={() => setWheelValue(value)}
        style={styles.control}
      >
        {children}
      </TouchTarget>
      {wheelValue !== undefined && (
        <BottomSheet
          title={label}
          onClose={() => setWheelValue(undefined)}
          footer={<ActionButton label="Choose" onPress={() => confirmValue(wheelValue)} />}
        >
          <Picker
            accessibilityLabel={`${label} options`}
            selectedValue={wheelValue}
            onValueChange={(nextValue) => setWheelValue(nextValue)}
            itemStyle={{ color: colors.text }}
          >
            {items}
          </Picker>
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  control: { flexShrink: 1 },
  overlay: { position: 'absolute', width: '100%', height: '100%', opacity: 0 },
});
