import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { MarkerRecord } from '../../../api/generated/schema';
import AppIcon from '../../../components/content/AppIcon';
import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import { useCurrentUser } from '../../../context/AppContext';
import { getPhaseLabel, getPreviousPhase } from '../../../domain/markers/phases';
import { isPlaced } from '../../../domain/plans/sheetPositions';
import { canCorrectMarkers } from '../../../domain/roles';
import { joinDetails } from '../../../domain/text';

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
  const canCorrect = canCorrectMarkers(useCurrentUser());
  return (
    <RowGroup>
      <ListRow
        title={marker.label}
        subtitle={joinDetails(marker.deviceType, marker.location, marker.circuit)}
        leading={<AppIcon name="information-circle-outline" />}
      />
      <ListRow
        title="Raise RFI"
        leading={<AppIcon name="flag-outline" />}
        hasChevron
        onPress={() => navigation.navigate('NewRfi', { projectId, markerId: marker.id })}
      />
      {canCorrect && (
        <ListRow
          title={isPlaced(marker) ? 'Move pin' : 'Place on a plan'}
          leading={<AppIcon name="location-outline" />}
          hasChevron
          onPress={onMovePin}
        />
      )}
      {canCorrect && marker.phase && (
        <ListRow
          title={`Step back to ${getPhaseLabel(getPreviousPhase(marker.phase))}`}
          leading={<AppIcon name="arrow-undo-outline" />}
          hasChevron
          onPress={onRollBack}
        />
      )}
    </RowGroup>
  );
}
