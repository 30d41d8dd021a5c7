import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { advanceTime, enterText, openProjectTab, pressButton } from '../../../tests/interactions';
import { buildProject } from '../../../tests/records/projects';
import { buildTask } from '../../../tests/records/tasks';
import { launchWithLock } from '../../../tests/steps/lockSteps';
import { launchSignedIn } from '../../../tests/TestPhone';

const NOTICE_ANIMATION_MS = 500;

async function failSaveInSheet() {
  const phone = await launchSignedIn({ projects: [buildProject({ tasks: [buildTask()] })] });
  await openProjectTab('Tasks');
  await pressButton(/^Firestop sleeves/);
  await pressButton('Comment');
  await enterText('Your comment', 'Out of putty');
  phone.services.keyValueStorage.failsWrites = true;
  await pressButton('Save');
}

test('a notice raised while a sheet is open shows in the window of the sheet', async () => {
  await failSaveInSheet();

  expect(within(screen.getByLabelText('Add a comment')).getByText('Not saved')).toBeOnTheScreen();
});

test('a notice stays when its sheet closes', async () => {
  await failSaveInSheet();

  await pressButton('Close');

  expect(screen.getByText('Not saved')).toBeOnTheScreen();
});

test('a tap dismisses a notice', async () => {
  await failSaveInSheet();

  fireEvent.press(screen.getByText('Not saved'));
  await advanceTime(NOTICE_ANIMATION_MS);

  expect(screen.queryByText('Not saved')).toBeNull();
});

test('with the lock on, an open sheet is covered in the background', async () => {
  const { appLifecycle } = (await launchWithLock()).services;
  await pressButton('Settings');
  await pressButton('Sign out');

  act(() => appLifecycle.changeState('background'));

  expect(screen.getAllByRole('img', { name: 'Content hidden' })).toHaveLength(2);
});
