import type { ReportDocument, WalkMediaRecord, WalkRecord } from '../../api/generated/schema';
import { formatDayAndTime, formatTime } from '../dates';
import type { ProjectData } from '../projectData';
import { formatCount, joinDetails } from '../text';

export function getWalkTitle(walk: WalkRecord): string {
  return walk.report?.title ?? `Walk at ${formatTime(walk.startedAt)}`;
}

/** Names a walk inside a sentence. */
export function formatWalkName(walk: WalkRecord | undefined): string {
  if (!walk) {
    return 'a walk';
  }
  return walk.report ? `“${walk.report.title}”` : `the walk (${formatDayAndTime(walk.startedAt)})`;
}

/** In capture order. */
export function listWalkMedia(
  project: Pick<ProjectData, 'walkMedia'>,
  walkId: string,
): WalkMediaRecord[] {
  return sortByCaptureTime(project.walkMedia.filter((media) => media.walkId === walkId));
}

export function sortByCaptureTime(walkMedia: WalkMediaRecord[]): WalkMediaRecord[] {
  return [...walkMedia].sort(
    (first, second) => Date.parse(first.takenAt) - Date.parse(second.takenAt),
  );
}

export function listPhotoIds(media: Pick<WalkMediaRecord, 'id' | 'kind'>[]): string[] {
  return media.filter(({ kind }) => kind === 'photo').map(({ id }) => id);
}

export function sumNarrationSeconds(walkMedia: WalkMediaRecord[]): number {
  return walkMedia.reduce((sum, { durationSeconds }) => sum + (durationSeconds ?? 0), 0);
}

/** "14 photos · 9 min". */
export function formatWalkContents(walkMedia: WalkMediaRecord[]): string {
  const seconds = Math.ceil(sumNarrationSeconds(walkMedia));
  const duration = seconds < 60 ? `${seconds} sec` : `${Math.round(seconds / 60)} min`;
  return joinDetails(formatCount(listPhotoIds(walkMedia).length, 'photo'), seconds > 0 && duration);
}

/** All of a report's words, as plain text. */
export function formatReportText(report: ReportDocument): string {
  const sectionParts = report.sections.flatMap(({ heading, text, photos }) => [
    heading,
    text,
    ...photos.map(({ caption }) => caption),
  ]);
  return [report.title, report.summary, ...report.attentionItems, ...sectionParts]
    .filter(Boolean)
    .join('\n\n');
}
