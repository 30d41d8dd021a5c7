import { getFailureMessage } from '../../api/errorMessages';
import type { UserProfile, WalkRecord } from '../../api/generated/schema';
import { isSupervisor } from '../roles';

const MANUAL_REPORT_FAILURE_COUNT = 3;

interface SendConditions {
  user: UserProfile;
  hasPm: boolean;
  isOnline: boolean;
  hasUnsavedEdits: boolean;
}

/** Covers editing the report and drafting it again. */
export function canChangeReport(user: UserProfile, walk: WalkRecord): boolean {
  return user.id === walk.authorId || isSupervisor(user);
}

export function isReportReadOnly(walk: WalkRecord): boolean {
  return walk.status === 'sent' || walk.sendStatus === 'sending';
}

export function canWriteManualReport(walk: WalkRecord): boolean {
  return walk.draftFailureCount >= MANUAL_REPORT_FAILURE_COUNT;
}

/** Whether the server may change the walk at any moment, with no action on this phone. */
export function isWalkProcessing(walk: WalkRecord): boolean {
  return walk.status === 'uploading' || walk.status === 'drafting' || walk.sendStatus === 'sending';
}

export function getSendDisabledReason(
  walk: WalkRecord,
  { user, hasPm, isOnline, hasUnsavedEdits }: SendConditions,
): string | undefined {
  if (!hasPm) {
    return getFailureMessage('pm_missing');
  }
  if (!isSupervisor(user)) {
    return 'Only a lead or PM can send a report.';
  }
  if (walk.status !== 'ready') {
    return 'You can send the report once it’s ready.';
  }
  if (!isOnline) {
    return "You're offline";
  }
  return hasUnsavedEdits ? 'Finish your edits before you send.' : undefined;
}

export function getRecipientName(walk: WalkRecord): string {
  return walk.recipientName ?? 'the PM';
}
