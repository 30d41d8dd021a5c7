import { isToday, parseISO } from 'date-fns';

import type { TaskRecord } from '../../api/generated/schema';
import { formatDay, formatLocalDate, formatTimeOrDay } from '../dates';

export function isTaskOverdue({ done, dueDate }: TaskRecord): boolean {
  return !done && dueDate !== null && dueDate < formatLocalDate(new Date());
}

export function formatTaskStatus({ doneAt, dueDate }: TaskRecord): string {
  if (doneAt !== null) {
    return `Done ${formatTimeOrDay(doneAt)}`;
  }
  if (dueDate === null) {
    return 'No due date';
  }
  return isToday(parseISO(dueDate)) ? 'Due today' : `Due ${formatDay(dueDate)}`;
}

/** A done task stays in its group for the rest of the day, so that a wrong tap is easy to undo. */
export function isOpenOrDoneToday(task: TaskRecord): boolean {
  return !task.done || (task.doneAt !== null && isToday(parseISO(task.doneAt)));
}

export function countOpenTasks(tasks: TaskRecord[]): number {
  return tasks.filter((task) => !task.done).length;
}
