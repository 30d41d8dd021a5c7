import { isToday, parseISO } from 'date-fns';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MarkerEventRecord } from '../../../api/generated/schema';
import TextButton from '../../../components/buttons/TextButton';
import AppText from '../../../components/content/AppText';
import ContentCard from '../../../components/layout/ContentCard';
import PhaseRing from '../../../components/status/PhaseRing';
import StatusChip from '../../../components/status/StatusChip';
import {
  addMarkerLine,
  countPhaseAdvances,
  formatPhaseAdvance,
} from '../../../domain/dailyLogs/dailyLogs';
import { MIN_TARGET_SIZE, spacing } from '../../../theme/tokens';

interface Props {
  events: MarkerEventRecord[];
  date: string;
  notes: string;
  onChangeNotes: (notes: string) => void;
}

export default function MarkerUpdatesCard({
  events,
  date,
  notes,
  onChangeNotes,
}: Props): ReactNode {
  const advances = useMemo(() => countPhaseAdvances(events, date), [date, events]);
  if (advances.length === 0) {
    return null;
  }
  const nextNotes = addMarkerLine(notes, advances);
  return (
    <ContentCard style={styles.card}>
      <View style={styles.header}>
        <AppText variant="bodyStrong" style={styles.title}>
          {isToday(parseISO(date)) ? 'Today’s marker updates' : 'That day’s marker updates'}
        </AppText>
        {nextNotes === notes ? (
          <StatusChip label="Added" tone="success" icon="checkmark" />
        ) : (
          <TextButton label="Add to notes" onPress={() => onChangeNotes(nextNotes)} />
        )}
      </View>
      <View style={styles.advances}>
        {advances.map((advance) => (
          <View key={advance.phase} style={styles.advance}>
            <PhaseRing phase={advance.phase} size={18} />
            <AppText variant="secondary" color="text">
              {formatPhaseAdvance(advance)}
            </AppText>
          </View>
        ))}
      </View>
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.tight },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    minHeight: MIN_TARGET_SIZE,
  },
  title: { flex: 1 },
  advances: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14, rowGap: spacing.small },
  advance: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
