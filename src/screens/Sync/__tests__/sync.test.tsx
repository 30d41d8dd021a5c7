import { screen } from '@testing-library/react-native';

import { advanceTime, enterText, pressButton } from '../../../tests/interactions';
import { buildTask } from '../../../tests/records/tasks';
import { launchOnProjectTab } from '../../../tests/TestPhone';

async function launchWithFailedComment(status = 410, code = 'record_deleted') {
  const { server } = await launchOnProjectTab('Tasks', { tasks: [buildTask()] });
  const restoreRoute = server.refuseRoute('POST /tasks/:id/comments', status, code);
  await pressButton(/^Firestop sleeves/);
  await pressButton('Comment');
  await enterText('Your comment', 'We need 40 more.');
  await pressButton('Save');
  return { server, restoreRoute };
}

test('a failing operation shows in the header after its third retry', async () => {
  await launchWithFailedComment(503, 'service_unavailable');

  await advanceTime(5_000 + 30_000 + 300_000);

  expect(screen.getByRole('button', { name: 'Sync status: 1 not sent' })).toBeOnTheScreen();
});

test('a refused operation shows its reason', async () => {
  await launchWithFailedComment();

  await pressButton(/^Sync status/);

  expect(screen.getByText('Someone removed this from the project.')).toBeOnTheScreen();
});

test('View shows the text of a refused operation', async () => {
  await launchWithFailedComment();
  await pressButton(/^Sync status/);

  await pressButton('View');

  expect(screen.getByText('We need 40 more.')).toBeOnTheScreen();
});

test('Try again sends a refused operation', async () => {
  const { server, restoreRoute } = await launchWithFailedComment();
  await pressButton(/^Sync status/);
  restoreRoute();

  await pressButton('Try again');

  expect(server.project.taskComments).toHaveLength(1);
});

test.each([
  ['Yes, discard', 'Nothing waiting'],
  ['Keep it', 'Needs attention'],
])('answering Discard with "%s" leaves "%s"', async (answer, expectedText) => {
  await launchWithFailedComment();
  await pressButton(/^Sync status/);
  await pressButton('View');
  await pressButton('Discard');

  await pressButton(answer);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
