import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../interactions';
import { startWalk, takePhotos, waitForReport } from '../steps/walkSteps';
import { launchSignedIn } from '../TestPhone';

async function finishOfflineWalk() {
  const phone = await launchSignedIn();
  await phone.setOnline(false);
  await startWalk();
  // A narration segment would be a fourth item.
  await pressControl('switch', 'Narration');
  await takePhotos(3);
  await pressButton('Finish');
  return phone;
}

test('acceptance 5: a walk of 3 photos finished offline is uploading with 3 pending items', async () => {
  await finishOfflineWalk();

  expect(screen.getByText('Uploading')).toBeOnTheScreen();
  expect(screen.getByText('3 pending items')).toBeOnTheScreen();
});

test('acceptance 5: when the connection returns, the walk moves to drafting and then ready', async () => {
  const phone = await finishOfflineWalk();

  await phone.setOnline(true);

  expect(screen.getByText('Drafting')).toBeOnTheScreen();
  await waitForReport();
  expect(screen.getByText('Ready')).toBeOnTheScreen();
});

test('acceptance 6: with the microphone denied, the report generates from the photos alone', async () => {
  const { server, services } = await launchSignedIn();
  services.permissions.deniedNames.add('microphone');
  await startWalk();
  await takePhotos(2);

  await pressButton('Finish');

  await waitForReport();
  expect(screen.getByText('Ready')).toBeOnTheScreen();
  expect(server.project.walkMedia.map(({ kind }) => kind)).toEqual(['photo', 'photo']);
});
