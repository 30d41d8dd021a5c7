import fc from 'fast-check';

import { buildReport } from '../../../tests/records/walks';
import {
  areReportsEqual,
  listReportDifferences,
  mergeReports,
  type ReportSide,
} from '../reportConflicts';
import { createSection } from '../reportEditing';
import { listReportPhotoIds } from '../reportRows';

const PHOTO_IDS = ['photo-1', 'photo-2', 'photo-3', 'photo-4'];
const SECTION_IDS = ['section-1', 'section-2', 'section-3', 'section-4'];

const sideArbitrary = fc.constantFrom<ReportSide>('local', 'remote');
const reportArbitrary = fc
  .tuple(
    fc.shuffledSubarray(SECTION_IDS, { minLength: 1 }),
    fc.array(fc.nat(), { minLength: PHOTO_IDS.length }),
  )
  .map(([sectionIds, sectionIndexes]) => {
    const sections = sectionIds.map((id) => createSection(id, id));
    PHOTO_IDS.forEach((mediaId, index) =>
      sections[sectionIndexes[index] % sections.length].photos.push({ mediaId, caption: '' }),
    );
    return { ...buildReport(), sections };
  });

test('any choices give a report with each photo exactly once', () => {
  const choicesArbitrary = fc.dictionary(fc.constantFrom('order', ...SECTION_IDS), sideArbitrary);
  fc.assert(
    fc.property(reportArbitrary, reportArbitrary, choicesArbitrary, (local, remote, choices) => {
      const { sections } = mergeReports(local, remote, choices);

      expect(listReportPhotoIds(sections).sort()).toEqual(PHOTO_IDS);
    }),
    { seed: 1 },
  );
});

test('choosing one side for every difference gives that side’s report', () => {
  fc.assert(
    fc.property(reportArbitrary, reportArbitrary, sideArbitrary, (local, remote, side) => {
      const choices = listReportDifferences(local, remote).map(({ id }) => [id, side]);

      const mergedReport = mergeReports(local, remote, Object.fromEntries(choices));

      expect(mergedReport).toEqual({ local, remote }[side]);
    }),
    { seed: 1 },
  );
});

test('reports that differ only in a caption are not equal', () => {
  const captionedReport = buildReport(PHOTO_IDS);
  captionedReport.sections[0].photos[0].caption = 'Box at L2D046';

  expect(areReportsEqual(buildReport(PHOTO_IDS), captionedReport)).toBe(false);
});
