import { screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  advanceTime,
  chooseOption,
  enterText,
  pressButton,
  pressControl,
  waitForPull,
} from '../../../tests/interactions';
import { buildMarkers } from '../../../tests/records/markers';
import { buildRfi } from '../../../tests/records/rfis';
import { buildSheet } from '../../../tests/records/sheets';
import { PM, TECH } from '../../../tests/records/users';
import {
  launchOnMarkersTab,
  launchOnPlan,
  pressAndAnimate,
  searchMarkers,
  showWholeSheet,
  waitForEventBatches,
} from '../../../tests/steps/markerSteps';

async function saveDevice(label: string) {
  await pressButton('Add device here');
  await enterText('Label', label);
  await pressButton('Save device');
}

test('a landscape sheet opens filling the frame, with its sides out of view', async () => {
  await launchOnPlan({ markers: buildMarkers(2, (index) => ({ x: 0.5 + index * 0.4 })) });

  expect(screen.getByLabelText('D1, Not started')).toBeOnTheScreen();
  expect(screen.queryByLabelText('D2, Not started')).toBeNull();
});

test('the plan opens at the only match of a search', async () => {
  await launchOnMarkersTab({ markers: buildMarkers(2, (index) => ({ x: 0.5 + index * 0.4 })) });
  await searchMarkers('d2');

  await pressButton('Plan');

  expect(screen.getByLabelText('D2, Not started')).toBeOnTheScreen();
  expect(screen.queryByLabelText('D1, Not started')).toBeNull();
});

test('a pin opens its marker', async () => {
  await launchOnPlan();

  await pressButton('L2D004, Not started');

  expect(screen.getByRole('button', { name: 'Advance phase' })).toBeOnTheScreen();
});

test('a cluster splits into its pins when it is tapped', async () => {
  await launchOnPlan({ markers: buildMarkers(2, (index) => ({ x: 0.5 + index * 0.03 })) });
  await showWholeSheet();

  await pressAndAnimate('Group of 2 markers, 0 done');

  expect(screen.getAllByRole('button', { name: /^D\d, Not started$/ })).toHaveLength(2);
});

test('markers at the same point are listed once the zoom is at its maximum', async () => {
  await launchOnPlan({ markers: buildMarkers(2) });

  await pressAndAnimate(/^Group of 2/, 4);

  expect(screen.getByLabelText('2 markers here')).toHaveTextContent(/D1.*D2/);
});

test('pins selected on the plan advance together', async () => {
  const phone = await launchOnPlan({
    markers: buildMarkers(3, (index) => ({ x: 0.2 + index * 0.3 })),
  });
  await showWholeSheet();
  await pressButton('Select');
  await pressControl('checkbox', /^D1,/);
  await pressControl('checkbox', /^D3,/);

  await pressButton('Advance 2 to Box set');

  expect(await waitForEventBatches(phone)).toMatchObject([
    [{ markerId: 'marker-1' }, { markerId: 'marker-3' }],
  ]);
});

test('Select all in view leaves out a marker just outside the frame', async () => {
  await launchOnPlan({ markers: buildMarkers(2, (index) => ({ x: 0.74 + index * 0.02 })) });
  await showWholeSheet();
  await pressAndAnimate('Zoom in');
  await pressButton('Select');

  await pressButton('Select all in view');

  expect(screen.getByText('1 marker selected')).toBeOnTheScreen();
});

test('another sheet does not show the pins of the first', async () => {
  await launchOnPlan({
    sheets: [buildSheet(), buildSheet({ id: 'sheet-2', sheetNumber: 'FA-103' })],
  });

  await chooseOption('Sheet', 'sheet-2');

  expect(screen.getByLabelText('Plan FA-103')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^L2D004/)).toBeNull();
});

test('only an open RFI has a pin, which opens it', async () => {
  await launchOnPlan({
    rfis: [buildRfi(), buildRfi({ id: 'rfi-2', number: 15, status: 'answered' })],
  });

  await pressButton(/^RFI \d+,/);

  expect(screen.getByRole('heading', { name: 'RFI 14' })).toBeOnTheScreen();
});

test('a tech can raise an RFI at a spot', async () => {
  await launchOnPlan({}, TECH);
  await pressButton('Raise RFI');

  await pressButton('Raise RFI here');

  expect(screen.getByRole('heading', { name: 'New RFI' })).toBeOnTheScreen();
});

test('a tech cannot add a device', async () => {
  await launchOnPlan({}, TECH);

  expect(screen.queryByText('Add device')).toBeNull();
});

test('a PM can add a device', async () => {
  await launchOnPlan({}, PM);

  expect(screen.getByRole('button', { name: 'Add device' })).toBeOnTheScreen();
});

test('a lead adds a device where a pinch has moved the center of the plan', async () => {
  const { server } = await launchOnPlan();
  await showWholeSheet();
  await pressButton('Add device');
  // Doubles the scale around the left edge of Jest's 750 x 1334 window.
  const focalPoint = { focalX: 0, focalY: 667 };
  fireGestureHandler(
    getByGestureTestId('pinch'),
    [1, 1, 2].map((scale) => ({ ...focalPoint, scale })),
  );
  await advanceTime();

  await saveDevice(' L2D099 ');

  expect(server.project.markers[1]).toMatchObject({
    label: 'L2D099',
    sheetId: 'sheet-1',
    x: expect.closeTo(0.25),
    y: 0.5,
  });
});

test('a label that the project already has is rejected in any letter case', async () => {
  const { server } = await launchOnPlan();
  await pressButton('Add device');

  await saveDevice('l2d004');

  expect(screen.getByText('This job already has a device with that label.')).toBeOnTheScreen();
  expect(server.project.markers).toHaveLength(1);
});

test('a refused new device does not block the advance of other markers', async () => {
  const phone = await launchOnPlan();
  phone.server.refuseRoute('POST /projects/:id/markers', 409, 'label_conflict');
  await phone.setOnline(false);
  await pressButton('Add device');
  await saveDevice('L2D099');
  await pressButton('Select');
  await pressButton('Select all in view');
  await pressButton('Advance 2 to Box set');

  await phone.setOnline(true);

  expect(await waitForEventBatches(phone)).toMatchObject([[{ markerId: 'marker-1' }]]);
});

test('a sheet that could not be downloaded says so', async () => {
  const { server } = await launchOnPlan();
  server.refuseRoute('GET /sheet-revisions/:id/overview', 503, 'service_unavailable');
  server.project.sheets = [buildSheet({ revisionId: 'revision-2' })];

  await waitForPull();

  expect(screen.getByText('Plan not on this phone yet')).toBeOnTheScreen();
});
