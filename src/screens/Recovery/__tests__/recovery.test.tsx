import { screen } from '@testing-library/react-native';

import { openProjectTab, pressButton, pressControl } from '../../../tests/interactions';
import { buildProject } from '../../../tests/records/projects';
import { buildTask } from '../../../tests/records/tasks';
import { TECH } from '../../../tests/records/users';
import { launchSignedIn } from '../../../tests/TestPhone';

const WAITING_CHIP = { name: 'Sync status: Offline · 1 waiting' };

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());

async function launchWithUnsentWork() {
  const unrenderableTask = buildTask({ id: 'task-2', assigneeId: TECH.id, dueDate: 'invalid' });
  const phone = await launchSignedIn({
    projects: [buildProject({ tasks: [buildTask(), unrenderableTask] })],
  });
  await phone.setOnline(false);
  await openProjectTab('Tasks');
  await pressControl('checkbox', 'Firestop sleeves');
  return phone;
}

test('unsent work is kept through a render error', async () => {
  await launchWithUnsentWork();
  await pressControl('radio', /^Everyone/);

  await pressButton('Try again');

  expect(screen.getByRole('button', WAITING_CHIP)).toBeOnTheScreen();
});

test('a failed storage read is not taken for an empty queue', async () => {
  const phone = await launchWithUnsentWork();
  jest
    .spyOn(phone.services.keyValueStorage, 'readValuesByPrefix')
    .mockRejectedValueOnce(new Error('Simulated read failure'));
  await phone.restartApp();

  await pressButton('Try again');

  expect(screen.getByRole('button', WAITING_CHIP)).toBeOnTheScreen();
});
