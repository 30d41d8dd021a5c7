import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { MarkerRecord } from '../../../api/generated/schema';
import AppIcon from '../../../components/AppIcon';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import { useCurrentUser } from '../../../context/AppContext';
import { getPhaseLabel, getPreviousPhase } from '../../../domain/phases';
import { canCorrectMarkers } from '../../../domain/roles';
import { isPlaced } from '../../../domain/sheetPositions';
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
