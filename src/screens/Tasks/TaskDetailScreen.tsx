import { type ReactNode, useState } from 'react';

import CommentSheet from './components/CommentSheet';
import { useTaskToggle } from './hooks/useTaskToggle';
import ActionButton from '../../components/buttons/ActionButton';
import ButtonRow from '../../components/buttons/ButtonRow';
import AppText from '../../components/content/AppText';
import AuthorLine from '../../components/content/AuthorLine';
import SectionLabel from '../../components/content/SectionLabel';
import BottomBar from '../../components/layout/BottomBar';
import ContentCard from '../../components/layout/ContentCard';
import ScreenFrame from '../../components/layout/ScreenFrame';
import ScreenHeader from '../../components/layout/ScreenHeader';
import ScrollContent from '../../components/layout/ScrollContent';
import withProject from '../../components/layout/withProject';
import RemovedRecordScreen from '../../components/placeholders/RemovedRecordScreen';
import StatusChip from '../../components/status/StatusChip';
import SyncChip from '../../components/status/SyncChip';
import { formatDayAndTime } from '../../domain/dates';
import { isPendingRecord, sortBySequence } from '../../domain/projectData';
import { formatTaskStatus, isTaskOverdue } from '../../domain/tasks/taskStatus';
import { formatCount } from '../../domain/text';
import type { ProjectScreenProps } from '../../navigation/routes';

function TaskDetailScreen({ project, params }: ProjectScreenProps<'TaskDetail'>): ReactNode {
  const task = project.tasks.find(({ id }) => id === params.taskId);
  const toggleTask = useTaskToggle(project.id);
  const [isCommenting, setIsCommenting] = useState(false);
  if (!task) {
    return <RemovedRecordScreen title="Task" />;
  }
  const comments = sortBySequence(project.taskComments.filter(({ taskId }) => taskId === task.id));
  return (
    <ScreenFrame>
      <ScreenHeader title="Task" subtitle={project.name}>
        <SyncChip />
      </ScreenHeader>
      <ScrollContent>
        <AppText role="heading" variant="title">
          {task.title}
        </AppText>
        <ContentCard>
          <AuthorLine name={task.assigneeName} detail={formatTaskStatus(task)}>
            {task.done && <StatusChip label="Done" tone="success" icon="checkmark" />}
            {isTaskOverdue(task) && <StatusChip label="Overdue" tone="warning" icon="warning" />}
          </AuthorLine>
        </ContentCard>
        <SectionLabel
          title={comments.length > 0 ? formatCount(comments.length, 'comment') : 'Comments'}
        />
        {comments.length === 0 && (
          <AppText color="textSubtle">
            No comments yet. Add one to tell the office how it’s going.
          </AppText>
        )}
        {comments.map((comment) => (
          <ContentCard key={comment.id}>
            <AuthorLine
              name={comment.userName}
              detail={formatDayAndTime(comment.at)}
              isWaiting={isPendingRecord(comment)}
            />
            <AppText selectable>{comment.text}</AppText>
          </ContentCard>
        ))}
      </ScrollContent>
      <BottomBar>
        <ButtonRow>
          <ActionButton
            label="Comment"
            icon="chatbubble-outline"
            variant="secondary"
            onPress={() => setIsCommenting(true)}
          />
          <ActionButton
            label={task.done ? 'Reopen' : 'Mark done'}
            icon={task.done ? 'arrow-undo' : 'checkmark'}
            variant={task.done ? 'secondary' : 'primary'}
            onPress={() => toggleTask(task)}
          />
        </ButtonRow>
      </BottomBar>
      {isCommenting && (
        <CommentSheet
          projectId={project.id}
          taskId={task.id}
          onClose={() => setIsCommenting(false)}
        />
      )}
    </ScreenFrame>
  );
}

export default withProject(TaskDetailScreen);
