import type { NarrationRange, WalkMediaRecord } from '../../api/generated/schema';

/** A part of one audio segment. Times count from the start of that segment. */
export interface NarrationClip {
  mediaId: string;
  startSeconds: number;
  endSeconds: number;
}

/** What was recorded during `range`, or all of it. `media` must be in capture order. */
export function listNarrationClips(
  media: WalkMediaRecord[],
  range?: NarrationRange,
): NarrationClip[] {
  const rangeStartMs = range ? Date.parse(range.startedAt) : -Infinity;
  const rangeEndMs = range ? Date.parse(range.endedAt) : Infinity;
  return media
    .filter(({ kind }) => kind === 'audio')
    .map(({ id, takenAt, durationSeconds }) => ({
      mediaId: id,
      startSeconds: Math.max((rangeStartMs - Date.parse(takenAt)) / 1000, 0),
      endSeconds: Math.min((rangeEndMs - Date.parse(takenAt)) / 1000, durationSeconds ?? 0),
    }))
    .filter(({ startSeconds, endSeconds }) => endSeconds > startSeconds);
}

export function sumClipSeconds(clips: NarrationClip[]): number {
  return clips.reduce((total, clip) => total + clip.endSeconds - clip.startSeconds, 0);
}
