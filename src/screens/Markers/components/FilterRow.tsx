import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import TextButton from '../../../components/buttons/TextButton';
import { spacing } from '../../../theme/tokens';
import type { MarkerSelection } from '../hooks/useMarkerSelection';

interface Props {
  selection: MarkerSelection;
  selectAllLabel: string;
  onSelectAll: () => void;
  /** The filters. */
  children: ReactNode;
}

/** Filters, followed by "Select", which a second tap in the same point extends to everything. */
export default function FilterRow({
  selection,
  selectAllLabel,
  onSelectAll,
  children,
}: Props): ReactNode {
  return (
    <View style={styles.row}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}
      >
        {children}
      </ScrollView>
      {selection.selectedIds ? (
        <TextButton label={selectAllLabel} onPress={onSelectAll} />
      ) : (
        <TextButton label="Select" onPress={() => selection.selectMarkers([])} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
});
