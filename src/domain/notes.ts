import { getLengthError, getRequiredTextError, MAX_TEXT_LENGTH } from './limits';

/** The contents of a form of text and photos: a marker note, an RFI response or a task comment. */
export interface NoteContent {
  note: string;
  photoKeys: string[];
}

export const EMPTY_NOTE: NoteContent = { note: '', photoKeys: [] };

/** A photo makes the text optional. */
export function getNoteError(
  { note, photoKeys }: NoteContent,
  emptyMessage: string,
): string | undefined {
  return photoKeys.length > 0
    ? getLengthError(note, MAX_TEXT_LENGTH)
    : getRequiredTextError(note, MAX_TEXT_LENGTH, emptyMessage);
}
