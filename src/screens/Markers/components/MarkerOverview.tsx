import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import PhasePin from './PhasePin';
import PhaseTrack from './PhaseTrack';
import type { MarkerRecord } from '../../../api/generated/schema';
import AppIcon from '../../../components/content/AppIcon';
import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import PlanSnapshot from '../../../components/plans/PlanSnapshot';
import NoticeCard from '../../../components/status/NoticeCard';
import { isPlaced } from '../../../domain/plans/sheetPositions';
import type { ProjectData } from '../../../domain/projectData';
import { formatRfiName } from '../../../domain/rfis/rfiLabels';

interface Props {
  project: ProjectData;
  marker: MarkerRecord;
}

/** Where a marker is, its phase, and the open RFIs that hold it up. */
export default function MarkerOverview({ project, marker }: Props): ReactNode {
  const navigation = useNavigation();
  const openRfis = project.rfis.filter(
    (rfi) => rfi.markerId === marker.id && rfi.status === 'open',
  );
  return (
    <>
      <PlanSnapshot
        project={project}
        target={marker}
        pin={<PhasePin phase={marker.phase} isHighlighted />}
      />
      {!isPlaced(marker) && (
        <NoticeCard
          tone="neutral"
          icon="map-outline"
          title="Not on a plan yet"
          message="A lead, a PM or your office can place it."
        />
      )}
      <PhaseTrack phase={marker.phase} />
      {openRfis.length > 0 && (
        <RowGroup>
          {openRfis.map((rfi) => (
            <ListRow
              key={rfi.id}
              title={rfi.subject}
              subtitle={`${formatRfiName(rfi)} is open`}
              leading={<AppIcon name="flag" color="warning" />}
              hasChevron
              onPress={() =>
                navigation.navigate('RfiDetail', { projectId: project.id, rfiId: rfi.id })
              }
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
