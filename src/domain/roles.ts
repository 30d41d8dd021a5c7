import type { UserProfile } from '../api/generated/schema';

/** Supervisors send reports and RFI emails, set an RFI's status, add devices and move pins. */
export function isSupervisor(user: UserProfile): boolean {
  return user.role === 'lead' || user.role === 'pm';
}

export function canDeleteRecord(user: UserProfile, authorId: string): boolean {
  return user.id === authorId || isSupervisor(user);
}

/** A correction steps a marker back by one phase. */
export function canCorrectMarkers(user: UserProfile): boolean {
  return user.role === 'lead';
}
