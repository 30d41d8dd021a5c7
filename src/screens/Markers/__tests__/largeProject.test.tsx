import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton } from '../../../tests/interactions';
import { buildMarkers } from '../../../tests/records/markers';
import { buildSheet } from '../../../tests/records/sheets';
import {
  launchOnMarkersTab,
  listPlanImageUris,
  searchMarkers,
  UNDO_DELAY_MS,
} from '../../../tests/steps/markerSteps';

const ROW_LABEL = /^D\d+, .*Smoke detector/;
const PIN_LABEL = /^(D\d+, Not started|Group of .*)$/;

/** 5,000 markers, of which 2,000 fill the first sheet in 50 columns and 40 rows. */
function launchLargeProject() {
  return launchOnMarkersTab({
    sheets: [buildSheet(), buildSheet({ id: 'sheet-2', sheetNumber: 'FA-103' })],
    markers: buildMarkers(5_000, (index) => ({
      sheetId: index < 2_000 ? 'sheet-1' : 'sheet-2',
      x: (index % 50) / 50,
      y: (Math.floor(index / 50) % 40) / 40,
    })),
  });
}

// A render gives an element a new props object.
function listRowProps() {
  return screen
    .getAllByLabelText(ROW_LABEL, { includeHiddenElements: true })
    .map(({ props }) => props);
}

test('the list mounts only the rows in view', async () => {
  await launchLargeProject();

  expect(listRowProps().length).toBeLessThan(30);
});

test('advancing one marker renders only its row again, through to the pull', async () => {
  await launchLargeProject();
  await pressButton(/^D3,/);
  const previousProps = listRowProps();

  await pressButton('Advance phase');
  await advanceTime(UNDO_DELAY_MS);

  const renderedRows = listRowProps().filter((props) => !previousProps.includes(props));
  expect(renderedRows.map((props) => props.accessibilityLabel)).toEqual([
    expect.stringMatching(/^D3, Box set/),
  ]);
  expect(screen.getByLabelText('Box set 1', { includeHiddenElements: true })).toBeTruthy();
});

test('a plan opens with clusters and no tiles', async () => {
  await launchLargeProject();

  await pressButton('Plan');

  expect(screen.getAllByLabelText(PIN_LABEL).length).toBeLessThan(350);
  expect(listPlanImageUris()).toEqual([expect.stringMatching(/overview$/)]);
});

test('a zoomed plan mounts only the nearby pins and tiles', async () => {
  await launchLargeProject();
  await searchMarkers('d1026');
  await pressButton(/^D1026,/);

  await pressButton('Open plan FA-102');

  expect(screen.getAllByLabelText(PIN_LABEL).length).toBeLessThan(250);
  expect(listPlanImageUris().filter((uri) => uri.includes('tiles'))).toHaveLength(8);
});
