const BYTE_UNITS = ['KB', 'MB', 'GB'];

/** "1 photo", "3 photos". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatByteCount(byteCount: number): string {
  let amount = byteCount / 1000;
  let unitIndex = 0;
  while (amount >= 1000 && unitIndex < BYTE_UNITS.length - 1) {
    amount /= 1000;
    unitIndex += 1;
  }
  return `${amount.toFixed(unitIndex > 0 && amount < 10 ? 1 : 0)} ${BYTE_UNITS[unitIndex]}`;
}

export function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map(([firstCharacter]) => firstCharacter);
  return [initials.shift(), initials.pop()].join('').toUpperCase();
}

export function containsAllWords(text: string, query: string): boolean {
  const lowercaseText = text.toLowerCase();
  return query
    .toLowerCase()
    .split(/\s+/)
    .every((word) => lowercaseText.includes(word));
}
