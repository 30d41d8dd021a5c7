import { buildMarkers } from '../../../tests/records/markers';
import { calculateProgressPercent, countPhases } from '../progress';

test.each([
  [199, 200, 99],
  [29, 100, 29],
  [0, 0, 0],
])('%i done of %i is %i percent', (doneCount, markerCount, expectedPercent) => {
  const markers = buildMarkers(markerCount, (index) => ({
    phase: index < doneCount ? 'done' : 'trimmed',
  }));

  expect(calculateProgressPercent(countPhases(markers))).toBe(expectedPercent);
});
