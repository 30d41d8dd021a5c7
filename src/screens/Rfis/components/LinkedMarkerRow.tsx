import type { ReactNode } from 'react';

import type { MarkerRecord } from '../../../api/generated/schema';
import ListRow from '../../../components/ListRow';
import PhaseRing from '../../../components/PhaseRing';
import RowGroup from '../../../components/RowGroup';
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
