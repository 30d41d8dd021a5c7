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
