import type { MarkerNote } from './markerEvents';
import type { MarkerRecord } from '../../api/generated/schema';
import { getLengthError, MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from '../limits';

export function getNoteError({ note, photoKeys }: MarkerNote): string | undefined {
  return note.trim() === '' && photoKeys.length === 0
    ? 'Write a note or add a photo first.'
    : getLengthError(note, MAX_TEXT_LENGTH);
}

export function getRollbackReasonError(reason: string): string | undefined {
  return reason.trim() === ''
    ? 'Give a reason, so the crew knows what to redo.'
    : getLengthError(reason, MAX_TEXT_LENGTH);
}

export function getNewLabelError(label: string, markers: MarkerRecord[]): string | undefined {
  const lowercaseLabel = label.trim().toLowerCase();
  if (lowercaseLabel === '') {
    return 'Enter the device’s label.';
  }
  if (markers.some((marker) => marker.label.toLowerCase() === lowercaseLabel)) {
    return 'This job already has a device with that label.';
  }
  return getLengthError(label, MAX_TITLE_LENGTH);
}
