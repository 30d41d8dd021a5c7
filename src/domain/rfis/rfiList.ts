import type { RfiRecord, RfiStatus } from '../../api/generated/schema';

/** Unnumbered RFIs tie, so the list is reversed to put the latest of them first. */
export function listNewestRfis(rfis: RfiRecord[], status: RfiStatus): RfiRecord[] {
  return rfis
    .filter((rfi) => rfi.status === status)
    .sort((first, second) => first.number - second.number)
    .reverse();
}
