import { screen } from '@testing-library/react-native';

import { advanceTime, chooseOption, pressButton, pressControl } from '../../../tests/interactions';
import { buildMarkers } from '../../../tests/records/markers';
import { buildRfi } from '../../../tests/records/rfis';
import { buildSheet } from '../../../tests/records/sheets';
import {
  launchOnMarkersTab,
  searchMarkers,
  waitForEventBatches,
} from '../../../tests/steps/markerSteps';

const MIXED_PHASES = [null, 'box_set', 'box_set', 'done'] as const;

function launchWithMixedPhases() {
  return launchOnMarkersTab({
    markers: buildMarkers(4, (index) => ({ phase: MIXED_PHASES[index] })),
  });
}

function listLabels() {
  return screen.queryAllByText(/^D\d+$/).map(({ props }) => props.children);
}

async function selectAll() {
  await pressButton('Select');
  await pressButton('Select all');
}

test.each([
  ['Box set 2', ['D2', 'D3']],
  ['Not started 1', ['D1']],
])('the count "%s" filters the list', async (name, expectedLabels) => {
  await launchWithMixedPhases();

  await pressControl('checkbox', name);

  expect(listLabels()).toEqual(expectedLabels);
});

test.each([
  ['sheet-2', ['D2']],
  ['unplaced', ['D3']],
])('the sheet filter %s keeps only its markers', async (sheet, expectedLabels) => {
  const positions = [{}, { sheetId: 'sheet-2' }, { sheetId: null, x: null, y: null }];
  await launchOnMarkersTab({
    sheets: [buildSheet(), buildSheet({ id: 'sheet-2', sheetNumber: 'FA-103' })],
    markers: buildMarkers(3, (index) => ({ ...positions[index] })),
  });

  await chooseOption('Sheet', sheet);

  expect(listLabels()).toEqual(expectedLabels);
});

test('a search without a match offers to show all markers', async () => {
  await launchWithMixedPhases();
  await searchMarkers('boiler');

  await pressButton('Show all markers');

  expect(listLabels()).toHaveLength(4);
});

test('only an open RFI flags its marker’s row', async () => {
  await launchOnMarkersTab({
    markers: buildMarkers(2),
    rfis: [
      buildRfi({ markerId: 'marker-1' }),
      buildRfi({ id: 'rfi-2', number: 15, markerId: 'marker-2', status: 'closed' }),
    ],
  });

  expect(screen.getByLabelText(/^D1,/)).toHaveTextContent(/RFI 14/);
  expect(screen.queryByText('RFI 15')).toBeNull();
});

test('a 40-device circuit at mixed phases advances in 5 taps and one request', async () => {
  const markers = buildMarkers(60, (index) => ({
    circuit: index < 40 ? 'NAC 1' : 'NAC 10',
    phase: index % 2 ? 'box_set' : null,
  }));
  const expectedEvents = markers
    .slice(0, 40)
    .map(({ id, phase }) => ({ markerId: id, toPhase: phase ? 'wire_run' : 'box_set' }));
  const phone = await launchOnMarkersTab({ markers });

  // The first tap focuses the search field.
  await searchMarkers('nac 1');
  await pressButton('Select');
  await pressButton('Select all');
  await pressButton('Advance 40 markers');
  await pressButton('Advance 40');

  expect(await waitForEventBatches(phone)).toMatchObject([expectedEvents]);
});

test('the confirmation for mixed phases says what happens to how many', async () => {
  await launchWithMixedPhases();
  await selectAll();

  await pressButton('Advance 3 markers');

  expect(screen.getByLabelText('Advance each one step?')).toHaveTextContent(
    /1 to Box set.*2 to Wire run.*1 already done/,
  );
});

test('a marker that is unchecked again is not advanced', async () => {
  const phone = await launchOnMarkersTab({ markers: buildMarkers(2) });
  await selectAll();
  await pressControl('checkbox', /^D1,/);

  await pressButton('Advance 1 to Box set');

  expect(await waitForEventBatches(phone)).toMatchObject([[{ markerId: 'marker-2' }]]);
});

test('going back ends the selection and keeps the list', async () => {
  await launchWithMixedPhases();
  await selectAll();

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Select' })).toBeOnTheScreen();
});

describe('advancing 501 markers', () => {
  async function launchWithSelection() {
    const phone = await launchOnMarkersTab({ markers: buildMarkers(501) });
    await selectAll();
    return phone;
  }

  test('sends operations of at most 500 events', async () => {
    const phone = await launchWithSelection();

    await pressButton('Advance 501 to Box set');

    expect((await waitForEventBatches(phone)).map((events) => events.length)).toEqual([500, 1]);
  });

  test('is undone as a whole', async () => {
    const phone = await launchWithSelection();
    await pressButton('Advance 501 to Box set');
    await advanceTime(1_000);

    await pressButton('Undo');

    expect(await waitForEventBatches(phone)).toEqual([]);
  });

  test('advances none and keeps the selection if the second write fails', async () => {
    const phone = await launchWithSelection();
    const storage = phone.services.keyValueStorage;
    const writeValue = storage.writeValue.bind(storage);
    jest
      .spyOn(storage, 'writeValue')
      .mockImplementationOnce(writeValue)
      .mockRejectedValueOnce(new Error('Disk full'));

    await pressButton('Advance 501 to Box set');

    expect(screen.getByText('Not saved')).toBeOnTheScreen();
    expect(screen.getByText('501 markers selected')).toBeOnTheScreen();
    expect(await waitForEventBatches(phone)).toEqual([]);
  });
});
