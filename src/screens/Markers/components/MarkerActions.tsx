import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import ActionTile from './ActionTile';
import type { MarkerRecord } from '../../../api/generated/schema';
import { useCurrentUser } from '../../../context/AppContext';
import { getPhaseLabel, getPreviousPhase } from '../../../domain/markers/phases';
import { isPlaced } from '../../../domain/plans/sheetPositions';
import { canCorrectMarkers, isSupervisor } from '../../../domain/roles';
import { spacing } from '../../../theme/tokens';

interface Props {
  projectId: string;
  marker: MarkerRecord;
  onMovePin: () => void;
  onRollBack: () => void;
}

export default function MarkerActions({
  projectId,
  marker,
  onMovePin,
  onRollBack,
}: Props): ReactNode {
  const navigation = useNavigation();
  const user = useCurrentUser();
  return (
    <View style={styles.row}>
      <ActionTile
        icon="flag-outline"
        text="Raise RFI"
        onPress={() => navigation.navigate('NewRfi', { projectId, markerId: marker.id })}
      />
      {isSupervisor(user) && (
        <ActionTile
          icon="location-outline"
          text={isPlaced(marker) ? 'Move pin' : 'Place on a plan'}
          onPress={onMovePin}
        />
      )}
      {canCorrectMarkers(user) && marker.phase && (
        <ActionTile
          icon="arrow-undo-outline"
          text="Step back"
          label={`Step back to ${getPhaseLabel(getPreviousPhase(marker.phase))}`}
          onPress={onRollBack}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
});
