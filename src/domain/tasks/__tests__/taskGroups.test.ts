import { buildTask } from '../../../tests/records/tasks';
import { groupTasksByDueDate } from '../taskGroups';

const LATE_EVENING = new Date(2027, 0, 8, 23, 30);

test.each([
  ['2027-01-07', 'Overdue'],
  ['2027-01-08', 'Today'],
  ['2027-01-09', 'Tomorrow'],
  ['2027-01-15', 'Next 7 days'],
  ['2027-01-16', 'Later'],
  [null, 'No due date'],
])('on January 8 a task due %s is under "%s"', (dueDate, expectedTitle) => {
  const [group] = groupTasksByDueDate([buildTask({ dueDate })], LATE_EVENING);

  expect(group.title).toBe(expectedTitle);
});
