import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TaskRecord } from '../../../api/generated/schema';
import TouchTarget from '../../../components/buttons/TouchTarget';
import AppText from '../../../components/content/AppText';
import UserAvatar from '../../../components/content/UserAvatar';
import CheckCircle from '../../../components/forms/CheckCircle';
import type { ProjectData } from '../../../domain/projectData';
import { formatTaskStatus, isTaskOverdue } from '../../../domain/tasks/taskStatus';
import { formatCount } from '../../../domain/text';
import { spacing } from '../../../theme/tokens';
import { useTaskToggle } from '../hooks/useTaskToggle';

interface Props {
  project: ProjectData;
  task: TaskRecord;
}

export default function TaskRow({ project, task }: Props): ReactNode {
  const navigation = useNavigation();
  const toggleTask = useTaskToggle(project.id);
  const commentCount = project.taskComments.filter(({ taskId }) => taskId === task.id).length;
  const status = formatTaskStatus(task);
  return (
    <View style={styles.row}>
      <TouchTarget
        role="checkbox"
        label={task.title}
        aria-checked={task.done}
        onPress={() => toggleTask(task)}
        style={styles.checkbox}
      >
        <CheckCircle isChecked={task.done} />
      </TouchTarget>
      <TouchTarget
        label={`${task.title}, ${status}, ${task.assigneeName}`}
        onPress={() =>
          navigation.navigate('TaskDetail', { projectId: project.id, taskId: task.id })
        }
        style={styles.details}
      >
        <View style={styles.text}>
          <AppText
            variant={task.done ? 'body' : 'bodyStrong'}
            color={task.done ? 'textSubtle' : 'text'}
            style={task.done && styles.doneTitle}
          >
            {task.title}
          </AppText>
          <AppText variant="secondary">
            {isTaskOverdue(task) ? (
              <AppText variant="secondaryStrong" color="warning">
                {status}
              </AppText>
            ) : (
              status
            )}
            {commentCount > 0 && ` · ${formatCount(commentCount, 'comment')}`}
          </AppText>
        </View>
        <UserAvatar name={task.assigneeName} />
      </TouchTarget>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  checkbox: { alignItems: 'center', justifyContent: 'center', width: 56 },
  details: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingVertical: 10,
    paddingRight: spacing.gutter,
  },
  text: { flex: 1 },
  doneTitle: { textDecorationLine: 'line-through' },
});
