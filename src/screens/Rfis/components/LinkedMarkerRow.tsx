import type { ReactNode } from 'react';

import type { MarkerRecord } from '../../../api/generated/schema';
import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import PhaseRing from '../../../components/status/PhaseRing';
import { joinDetails } from '../../../domain/text';

interface Props {
  marker: MarkerRecord;
  onPress?: () => void;
}

export default function LinkedMarkerRow({ marker, onPress }: Props): ReactNode {
  return (
    <RowGroup>
      <ListRow
        title={marker.label}
        subtitle={joinDetails(marker.deviceType, marker.location)}
        leading={<PhaseRing phase={marker.phase} />}
        hasChevron={onPress !== undefined}
        onPress={onPress}
      />
    </RowGroup>
  );
}
