import type { TaskRecord } from '../../../api/generated/schema';
import { useServices, useWorkspace } from '../../../context/AppContext';
import { getCurrentTimestamp } from '../../../domain/dates';
import { useAsyncAction } from '../../../hooks/useAsyncAction';

export function useTaskToggle(projectId: string): (task: TaskRecord) => void {
  const { haptics } = useServices();
  const { syncEngine } = useWorkspace();
  const [toggleTask] = useAsyncAction(async (task: TaskRecord) => {
    const completion = { done: !task.done, at: getCurrentTimestamp() };
    await syncEngine.saveOperation({
      type: 'setTaskCompletion',
      projectId,
      payload: { taskId: task.id, completion },
    });
    haptics.playImpact();
  });
  return toggleTask;
}
