import type { SheetRecord } from '../../api/generated/schema';
import { sortNaturally } from '../naturalOrder';

/** Points a sheet pixel at which a 6 pt label is legible, with the rooms around it in view. */
export const READING_SCALE = 0.5625;

export function sortSheets(sheets: SheetRecord[]): SheetRecord[] {
  return sortNaturally(sheets, (sheet) => sheet.sheetNumber);
}

/** The sheet with `sheetId`, or else the first floor plan, or else the first sheet. */
export function selectSheet(
  sheets: SheetRecord[],
  sheetId: string | undefined,
): SheetRecord | undefined {
  const sortedSheets = sortSheets(sheets);
  return (
    sheets.find(({ id }) => id === sheetId) ??
    sortedSheets.find(({ kind }) => kind === 'floor_plan') ??
    sortedSheets[0]
  );
}
