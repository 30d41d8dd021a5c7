import { format, isThisWeek, isToday, isYesterday, parseISO } from 'date-fns';

import { sortByCaptureTime } from './walks';
import type { WalkMediaRecord, WalkRecord } from '../../api/generated/schema';
import type { ProjectData } from '../projectData';

export interface WalkListRow {
  id: string;
  walk: WalkRecord;
  /** In capture order. */
  walkMedia: WalkMediaRecord[];
  isResumable: boolean;
  /** Set on the first row of each group. */
  groupTitle: string | undefined;
}

/** The user's own unfinished walks, then the rest with the newest first. */
export function buildWalkListRows(
  project: Pick<ProjectData, 'walks' | 'walkMedia'>,
  userId: string,
): WalkListRow[] {
  const mediaByWalkId = new Map(project.walks.map(({ id }) => [id, [] as WalkMediaRecord[]]));
  for (const media of sortByCaptureTime(project.walkMedia)) {
    mediaByWalkId.get(media.walkId)?.push(media);
  }
  const isResumable = (walk: WalkRecord): boolean =>
    walk.status === 'capturing' && walk.authorId === userId;
  const walks = [...project.walks].sort(
    (first, second) =>
      Number(isResumable(second)) - Number(isResumable(first)) ||
      Date.parse(second.startedAt) - Date.parse(first.startedAt),
  );
  const titles = walks.map((walk) => (isResumable(walk) ? 'Not finished' : formatPeriod(walk)));
  return walks.map((walk, index) => ({
    id: walk.id,
    walk,
    walkMedia: mediaByWalkId.get(walk.id) ?? [],
    isResumable: isResumable(walk),
    groupTitle: titles[index] === titles[index - 1] ? undefined : titles[index],
  }));
}

/** When an interrupted walk really ended, which may be days before it is finished. */
export function getLastCaptureTimestamp(walk: WalkRecord, walkMedia: WalkMediaRecord[]): string {
  const endTimesMs = walkMedia.map(
    ({ takenAt, durationSeconds }) => Date.parse(takenAt) + (durationSeconds ?? 0) * 1000,
  );
  return new Date(Math.max(Date.parse(walk.startedAt), ...endTimesMs)).toISOString();
}

function formatPeriod(walk: WalkRecord): string {
  const date = parseISO(walk.startedAt);
  if (isToday(date)) {
    return 'Today';
  }
  if (isYesterday(date)) {
    return 'Yesterday';
  }
  return isThisWeek(date) ? 'Earlier this week' : format(date, 'MMMM yyyy');
}
