import { useNavigation } from '@react-navigation/native';
import { format, parseISO } from 'date-fns';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import WeatherIcon from './components/WeatherIcon';
import ActionButton from '../../components/buttons/ActionButton';
import ButtonRow from '../../components/buttons/ButtonRow';
import DeleteButton from '../../components/buttons/DeleteButton';
import AppIcon from '../../components/content/AppIcon';
import AppText from '../../components/content/AppText';
import AuthorLine from '../../components/content/AuthorLine';
import BottomBar from '../../components/layout/BottomBar';
import ContentCard from '../../components/layout/ContentCard';
import ScreenFrame from '../../components/layout/ScreenFrame';
import ScreenHeader from '../../components/layout/ScreenHeader';
import ScrollContent from '../../components/layout/ScrollContent';
import withProject from '../../components/layout/withProject';
import PhotoGrid from '../../components/photos/PhotoGrid';
import RemovedRecordScreen from '../../components/placeholders/RemovedRecordScreen';
import SyncChip from '../../components/status/SyncChip';
import { useCurrentUser, useWorkspace } from '../../context/AppContext';
import { formatRelativeDay } from '../../domain/dates';
import { canDeleteRecord } from '../../domain/roles';
import { useHasUnsentOperation } from '../../hooks/useSyncState';
import type { ProjectScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';

function DailyLogDetailScreen({
  project,
  params,
}: ProjectScreenProps<'DailyLogDetail'>): ReactNode {
  const { projectId, logId } = params;
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { syncEngine } = useWorkspace();
  const isWaiting = useHasUnsentOperation(logId);
  const log = project.dailyLogs.find(({ id }) => id === logId);
  if (!log) {
    return <RemovedRecordScreen title="Daily log" />;
  }
  const payload = { logId, date: log.date };
  return (
    <ScreenFrame>
      <ScreenHeader title="Daily log" subtitle={project.name}>
        <SyncChip />
      </ScreenHeader>
      <ScrollContent>
        <AppText role="heading" variant="title">
          {format(parseISO(log.date), 'EEEE, MMMM d, yyyy')}
        </AppText>
        <View style={styles.conditions}>
          <ContentCard style={styles.tile}>
            <AppText variant="label">Crew</AppText>
            <View style={styles.value}>
              <AppIcon name="people-outline" />
              <AppText variant="title">{log.crewCount}</AppText>
            </View>
          </ContentCard>
          <ContentCard style={[styles.tile, styles.expanded]}>
            <AppText variant="label">Weather</AppText>
            <View style={styles.value}>
              <WeatherIcon weather={log.weather} />
              <AppText color={log.weather ? 'text' : 'textSubtle'} style={styles.expanded}>
                {log.weather || 'Not recorded'}
              </AppText>
            </View>
          </ContentCard>
        </View>
        <ContentCard>
          <AuthorLine
            name={log.authorName}
            detail={formatRelativeDay(log.date)}
            isWaiting={isWaiting}
          />
          <AppText selectable color={log.notes ? 'text' : 'textSubtle'}>
            {log.notes || 'No notes for this day.'}
          </AppText>
          <PhotoGrid mediaIds={log.photoKeys} />
        </ContentCard>
      </ScrollContent>
      {canDeleteRecord(user, log.authorId) && (
        <BottomBar>
          <ButtonRow>
            <DeleteButton
              recordName="log"
              message="Its notes and photos are removed for everyone. This can’t be undone."
              onDelete={() =>
                syncEngine.saveOperation({ type: 'deleteDailyLog', projectId, payload })
              }
            />
            {user.id === log.authorId && (
              <ActionButton
                label="Edit log"
                icon="create-outline"
                onPress={() => navigation.navigate('DailyLogEditor', params)}
              />
            )}
          </ButtonRow>
        </BottomBar>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  conditions: { flexDirection: 'row', gap: spacing.medium },
  tile: { gap: spacing.tight, minWidth: 96, paddingVertical: spacing.medium },
  value: { flexDirection: 'row', alignItems: 'center', gap: spacing.small, minHeight: 32 },
  expanded: { flex: 1 },
});

export default withProject(DailyLogDetailScreen);
