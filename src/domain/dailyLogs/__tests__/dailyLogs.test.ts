import { buildDailyLog } from '../../../tests/records/dailyLogs';
import { buildMarkerEvent } from '../../../tests/records/markers';
import { addMarkerLine, buildNewLog, countPhaseAdvances } from '../dailyLogs';

test.each([
  ['a superseded event', [buildMarkerEvent({ isSuperseded: true })]],
  ['a note', [buildMarkerEvent({ fromPhase: 'box_set' })]],
  [
    'an event of the next local day',
    [buildMarkerEvent({ at: new Date(2027, 0, 9).toISOString() })],
  ],
  [
    'an advance that was stepped back',
    [buildMarkerEvent({ sequence: 2, fromPhase: 'box_set', toPhase: null }), buildMarkerEvent()],
  ],
])('%s is not counted as an advance', (_description, events) => {
  expect(countPhaseAdvances(events, '2027-01-08')).toEqual([]);
});

test('a second marker line replaces the first and keeps the text around it', () => {
  const notes = 'Lift was late.\nMarker updates: 1 box set, 2 wire run. All on Level 2.';

  const nextNotes = addMarkerLine(notes, [{ phase: 'box_set', markerCount: 5 }]);

  expect(nextNotes).toBe('Lift was late.\nMarker updates: 5 box set. All on Level 2.');
});

test('a new log takes the crew count of the author’s own newest log', () => {
  const logs = [
    buildDailyLog({ authorId: 'author', date: '2027-01-04', crewCount: 2 }),
    buildDailyLog({ authorId: 'author', date: '2027-01-06', crewCount: 3 }),
    buildDailyLog({ date: '2027-01-07', crewCount: 9 }),
  ];

  expect(buildNewLog(logs, 'author', '2027-01-08').crewCount).toBe(3);
});
