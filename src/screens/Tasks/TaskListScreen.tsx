import { type ReactNode, useState } from 'react';

import TaskRow from './components/TaskRow';
import SegmentedControl from '../../components/forms/SegmentedControl';
import ProjectHeader from '../../components/layout/ProjectHeader';
import ScreenFrame from '../../components/layout/ScreenFrame';
import withProject from '../../components/layout/withProject';
import GroupedList from '../../components/lists/GroupedList';
import ListToolbar from '../../components/lists/ListToolbar';
import EmptyState from '../../components/placeholders/EmptyState';
import { useCurrentUser } from '../../context/AppContext';
import { groupDoneTasks, groupTasksByDueDate } from '../../domain/tasks/taskGroups';
import { countOpenTasks, isOpenOrDoneToday } from '../../domain/tasks/taskStatus';
import type { ProjectScreenProps } from '../../navigation/routes';

type TaskFilter = 'mine' | 'everyone' | 'done';

const EMPTY_STATES: Record<TaskFilter, { title: string; message: string }> = {
  mine: {
    title: 'Nothing on your list',
    message: 'Tasks show here when your office assigns them to you.',
  },
  everyone: {
    title: 'No open tasks',
    message: 'Tasks show here when your office adds them to this job.',
  },
  done: { title: 'Nothing done yet', message: 'Check off a task and it shows here.' },
};

function TaskListScreen({ project }: ProjectScreenProps<'Tasks'>): ReactNode {
  const user = useCurrentUser();
  const [filter, setFilter] = useState<TaskFilter>(user.role === 'pm' ? 'everyone' : 'mine');
  const currentTasks = project.tasks.filter(isOpenOrDoneToday);
  const myTasks = currentTasks.filter((task) => task.assigneeId === user.id);
  const groups =
    filter === 'done'
      ? groupDoneTasks(project.tasks)
      : groupTasksByDueDate(filter === 'mine' ? myTasks : currentTasks, new Date());
  return (
    <ScreenFrame>
      <ProjectHeader project={project} />
      <ListToolbar>
        <SegmentedControl
          label="Tasks to show"
          value={filter}
          onChange={setFilter}
          options={[
            { value: 'mine', label: `Mine ${countOpenTasks(myTasks)}` },
            { value: 'everyone', label: `Everyone ${countOpenTasks(currentTasks)}` },
            { value: 'done', label: 'Done' },
          ]}
        />
      </ListToolbar>
      <GroupedList
        groups={groups}
        renderItem={(task) => <TaskRow project={project} task={task} />}
        emptyState={<EmptyState icon="checkbox-outline" {...EMPTY_STATES[filter]} />}
      />
    </ScreenFrame>
  );
}

export default withProject(TaskListScreen);
