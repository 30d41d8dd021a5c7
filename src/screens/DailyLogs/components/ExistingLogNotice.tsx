import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import ActionButton from '../../../components/buttons/ActionButton';
import NoticeCard from '../../../components/status/NoticeCard';
import { useWorkspace } from '../../../context/AppContext';
import type { ProjectData } from '../../../domain/projectData';

interface Props {
  project: ProjectData;
  date: string;
}

/** Offers the user's own log of `date`, if there is one, before they write a second. */
export default function ExistingLogNotice({ project, date }: Props): ReactNode {
  const navigation = useNavigation();
  const { userId } = useWorkspace();
  const existingLog = project.dailyLogs.find((log) => log.authorId === userId && log.date === date);
  if (!existingLog) {
    return null;
  }
  const params = { projectId: project.id, logId: existingLog.id };
  return (
    <NoticeCard tone="info" icon="clipboard" title="You already have a log for this day">
      <ActionButton
        label="Edit that log"
        variant="onTint"
        onPress={() => navigation.dispatch(StackActions.replace('DailyLogEditor', params))}
      />
    </NoticeCard>
  );
}
