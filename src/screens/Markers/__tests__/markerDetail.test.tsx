import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  enterText,
  openProjectTab,
  pressButton,
  waitForPull,
} from '../../../tests/interactions';
import { buildMarker, buildMarkerEvent } from '../../../tests/records/markers';
import { buildRfi } from '../../../tests/records/rfis';
import { PM, TECH } from '../../../tests/records/users';
import {
  launchOnMarkerDetail,
  launchOnMarkersTab,
  listPlanImageUris,
  UNDO_DELAY_MS,
  waitForEventBatches,
} from '../../../tests/steps/markerSteps';

async function writeNote(text: string) {
  await pressButton('Note');
  await enterText('Your note', text);
}

test('an advance plays a haptic', async () => {
  const { services } = await launchOnMarkerDetail();

  await pressButton('Advance phase');

  expect(services.haptics.playSuccess).toHaveBeenCalledTimes(1);
});

test('a double tap advances once', async () => {
  const phone = await launchOnMarkerDetail();

  await pressButton('Advance phase');
  await pressButton('Advance phase');

  expect(await waitForEventBatches(phone)).toMatchObject([
    [{ fromPhase: null, toPhase: 'box_set' }],
  ]);
});

test('a later tap advances again', async () => {
  await launchOnMarkerDetail();
  await pressButton('Advance phase');
  await advanceTime(1_000);

  await pressButton('Advance phase');

  expect(screen.getByLabelText('Phase: Wire run')).toBeOnTheScreen();
});

test('Undo restores the phase and sends nothing', async () => {
  const phone = await launchOnMarkerDetail();
  await pressButton('Advance phase');
  await advanceTime(4_000);

  await pressButton('Undo');

  expect(screen.getByLabelText('Phase: Not started')).toBeOnTheScreen();
  expect(await waitForEventBatches(phone)).toEqual([]);
});

test('Undo is no longer offered after 5 s', async () => {
  await launchOnMarkerDetail();
  await pressButton('Advance phase');

  await advanceTime(UNDO_DELAY_MS);

  expect(screen.queryByText('Undo')).toBeNull();
});

test('Undo returns the note of the advance to its form', async () => {
  await launchOnMarkerDetail();
  await writeNote('Box is 2 in. low');
  await pressButton('Save and advance');
  await advanceTime(1_000);

  await pressButton('Undo');

  await pressButton('Note');
  expect(screen.getByLabelText('Your note')).toHaveDisplayValue('Box is 2 in. low');
});

test('an advance carries its note and uploads its photo', async () => {
  const phone = await launchOnMarkerDetail();
  await writeNote(' Box is 2 in. low ');
  await pressButton('Take a photo');

  await pressButton('Save and advance');

  const photoKeys = phone.server.project.mediaFiles.map(({ id }) => id);
  expect(photoKeys).toHaveLength(1);
  expect(await waitForEventBatches(phone)).toMatchObject([
    [{ toPhase: 'box_set', note: 'Box is 2 in. low', photoKeys }],
  ]);
});

test('a note leaves the phase unchanged, also after a double tap on its button', async () => {
  const phone = await launchOnMarkerDetail();
  await writeNote('Ceiling is closed');

  await pressButton('Save note');
  await pressButton('Advance phase');

  expect(await waitForEventBatches(phone)).toMatchObject([[{ fromPhase: null, toPhase: null }]]);
});

test('a note without text or photo is rejected', async () => {
  await launchOnMarkerDetail();
  await writeNote('  ');

  await pressButton('Save note');

  expect(screen.getByText('Write a note or add a photo first.')).toBeOnTheScreen();
});

test('a step that a teammate reports during typing is not followed by the next step', async () => {
  const phone = await launchOnMarkerDetail();
  await writeNote('Box is set');
  phone.server.project.markers = [buildMarker({ phase: 'box_set' })];
  await waitForPull();

  await pressButton('Save and advance');

  expect(screen.getByLabelText('Phase: Box set')).toBeOnTheScreen();
  expect(screen.getByLabelText('Timeline')).toHaveTextContent(/Superseded.*Box is set/);
});

test('a done marker is locked, with the reason', async () => {
  await launchOnMarkerDetail({ markers: [buildMarker({ phase: 'done' })] });

  expect(screen.getByRole('button', { name: 'Advance phase' })).toBeDisabled();
  expect(screen.getByText(/Done and locked/)).toBeOnTheScreen();
});

