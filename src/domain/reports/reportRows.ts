import type { ReportPhoto, ReportSection } from '../../api/generated/schema';

export const REPORT_COLUMN_COUNT = 2;

interface ReportRow {
  id: string;
  type: 'text' | 'photos';
  section: ReportSection;
  sectionIndex: number;
  photos: ReportPhoto[];
  isSectionEnd: boolean;
}

/** Splits sections into short rows, so that a list virtualizes a section of 200 photos too. */
export function listReportRows(sections: ReportSection[]): ReportRow[] {
  return sections.flatMap((section, sectionIndex) => {
    const photoRowCount = Math.ceil(section.photos.length / REPORT_COLUMN_COUNT);
    const photoRows = Array.from({ length: photoRowCount }, (_, index) =>
      section.photos.slice(index * REPORT_COLUMN_COUNT, (index + 1) * REPORT_COLUMN_COUNT),
    );
    return [[], ...photoRows].map((photos, index) => ({
      id: `${section.id}/${index}`,
      type: index === 0 ? 'text' : 'photos',
      section,
      sectionIndex,
      photos,
      isSectionEnd: index === photoRowCount,
    }));
  });
}

export function listReportPhotoIds(sections: ReportSection[]): string[] {
  return sections.flatMap(({ photos }) => photos.map(({ mediaId }) => mediaId));
}
