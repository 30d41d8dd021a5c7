import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { advanceTime, enterText, pressButton } from '../../tests/interactions';
import {
  launchOnMarkerDetail,
  launchOnMarkersTab,
  launchOnPlan,
} from '../../tests/steps/markerSteps';
import { startWalk, takePhotos } from '../../tests/steps/walkSteps';
import { launchOnProjectTab, launchSignedIn } from '../../tests/TestPhone';

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

async function pressHardwareBack() {
  const [, handleBackPress] = addBackListener.mock.lastCall!;
  act(() => void handleBackPress({ type: 'hardwareBackPress', timeStamp: Date.now() }));
  await advanceTime();
}

test('back leaves a project from any of its tabs', async () => {
  await launchOnProjectTab('Tasks');

  await pressHardwareBack();

  expect(screen.getByRole('heading', { name: 'Projects' })).toBeOnTheScreen();
});

test.each([
  ['list', launchOnMarkersTab],
  ['plan', launchOnPlan],
])('back ends a selection and keeps the %s open', async (_name, launchApp) => {
  await launchApp();
  await pressButton('Select');

  await pressHardwareBack();

  expect(screen.getByRole('button', { name: 'Select' })).toBeOnTheScreen();
});

test('back returns from the position picker to the plan', async () => {
  await launchOnPlan();
  await pressButton('Add device');

  await pressHardwareBack();

  expect(screen.getByRole('button', { name: 'Add device' })).toBeOnTheScreen();
});

test('back asks before it leaves a walk', async () => {
  await launchSignedIn();
  await startWalk();
  await takePhotos(1);

  await pressHardwareBack();

  expect(screen.getByRole('heading', { name: 'Leave this walk?' })).toBeOnTheScreen();
});

test('back from a form keeps its text', async () => {
  await launchOnProjectTab('Logs');
  await pressButton('New log');
  await enterText('Notes', 'Lift was late.');

  await pressHardwareBack();

  await pressButton('New log');
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Lift was late.');
});

test('back closes a sheet and keeps the screen', async () => {
  await launchOnMarkerDetail();
  await pressButton('Note');

  // A Modal receives the press as this event, and BackHandler does not.
  fireEvent(screen.getByLabelText('Add a note'), 'requestClose');

  expect(screen.queryByLabelText('Your note')).toBeNull();
  expect(screen.getByRole('button', { name: 'Advance phase' })).toBeOnTheScreen();
});
