import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { MarkerEventRecord } from '../../../api/generated/schema';
import AppIcon from '../../../components/content/AppIcon';
import AppText from '../../../components/content/AppText';
import ContentCard from '../../../components/layout/ContentCard';
import PhotoGrid from '../../../components/photos/PhotoGrid';
import PhaseRing from '../../../components/status/PhaseRing';
import StatusChip from '../../../components/status/StatusChip';
import WaitingChip from '../../../components/status/WaitingChip';
import { formatDayAndTime } from '../../../domain/dates';
import { calculatePhaseStep, formatEventTitle } from '../../../domain/markers/markerEvents';
import { isPendingRecord } from '../../../domain/projectData';
import { joinDetails } from '../../../domain/text';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { spacing } from '../../../theme/tokens';

interface Props {
  events: MarkerEventRecord[];
}

export default function MarkerTimeline({ events }: Props): ReactNode {
  const styles = useStyles();
  if (events.length === 0) {
    return (
      <AppText color="textSubtle">Nothing yet. Advance the phase once the box is set.</AppText>
    );
  }
  return (
    <ContentCard role="list" aria-label="Timeline">
      {events.map((event, index) => (
        <View key={event.id} role="listitem" style={styles.event}>
          <View style={styles.rail}>
            <EventIcon event={event} />
            {index < events.length - 1 && <View style={styles.line} />}
          </View>
          <View style={styles.content}>
            <View>
              <View style={styles.title}>
                <AppText variant="bodyStrong">{formatEventTitle(event)}</AppText>
                {event.isSuperseded && <StatusChip label="Superseded" />}
                {isPendingRecord(event) && <WaitingChip />}
              </View>
              <AppText variant="secondary">
                {joinDetails(event.userName, formatDayAndTime(event.at))}
              </AppText>
              {event.isSuperseded && (
                <AppText variant="secondary">Another update arrived first.</AppText>
              )}
            </View>
            {event.note !== '' && <AppText selectable>{event.note}</AppText>}
            <PhotoGrid mediaIds={event.photoKeys} columnCount={3} />
          </View>
        </View>
      ))}
    </ContentCard>
  );
}

function EventIcon({ event }: { event: MarkerEventRecord }): ReactNode {
  const step = calculatePhaseStep(event);
  if (step > 0) {
    return <PhaseRing phase={event.toPhase} size={22} />;
  }
  return step < 0 ? (
    <AppIcon name="arrow-undo" color="warning" />
  ) : (
    <AppIcon name="chatbubble-outline" color="textSubtle" />
  );
}

const useStyles = createThemedStyles((colors) => ({
  event: { flexDirection: 'row', gap: spacing.medium },
  rail: { alignItems: 'center', gap: spacing.tight },
  line: { flex: 1, width: 2, marginBottom: -spacing.small, backgroundColor: colors.border },
  content: { flex: 1, gap: 6 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.small },
}));
