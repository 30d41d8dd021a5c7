import { screen } from '@testing-library/react-native';

import { enterText, openProjectTab, pressButton } from '../../../tests/interactions';
import { buildMarker } from '../../../tests/records/markers';
import { launchOnMarkerDetail } from '../../../tests/steps/markerSteps';
import { launchOnRfisTab } from '../../../tests/steps/rfiSteps';

async function fillRfiForm(subject = 'Beam in the way') {
  await pressButton('New RFI');
  await pressButton('Use this spot');
  await enterText('Subject', subject);
  await enterText('Question', 'May we mount below it?');
}

test('an RFI is sent with the sheet revision that its author saw', async () => {
  const { server } = await launchOnRfisTab();
  await fillRfiForm();

  await pressButton('Raise RFI');

  expect(server.listRequestBodies('POST /projects/project-1/rfis')).toMatchObject([
    { markerId: null, position: { sheetId: 'sheet-1', sheetRevisionId: 'revision-1' } },
  ]);
});

test.each([
  ['a placed', {}, { sheetId: 'sheet-1', sheetRevisionId: 'revision-1', x: 0.5, y: 0.5 }],
  ['an unplaced', { sheetId: null, x: null, y: null }, null],
])('an RFI takes the position of %s marker', async (_, markerFields, expectedPosition) => {
  const { server } = await launchOnMarkerDetail({ markers: [buildMarker(markerFields)] });
  await pressButton('Raise RFI');
  await enterText('Subject', 'Wrong base');
  await enterText('Question', 'Is a sounder base required?');

  await pressButton('Raise RFI');

  expect(server.listRequestBodies('POST /projects/project-1/rfis')).toMatchObject([
    { markerId: 'marker-1', position: expectedPosition },
  ]);
});

test('an RFI raised offline is listed as New RFI', async () => {
  const phone = await launchOnRfisTab();
  await phone.setOnline(false);
  await fillRfiForm();

  await pressButton('Raise RFI');

  await pressButton('Back');
  expect(screen.getByLabelText('New RFI, Beam in the way, Waiting to sync')).toBeOnTheScreen();
});

test('an RFI raised offline gets its number after reconnecting', async () => {
  const phone = await launchOnRfisTab();
  await phone.setOnline(false);
  await fillRfiForm();
  await pressButton('Raise RFI');

  await phone.setOnline(true);

  expect(screen.getByRole('heading', { name: 'RFI 15' })).toBeOnTheScreen();
});

test('a refused RFI points to the Sync screen', async () => {
  const { server } = await launchOnRfisTab();
  server.refuseRoute('POST /projects/:id/rfis', 422, 'validation_failed');
  await fillRfiForm();

  await pressButton('Raise RFI');

  expect(screen.getByRole('button', { name: 'Open Sync' })).toBeOnTheScreen();
});

test.each([
  ['Give the RFI a subject.', ' '],
  ['The limit is 200 characters. Remove 1.', 'a'.repeat(201)],
])('an invalid subject is rejected with "%s"', async (expectedError, subject) => {
  await launchOnRfisTab();
  await fillRfiForm(subject);

  await pressButton('Raise RFI');

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

test('an unsaved RFI survives a restart', async () => {
  const phone = await launchOnRfisTab();
  await fillRfiForm();

  await phone.restartApp();

  await openProjectTab('RFIs');
  await pressButton('New RFI');
  expect(screen.getByLabelText('Subject')).toHaveDisplayValue('Beam in the way');
});

test('going back from the first position picker returns to the list', async () => {
  await launchOnRfisTab();
  await pressButton('New RFI');

  await pressButton('Back');

  expect(screen.getByText('3 days open')).toBeOnTheScreen();
});

test('the RFI after a discarded draft starts at the picker', async () => {
  await launchOnRfisTab();
  await fillRfiForm();
  await pressButton('Discard draft');

  await pressButton('Discard');

  await pressButton('New RFI');
  expect(screen.getByRole('heading', { name: 'Pin the spot' })).toBeOnTheScreen();
});
