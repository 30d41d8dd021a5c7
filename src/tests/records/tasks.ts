import { LEAD } from './users';
import type { TaskRecord } from '../../api/generated/schema';

export function buildTask(fields: Partial<TaskRecord> = {}): TaskRecord {
  return {
    id: 'task-1',
    title: 'Firestop sleeves',
    dueDate: null,
    assigneeId: LEAD.id,
    assigneeName: LEAD.name,
    done: false,
    doneAt: null,
    ...fields,
  };
}
