import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import LinkedMarkerRow from './LinkedMarkerRow';
import type { RfiRecord } from '../../../api/generated/schema';
import AppText from '../../../components/content/AppText';
import PlanSnapshot from '../../../components/plans/PlanSnapshot';
import NoticeCard from '../../../components/status/NoticeCard';
import { formatDayAndTime } from '../../../domain/dates';
import type { ProjectData } from '../../../domain/projectData';
import { isRfiNumbered } from '../../../domain/rfis/rfiLabels';
import { joinDetails } from '../../../domain/text';

interface Props {
  project: ProjectData;
  rfi: RfiRecord;
}

export default function RfiQuestion({ project, rfi }: Props): ReactNode {
  const navigation = useNavigation();
  const marker = project.markers.find(({ id }) => id === rfi.markerId);
  return (
    <>
      {!isRfiNumbered(rfi) && (
        <NoticeCard
          tone="info"
          icon="time-outline"
          title="Saved on this phone"
          message="It gets its number when it syncs."
        />
      )}
      <AppText role="heading" variant="title">
        {rfi.subject}
      </AppText>
      <PlanSnapshot project={project} target={rfi} />
      <AppText selectable>{rfi.question}</AppText>
      <AppText variant="secondary">
        {joinDetails(`Raised by ${rfi.authorName}`, formatDayAndTime(rfi.raisedAt))}
      </AppText>
      {marker && (
        <LinkedMarkerRow
          marker={marker}
          onPress={() =>
            navigation.navigate('MarkerDetail', { projectId: project.id, markerId: marker.id })
          }
        />
      )}
    </>
  );
}