describe('a lead stepping back from done', () => {
  async function stepBack(reason: string) {
    const phone = await launchOnMarkerDetail({ markers: [buildMarker({ phase: 'done' })] });
    await pressButton('Step back to Trimmed');
    await enterText('Reason', reason);
    await pressButton('Save and step back');
    return phone;
  }

  test('must give a reason', async () => {
    const phone = await stepBack(' ');

    expect(screen.getByText(/Give a reason/)).toBeOnTheScreen();
    expect(await waitForEventBatches(phone)).toEqual([]);
  });

  test('sends one step with the reason', async () => {
    const phone = await stepBack('Failed the test');

    expect(await waitForEventBatches(phone)).toMatchObject([
      [{ fromPhase: 'done', toPhase: 'trimmed', note: 'Failed the test' }],
    ]);
  });
});

test('the timeline has waiting events first, then the server’s order reversed', async () => {
  await launchOnMarkerDetail({
    markers: [buildMarker({ phase: 'box_set' })],
    markerEvents: [
      buildMarkerEvent({
        id: 'event-2',
        sequence: 2,
        isSuperseded: true,
        at: '2020-01-01T12:00:00Z',
      }),
      buildMarkerEvent({ note: 'First report' }),
    ],
  });

  await pressButton('Advance phase');

  expect(screen.getByLabelText('Timeline')).toHaveTextContent(
    /Wire run.*Waiting.*Superseded.*First report/,
  );
});

test('the flag of an open RFI opens it', async () => {
  await launchOnMarkerDetail({ rfis: [buildRfi({ markerId: 'marker-1' })] });

  await pressButton('Duct blocks heat detector');

  expect(screen.getByText('May we move the detector 4 ft west?')).toBeOnTheScreen();
});

test('a lead places an unplaced marker on a plan', async () => {
  const { server } = await launchOnMarkerDetail({
    markers: [buildMarker({ sheetId: null, x: null, y: null })],
  });
  await pressButton('Place on a plan');

  await pressButton('Put pin here');

  expect(server.project.markers).toMatchObject([{ sheetId: 'sheet-1', x: 0.5, y: 0.5 }]);
  expect(screen.getByRole('button', { name: 'Open plan FA-102' })).toBeOnTheScreen();
});

test('a PM can move a pin', async () => {
  await launchOnMarkerDetail({}, PM);

  expect(screen.getByRole('button', { name: 'Move pin' })).toBeOnTheScreen();
});

test('a tech cannot move a pin', async () => {
  await launchOnMarkerDetail({}, TECH);

  expect(screen.queryByRole('button', { name: 'Move pin' })).toBeNull();
});

test('a PM cannot step a marker back', async () => {
  await launchOnMarkerDetail({ markers: [buildMarker({ phase: 'done' })] }, PM);

  expect(screen.queryByRole('button', { name: /^Step back/ })).toBeNull();
});

test('Raise RFI comes before the timeline', async () => {
  await launchOnMarkerDetail();

  expect(screen.root).toHaveTextContent(/Raise RFI.*Timeline/);
});

test('going back from the position picker returns to the marker', async () => {
  await launchOnMarkerDetail();
  await pressButton('Move pin');

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Advance phase' })).toBeOnTheScreen();
});

test('a cold start without signal opens a timeline and tiles that were never viewed', async () => {
  const phone = await launchOnMarkersTab({
    markerEvents: [buildMarkerEvent({ note: 'Loop left' })],
  });
  await phone.setOnline(false);

  await phone.restartApp();

  expect(screen.getByText('On this phone')).toBeOnTheScreen();
  await openProjectTab('Markers');
  await pressButton(/^L2D004,/);
  expect(screen.getByText('Loop left')).toBeOnTheScreen();
  await pressButton('Open plan FA-102');
  expect(listPlanImageUris()).toContainEqual(expect.stringMatching(/^file:.*tiles_4_2$/));
});

test('the undo bar names the marker that advanced', async () => {
  await launchOnMarkerDetail();

  await pressButton('Advance phase');

  expect(screen.getByText('Advanced L2D004 to Box set')).toBeOnTheScreen();
});
