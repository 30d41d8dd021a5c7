import { buildMarker, buildMarkers } from '../../../tests/records/markers';
import { MarkerIndex } from '../MarkerIndex';

const MARKERS = [
  buildMarker({ label: 'L2D170', location: 'Lab 204' }),
  buildMarker({ label: 'L2D017', location: 'Mech. 206', deviceType: 'Heat detector' }),
  buildMarker({ label: 'N10-01', circuit: 'NAC 10', deviceType: 'Strobe' }),
  buildMarker({ label: 'N7-03', circuit: 'NAC 1', deviceType: 'Horn/strobe', location: 'Café' }),
];

test.each([
  ['', ['L2D017', 'L2D170', 'N7-03', 'N10-01']],
  ['d17', ['L2D017']],
  ['L2-D017', ['L2D017']],
  ['l2d0', ['L2D017']],
  ['n7-3', ['N7-03']],
  ['n703', ['N7-03']],
  ['nac 1', ['N7-03']],
  [' NAC10 ', ['N10-01']],
  ['mech 206', ['L2D017']],
  ['206', ['L2D017']],
  ['heat 206', ['L2D017']],
  ['smoke slc 2', ['L2D170']],
  ['strobe', ['N7-03', 'N10-01']],
  ['café', ['N7-03']],
  ['slc 3', []],
  ['[a-z]*', []],
])('the query "%s" finds %j in natural order', (query, expectedLabels) => {
  const matches = new MarkerIndex().searchMarkers(MARKERS, query);

  expect(matches.map(({ label }) => label)).toEqual(expectedLabels);
});

test('a phase change is returned without sorting again', () => {
  const index = new MarkerIndex();
  index.searchMarkers(buildMarkers(3), '');
  const sortSpy = jest.spyOn(Array.prototype, 'sort');

  const matches = index.searchMarkers(
    buildMarkers(3, () => ({ phase: 'done' })),
    'd2',
  );

  const sortCount = sortSpy.mock.calls.length;
  sortSpy.mockRestore();
  expect(sortCount).toBe(0);
  expect(matches).toMatchObject([{ label: 'D2', phase: 'done' }]);
});

test('a renamed marker is found by its new label', () => {
  const index = new MarkerIndex();
  index.searchMarkers([buildMarker()], '');

  expect(index.searchMarkers([buildMarker({ label: 'M9' })], 'm9')).toHaveLength(1);
});
