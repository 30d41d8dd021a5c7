import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';

import LogRow from './components/LogRow';
import ActionButton from '../../components/buttons/ActionButton';
import FloatingButton from '../../components/buttons/FloatingButton';
import ProjectHeader from '../../components/layout/ProjectHeader';
import ScreenFrame from '../../components/layout/ScreenFrame';
import withProject from '../../components/layout/withProject';
import GroupedList from '../../components/lists/GroupedList';
import EmptyState from '../../components/placeholders/EmptyState';
import { groupLogsByMonth } from '../../domain/dailyLogs/dailyLogs';
import type { ProjectScreenProps } from '../../navigation/routes';

function DailyLogListScreen({ project }: ProjectScreenProps<'Logs'>): ReactNode {
  const navigation = useNavigation();
  const groups = useMemo(() => groupLogsByMonth(project.dailyLogs), [project.dailyLogs]);
  const newLogAction = {
    icon: 'add',
    label: 'New log',
    onPress: () => navigation.navigate('DailyLogEditor', { projectId: project.id }),
  } as const;

  return (
    <ScreenFrame>
      <ProjectHeader project={project} />
      <GroupedList
        groups={groups}
        renderItem={(log) => <LogRow projectId={project.id} log={log} />}
        emptyState={
          <EmptyState
            icon="clipboard-outline"
            title="No daily logs yet"
            message="Record the crew, the weather and what got done today."
          >
            <ActionButton {...newLogAction} />
          </EmptyState>
        }
      />
      {groups.length > 0 && <FloatingButton {...newLogAction} />}
    </ScreenFrame>
  );
}

export default withProject(DailyLogListScreen);
