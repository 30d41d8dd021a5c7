import { buildMarker } from '../../../tests/records/markers';
import { buildProject } from '../../../tests/records/projects';
import { buildRfi, buildRfiEmail, buildRfiResponse } from '../../../tests/records/rfis';
import { buildSheet } from '../../../tests/records/sheets';
import { PENDING_SEQUENCE } from '../../projectData';
import { getAddressError } from '../recipients';
import { buildRfiPosition } from '../rfiInputs';
import { formatRfiAge } from '../rfiLabels';
import { listNewestRfis } from '../rfiList';
import { listThreadEntries } from '../rfiThread';

test('RFIs are listed newest first, starting with the unnumbered ones', () => {
  const rfis = [14, 9, PENDING_SEQUENCE, PENDING_SEQUENCE].map((number, index) =>
    buildRfi({ id: `rfi-${index}`, number }),
  );

  const rfiIds = listNewestRfis(rfis, 'open').map(({ id }) => id);

  expect(rfiIds).toEqual(['rfi-3', 'rfi-2', 'rfi-0', 'rfi-1']);
});

test('the thread is in server order with pending responses last', () => {
  const project = buildProject({
    rfiEmails: [buildRfiEmail({ id: 'email', createdAt: '2027-01-07T15:00:00.250000Z' })],
    rfiResponses: [
      buildRfiResponse({ id: 'pending', sequence: PENDING_SEQUENCE, createdAt: '2020-01-01' }),
      buildRfiResponse({ id: 'second', sequence: 2, createdAt: '2027-01-07T09:00:00-07:00' }),
      buildRfiResponse({ id: 'first', sequence: 1, createdAt: '2027-01-07T15:00:00Z' }),
    ],
  });

  const entryIds = listThreadEntries(project, 'rfi-1').map(({ id }) => id);

  expect(entryIds).toEqual(['first', 'email', 'second', 'pending']);
});

test.each([
  ['2027-01-09T08:00', 'open', 'Today'],
  ['2027-01-07T23:59', 'open', '1 day open'],
  ['2027-01-05T09:00', 'closed', 'Tue, Jan 5'],
] as const)('an RFI raised at %s that is %s has the age "%s"', (raisedAt, status, expectedAge) => {
  expect(formatRfiAge(buildRfi({ raisedAt, status }))).toBe(expectedAge);
});

test('the position of a placed marker names the current revision of its sheet', () => {
  const position = buildRfiPosition([buildSheet({ revisionId: 'revision-2' })], buildMarker());

  expect(position).toEqual({ sheetId: 'sheet-1', sheetRevisionId: 'revision-2', x: 0.5, y: 0.5 });
});

test('an unplaced marker has no position', () => {
  const marker = buildMarker({ sheetId: null, x: null, y: null });

  expect(buildRfiPosition([buildSheet()], marker)).toBeNull();
});

test.each(["pat.o'brien+rfi@mail.gc-builds.example", 'TOM@GC.EXAMPLE'])(
  '%s is valid',
  (address) => {
    expect(getAddressError([address])).toBeUndefined();
  },
);

test.each(['tom', 'tom@gc', 'tom@gc..example', 'tom.@gc.example', 'tom@@gc.example'])(
  'the error names the invalid address %s',
  (address) => {
    expect(getAddressError(['ok@gc.example', address])).toContain(`“${address}”`);
  },
);
