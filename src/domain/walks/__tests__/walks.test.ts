import { buildMarker } from '../../../tests/records/markers';
import { LEAD } from '../../../tests/records/users';
import {
  buildReport,
  buildUnfinishedWalk,
  buildWalk,
  buildWalkMedia,
} from '../../../tests/records/walks';
import { getStorageLevel, suggestLocationTags } from '../walkCapture';
import { buildWalkListRows } from '../walkList';
import { formatReportText } from '../walks';

const buildTimestamp = (januaryDay: number) => new Date(2027, 0, januaryDay, 9).toISOString();

const TAGGED_PROJECT = {
  markers: ['Lobby', 'Stair 2', 'Lab 204', 'Lobby'].map((location) => buildMarker({ location })),
  walkMedia: [
    buildWalkMedia({ locationTag: 'Stair 2', takenAt: buildTimestamp(6) }),
    buildWalkMedia({ locationTag: 'Roof', takenAt: buildTimestamp(7) }),
    buildWalkMedia(),
  ],
};

test('the list has unfinished walks first, then the newest, with a title for each period', () => {
  const walks = [
    ...[1, 8, 4, 5, 7].map((day) => buildWalk({ id: `${day}`, startedAt: buildTimestamp(day) })),
    buildUnfinishedWalk({ id: '2', startedAt: buildTimestamp(2) }),
  ];

  const rows = buildWalkListRows({ walks, walkMedia: [] }, LEAD.id);

  expect(rows.map(({ id, groupTitle }) => [id, groupTitle])).toEqual([
    ['2', 'Not finished'],
    ['8', 'Today'],
    ['7', 'Yesterday'],
    ['5', 'Earlier this week'],
    ['4', undefined],
    ['1', 'January 2027'],
  ]);
});

test('suggestions list the newest tags, then each other marker location once', () => {
  expect(suggestLocationTags(TAGGED_PROJECT, '')).toEqual({
    recentTags: ['Roof', 'Stair 2'],
    planTags: ['Lab 204', 'Lobby'],
  });
});

test('suggestions match the typed words in any case', () => {
  expect(suggestLocationTags(TAGGED_PROJECT, '204 lab')).toEqual({
    recentTags: [],
    planTags: ['Lab 204'],
  });
});

test.each([
  [500e6, 'sufficient'],
  [100e6, 'low'],
  [100e6 - 1, 'full'],
])('%d free bytes is %s storage', (freeByteCount, expectedLevel) => {
  expect(getStorageLevel(freeByteCount)).toBe(expectedLevel);
});

test('the text of a report includes every field that a user can edit', () => {
  const report = { ...buildReport(['photo-1']), attentionItems: ['Duct blocks L2D005.'] };
  report.sections[0].photos[0].caption = 'Box at L2D046';

  expect(formatReportText(report).split('\n\n')).toEqual([
    'Level 2 rough-in',
    'Boxes are set in the north corridor.',
    'Duct blocks L2D005.',
    'North corridor',
    'Wire is pulled to the last box.',
    'Box at L2D046',
  ]);
});
