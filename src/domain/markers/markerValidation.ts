import { getFailureMessage } from '../../api/errorMessages';
import type { MarkerRecord } from '../../api/generated/schema';
import { getRequiredTextError, MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from '../limits';

export function getRollbackReasonError(reason: string): string | undefined {
  return getRequiredTextError(
    reason,
    MAX_TEXT_LENGTH,
    'Give a reason, so the crew knows what to redo.',
  );
}

export function getNewLabelError(label: string, markers: MarkerRecord[]): string | undefined {
  const lowercaseLabel = label.trim().toLowerCase();
  if (markers.some((marker) => marker.label.toLowerCase() === lowercaseLabel)) {
    return getFailureMessage('label_conflict');
  }
  return getRequiredTextError(label, MAX_TITLE_LENGTH, 'Enter the device’s label.');
}
