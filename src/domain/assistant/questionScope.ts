import type { QuestionInput } from '../../api/generated/schema';
import { MAX_ASSISTANT_SHEET_COUNT } from '../limits';

export type QuestionScope = Pick<QuestionInput, 'mode' | 'projectId' | 'sheetIds'>;

export const STANDARD_SCOPE: QuestionScope = { mode: 'standard', projectId: null, sheetIds: [] };

/** Returns `sheetIds` unchanged if adding `sheetId` would exceed MAX_ASSISTANT_SHEET_COUNT. */
export function toggleSheetId(sheetIds: string[], sheetId: string): string[] {
  if (sheetIds.includes(sheetId)) {
    return sheetIds.filter((id) => id !== sheetId);
  }
  return sheetIds.length < MAX_ASSISTANT_SHEET_COUNT ? [...sheetIds, sheetId] : sheetIds;
}
