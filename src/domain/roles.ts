import type { UserProfile } from '../api/generated/schema';

/** Supervisors send reports and RFI emails, and set an RFI's status. */
export function isSupervisor(user: UserProfile): boolean {
  return user.role === 'lead' || user.role === 'pm';
}

export function canDeleteRecord(user: UserProfile, authorId: string): boolean {
  return user.id === authorId || isSupervisor(user);
}

/** Covers stepping a marker back, adding a device and moving a pin. */
export function canCorrectMarkers(user: UserProfile): boolean {
  return user.role === 'lead';
}
