import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../../../tests/interactions';
import { buildTask } from '../../../tests/records/tasks';
import { TECH } from '../../../tests/records/users';
import { launchWithUnsentWork } from '../../../tests/steps/taskSteps';

const WAITING_CHIP = { name: 'Sync status: Offline · 1 waiting' };

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());

test('unsent work is kept through a render error', async () => {
  const unrenderableTask = buildTask({ id: 'task-2', assigneeId: TECH.id, dueDate: 'invalid' });
  await launchWithUnsentWork([unrenderableTask]);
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
