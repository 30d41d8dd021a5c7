// The phone checks these before it queues; server/redloop/limits.py enforces them.

export const MAX_TITLE_LENGTH = 200;
export const MAX_TEXT_LENGTH = 10_000;
export const MAX_MARKER_EVENT_BATCH_SIZE = 500;
export const MAX_ATTACHED_PHOTO_COUNT = 20;
export const MAX_RECIPIENT_COUNT = 20;
export const MAX_CREW_COUNT = 999;
export const MAX_WALK_PHOTO_COUNT = 200;
export const MAX_WALK_NARRATION_SECONDS = 60 * 60;
export const MAX_ASSISTANT_SHEET_COUNT = 5;

/** The message for a field that is too long, or undefined. Text is never cut off silently. */
export function getLengthError(text: string, maxLength: number): string | undefined {
  const excessLength = text.trim().length - maxLength;
  if (excessLength <= 0) {
    return undefined;
  }
  return `The limit is ${maxLength.toLocaleString('en-US')} characters. Remove ${excessLength}.`;
}

/** Whitespace alone counts as blank. */
export function getRequiredTextError(
  text: string,
  maxLength: number,
  blankMessage: string,
): string | undefined {
  return text.trim() === '' ? blankMessage : getLengthError(text, maxLength);
}
