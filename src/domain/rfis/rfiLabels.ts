import { differenceInCalendarDays, parseISO } from 'date-fns';

import type { RfiRecord, RfiStatus } from '../../api/generated/schema';
import { formatDay } from '../dates';
import { PENDING_SEQUENCE } from '../projectData';
import { formatCount } from '../text';

export const RFI_STATUSES: RfiStatus[] = ['open', 'answered', 'closed'];

export const RFI_STATUS_LABELS: Record<RfiStatus, string> = {
  open: 'Open',
  answered: 'Answered',
  closed: 'Closed',
};

/** The server numbers an RFI when it receives it. */
export function isRfiNumbered(rfi: RfiRecord): boolean {
  return rfi.number !== PENDING_SEQUENCE;
}

/** "RFI 14", or "New RFI" until it is numbered. */
export function formatRfiName(rfi: RfiRecord): string {
  return isRfiNumbered(rfi) ? `RFI ${rfi.number}` : 'New RFI';
}

/** "Today", "3 days open", or the day that an answered or closed RFI was raised. */
export function formatRfiAge({ status, raisedAt }: RfiRecord): string {
  const dayCount = differenceInCalendarDays(new Date(), parseISO(raisedAt));
  if (dayCount <= 0) {
    return 'Today';
  }
  return status === 'open' ? `${formatCount(dayCount, 'day')} open` : formatDay(raisedAt);
}
