import { format, isThisYear, isToday, isYesterday, parseISO } from 'date-fns';

// Parameters are ISO 8601. parseISO reads a bare date as local, where `new Date` would read UTC.

export function getCurrentTimestamp(): string {
  return new Date().toISOString();
}

/** YYYY-MM-DD in the phone's time zone. */
export function formatLocalDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** "2:10 PM". */
export function formatTime(timestamp: string): string {
  return format(parseISO(timestamp), 'h:mm a');
}

/** "Fri, Jan 8", or "Jan 8, 2026" in another year. */
export function formatDay(dateOrTimestamp: string): string {
  const date = parseISO(dateOrTimestamp);
  return format(date, isThisYear(date) ? 'EEE, MMM d' : 'MMM d, yyyy');
}

/** "Today", "Yesterday" or the day. */
export function formatRelativeDay(dateOrTimestamp: string): string {
  const date = parseISO(dateOrTimestamp);
  if (isToday(date)) {
    return 'Today';
  }
  return isYesterday(date) ? 'Yesterday' : formatDay(dateOrTimestamp);
}

/** The time if it is today, or else the day. */
export function formatTimeOrDay(timestamp: string): string {
  return isToday(parseISO(timestamp)) ? formatTime(timestamp) : formatDay(timestamp);
}

/** "Yesterday, 2:31 PM". */
export function formatDayAndTime(timestamp: string): string {
  return `${formatRelativeDay(timestamp)}, ${formatTime(timestamp)}`;
}

/** "0:42", "61:05". */
export function formatElapsedTime(totalSeconds: number): string {
  const seconds = String(Math.floor(totalSeconds % 60)).padStart(2, '0');
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}
