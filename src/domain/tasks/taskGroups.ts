import { differenceInCalendarDays, parseISO } from 'date-fns';

import type { TaskRecord } from '../../api/generated/schema';

interface TaskGroup {
  title: string;
  items: TaskRecord[];
}

const GROUP_TITLES = [
  'Overdue',
  'Today',
  'Tomorrow',
  'Next 7 days',
  'Later',
  'No due date',
] as const;

export function groupTasksByDueDate(tasks: TaskRecord[], now: Date): TaskGroup[] {
  const sortedTasks = [...tasks].sort(
    (first, second) =>
      (first.dueDate ?? '').localeCompare(second.dueDate ?? '') ||
      first.title.localeCompare(second.title),
  );
  return GROUP_TITLES.map((title) => ({
    title,
    items: sortedTasks.filter((task) => getGroupTitle(task.dueDate, now) === title),
  })).filter((group) => group.items.length > 0);
}

/** One group, with the most recently done task first. */
export function groupDoneTasks(tasks: TaskRecord[]): TaskGroup[] {
  const items = tasks
    .filter((task) => task.done)
    .sort((first, second) => (second.doneAt ?? '').localeCompare(first.doneAt ?? ''));
  return [{ title: `${items.length} done`, items }];
}

function getGroupTitle(dueDate: string | null, now: Date): (typeof GROUP_TITLES)[number] {
  if (dueDate === null) {
    return 'No due date';
  }
  const dayCount = differenceInCalendarDays(parseISO(dueDate), now);
  if (dayCount < 0) {
    return 'Overdue';
  }
  if (dayCount <= 1) {
    return dayCount === 0 ? 'Today' : 'Tomorrow';
  }
  return dayCount <= 7 ? 'Next 7 days' : 'Later';
}
