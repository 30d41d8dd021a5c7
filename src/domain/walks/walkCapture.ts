import { sortByCaptureTime } from './walks';
import type { ProjectData } from '../projectData';
import { containsAllWords } from '../text';

export const NARRATION_SEGMENT_SECONDS = 2 * 60;
/** Narration starts by itself, so less than this, with no photo, does not make a walk. */
export const MIN_WALK_NARRATION_SECONDS = 5;

const LOW_STORAGE_BYTE_COUNT = 500e6;
const FULL_STORAGE_BYTE_COUNT = 100e6;
const MAX_RECENT_TAG_COUNT = 4;
const MAX_PLAN_TAG_COUNT = 30;

export type StorageLevel = 'sufficient' | 'low' | 'full';

export function getStorageLevel(freeByteCount: number): StorageLevel {
  if (freeByteCount < FULL_STORAGE_BYTE_COUNT) {
    return 'full';
  }
  return freeByteCount < LOW_STORAGE_BYTE_COUNT ? 'low' : 'sufficient';
}

/** The tags last used on the project's walks, and its markers' other locations. */
export function suggestLocationTags(
  project: Pick<ProjectData, 'markers' | 'walkMedia'>,
  query: string,
): { recentTags: string[]; planTags: string[] } {
  const listMatches = (tags: string[]): string[] =>
    [...new Set(tags)].filter((tag) => tag !== '' && containsAllWords(tag, query));
  const usedTags = sortByCaptureTime(project.walkMedia).map(({ locationTag }) => locationTag);
  const recentTags = listMatches(usedTags.reverse()).slice(0, MAX_RECENT_TAG_COUNT);
  const planTags = listMatches(project.markers.map(({ location }) => location ?? ''))
    .filter((tag) => !recentTags.includes(tag))
    .sort()
    .slice(0, MAX_PLAN_TAG_COUNT);
  return { recentTags, planTags };
}
