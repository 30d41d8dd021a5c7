import type { RfiPosition, SheetRecord } from '../../api/generated/schema';
import { getRequiredTextError, MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from '../limits';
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
  return getRequiredTextError(subject, MAX_TITLE_LENGTH, 'Give the RFI a subject.');
}

export function getQuestionError(question: string): string | undefined {
  return getRequiredTextError(question, MAX_TEXT_LENGTH, 'Write your question.');
}
