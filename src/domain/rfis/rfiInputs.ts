import type { RfiPosition, SheetRecord } from '../../api/generated/schema';
import { getLengthError, MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from '../limits';
import { isPlaced, type SnapshotTarget } from '../plans/sheetPositions';

/** Adds the revision that this phone shows. Null if `target` is on none of `sheets`. */
export function buildRfiPosition(
  sheets: SheetRecord[],
  target: SnapshotTarget | undefined,
): RfiPosition | null {
  const sheet = sheets.find(({ id }) => id === target?.sheetId);
  if (!sheet || !target || !isPlaced(target)) {
    return null;
  }
  return { sheetId: sheet.id, sheetRevisionId: sheet.revisionId, x: target.x, y: target.y };
}

export function getSubjectError(subject: string): string | undefined {
  return subject.trim() ? getLengthError(subject, MAX_TITLE_LENGTH) : 'Give the RFI a subject.';
}

export function getQuestionError(question: string): string | undefined {
  return question.trim() ? getLengthError(question, MAX_TEXT_LENGTH) : 'Write your question.';
}

export function getResponseError(text: string, photoKeys: string[]): string | undefined {
  const hasContent = text.trim() !== '' || photoKeys.length > 0;
  return hasContent ? getLengthError(text, MAX_TEXT_LENGTH) : 'Write a response or add a photo.';
}
