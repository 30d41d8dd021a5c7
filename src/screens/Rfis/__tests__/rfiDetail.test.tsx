import { screen } from '@testing-library/react-native';

import { buildMediaDirectory } from '../../../storage/storagePaths';
import { enterText, openProjectTab, pressButton, pressControl } from '../../../tests/interactions';
import { buildRfiResponse } from '../../../tests/records/rfis';
import { LEAD, TECH } from '../../../tests/records/users';
import { launchOnRfiDetail } from '../../../tests/steps/rfiSteps';

const buildTechResponse = () =>
  buildRfiResponse({ id: 'response-2', userId: TECH.id, userName: TECH.name });

test('a response of only a photo is sent with its file', async () => {
  const { server } = await launchOnRfiDetail();
  await pressButton('Respond');
  await pressButton('Choose from library');

  await pressButton('Save');

  const [photo] = server.project.mediaFiles;
  expect(server.project.rfiResponses).toMatchObject([{ text: '', photoKeys: [photo.id] }]);
});

test('a response cannot be saved while a photo is importing', async () => {
  const { services } = await launchOnRfiDetail();
  services.photoResizer.resizePhoto = () => new Promise(() => undefined);
  await pressButton('Respond');
  await enterText('Your response', 'See the photo.');

  await pressButton('Choose from library');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('removing a new photo from a response deletes its file', async () => {
  const { services } = await launchOnRfiDetail();
  await pressButton('Respond');
  await pressButton('Take a photo');

  await pressButton('Remove photo 1');

  expect(services.fileStore.listPaths(buildMediaDirectory(LEAD.id))).toEqual([]);
});

test('a response of only whitespace is rejected', async () => {
  await launchOnRfiDetail();
  await pressButton('Respond');
  await enterText('Your response', ' \n');

  await pressButton('Save');

  expect(screen.getByText('Write a response or add a photo.')).toBeOnTheScreen();
});

test('an unsaved response keeps its text and photo after a restart', async () => {
  const phone = await launchOnRfiDetail();
  await pressButton('Respond');
  await enterText('Your response', 'Duct is 24 in.');
  await pressButton('Take a photo');

  await phone.restartApp();

  await openProjectTab('RFIs');
  await pressButton(/^RFI 14/);
  await pressButton('Respond');
  expect(screen.getByLabelText('Your response')).toHaveDisplayValue('Duct is 24 in.');
  expect(screen.getByRole('button', { name: 'Remove photo 1' })).toBeOnTheScreen();
});

test('a response queued before the RFI closed is kept', async () => {
  const phone = await launchOnRfiDetail();
  await phone.setOnline(false);
  await pressButton('Respond');
  await enterText('Your response', 'Moved it.');
  await pressButton('Save');
  phone.server.project.rfis[0].status = 'closed';

  await phone.setOnline(true);

  expect(phone.server.project.rfiResponses).toMatchObject([{ text: 'Moved it.' }]);
});

test('an RFI marked answered offline moves to Answered', async () => {
  const phone = await launchOnRfiDetail();
  await phone.setOnline(false);
  await pressButton('Change status, now Open');

  await pressControl('checkbox', /^Answered/);

  await pressButton('Back');
  expect(screen.getByText('No open RFIs')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Answered 1' })).toBeOnTheScreen();
});

test('a tech sees the status without a control', async () => {
  await launchOnRfiDetail({}, TECH);

  expect(screen.getByText('Open')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Change status/ })).toBeNull();
});

test('a tech can delete only their own response', async () => {
  await launchOnRfiDetail({ rfiResponses: [buildRfiResponse(), buildTechResponse()] }, TECH);

  expect(screen.getByRole('button', { name: /^Delete response/ })).toHaveAccessibleName(/Sam Kerr/);
});

test('a lead deletes the response of another user', async () => {
  const { server } = await launchOnRfiDetail({ rfiResponses: [buildTechResponse()] });
  await pressButton('Delete response from Sam Kerr');

  await pressButton('Delete');

  expect(server.project.rfiResponses).toEqual([]);
});
