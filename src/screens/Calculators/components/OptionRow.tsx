import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/content/AppText';
import SegmentedControl from '../../../components/forms/SegmentedControl';
import { spacing } from '../../../theme/tokens';

export default function OptionRow<Value extends string | number>(
  controlProps: ComponentProps<typeof SegmentedControl<Value>>,
): ReactNode {
  return (
    <View style={styles.row}>
      <AppText>{controlProps.label}</AppText>
      <View style={styles.control}>
        <SegmentedControl {...controlProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.small,
    padding: spacing.small,
    paddingLeft: spacing.gutter,
  },
  control: { minWidth: 148, maxWidth: '100%' },
});
