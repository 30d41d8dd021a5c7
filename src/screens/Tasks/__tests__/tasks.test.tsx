import { screen } from '@testing-library/react-native';

import { enterText, openProjectTab, pressButton, pressControl } from '../../../tests/interactions';
import { buildTask } from '../../../tests/records/tasks';
import { TECH } from '../../../tests/records/users';
import { launchOnProjectTab } from '../../../tests/TestPhone';

function launchOnTasksTab(tasks = [buildTask()]) {
  return launchOnProjectTab('Tasks', { tasks });
}

async function openCommentSheet() {
  await pressButton(/^Firestop sleeves/);
  await pressButton('Comment');
}

test('Mine leaves out the tasks of others', async () => {
  await launchOnTasksTab([buildTask({ assigneeId: TECH.id })]);

  expect(screen.getByText('Nothing on your list')).toBeOnTheScreen();
});

test('checking a task sends done as true', async () => {
  const { server } = await launchOnTasksTab();

  await pressControl('checkbox', 'Firestop sleeves');

  expect(server.listRequestBodies('PUT /tasks/task-1/completion')).toMatchObject([{ done: true }]);
});

test('a task checked offline stays checked after a restart', async () => {
  const phone = await launchOnTasksTab();
  await phone.setOnline(false);
  await pressControl('checkbox', 'Firestop sleeves');

  await phone.restartApp();

  await openProjectTab('Tasks');
  expect(screen.getByRole('checkbox', { name: 'Firestop sleeves' })).toBeChecked();
});

test('a failed storage write leaves the task unchecked and says so', async () => {
  const { services } = await launchOnTasksTab();
  services.keyValueStorage.failsWrites = true;

  await pressControl('checkbox', 'Firestop sleeves');

  expect(screen.getByRole('checkbox', { name: 'Firestop sleeves' })).not.toBeChecked();
  expect(screen.getByText('Not saved')).toBeOnTheScreen();
});

test('a comment saved offline shows as waiting', async () => {
  const phone = await launchOnTasksTab();
  await phone.setOnline(false);
  await openCommentSheet();
  await enterText('Your comment', 'Sleeves are packed.');

  await pressButton('Save');

  expect(screen.getByText('Sleeves are packed.')).toBeOnTheScreen();
  expect(screen.getByText('Waiting')).toBeOnTheScreen();
});

test('a comment of only whitespace is rejected', async () => {
  await launchOnTasksTab();
  await openCommentSheet();
  await enterText('Your comment', '  \n');

  await pressButton('Save');

  expect(screen.getByText('Write a comment first.')).toBeOnTheScreen();
});

test('an unsaved comment survives a restart', async () => {
  const phone = await launchOnTasksTab();
  await openCommentSheet();
  await enterText('Your comment', 'Out of putty');

  await phone.restartApp();

  await openProjectTab('Tasks');
  await openCommentSheet();
  expect(screen.getByLabelText('Your comment')).toHaveDisplayValue('Out of putty');
});

test('a PM starts on the tasks of everyone', async () => {
  await launchOnProjectTab('Tasks', { tasks: [buildTask()] }, { ...TECH, role: 'pm' });

  expect(screen.getByRole('radio', { name: 'Everyone 1' })).toBeChecked();
});
