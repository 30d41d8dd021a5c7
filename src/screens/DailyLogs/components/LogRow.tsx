import { useNavigation } from '@react-navigation/native';
import { format, parseISO } from 'date-fns';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DailyLogRecord } from '../../../api/generated/schema';
import TouchTarget from '../../../components/buttons/TouchTarget';
import AppText from '../../../components/content/AppText';
import PhotoImage from '../../../components/photos/PhotoImage';
import WaitingChip from '../../../components/status/WaitingChip';
import { formatLogConditions } from '../../../domain/dailyLogs/dailyLogs';
import { formatRelativeDay } from '../../../domain/dates';
import { joinDetails } from '../../../domain/text';
import { useHasUnsentOperation } from '../../../hooks/useSyncState';
import { spacing } from '../../../theme/tokens';

interface Props {
  projectId: string;
  log: DailyLogRecord;
}

export default function LogRow({ projectId, log }: Props): ReactNode {
  const navigation = useNavigation();
  const isWaiting = useHasUnsentOperation(log.id);
  const date = parseISO(log.date);
  const conditions = formatLogConditions(log);
  const [firstPhotoId] = log.photoKeys;
  return (
    <TouchTarget
      label={joinDetails(
        formatRelativeDay(log.date),
        log.authorName,
        conditions,
        isWaiting && 'Waiting',
      )}
      onPress={() => navigation.navigate('DailyLogDetail', { projectId, logId: log.id })}
      style={styles.row}
    >
      <View style={styles.date}>
        <AppText variant="label">{format(date, 'EEE')}</AppText>
        <AppText variant="title">{format(date, 'd')}</AppText>
      </View>
      <View style={styles.text}>
        <View style={styles.authorRow}>
          <AppText variant="bodyStrong">{log.authorName}</AppText>
          {isWaiting && <WaitingChip />}
        </View>
        <AppText variant="secondary" numberOfLines={1}>
          {conditions}
        </AppText>
        {log.notes !== '' && (
          <AppText variant="secondary" color="text" numberOfLines={2}>
            {log.notes}
          </AppText>
        )}
      </View>
      {firstPhotoId && <PhotoImage mediaId={firstPhotoId} style={styles.photo} />}
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.medium, padding: spacing.medium },
  date: { alignItems: 'center', minWidth: 40, paddingTop: 3 },
  text: { flex: 1, gap: 2 },
  authorRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.small,
  },
  photo: { width: 56, height: 56 },
});
