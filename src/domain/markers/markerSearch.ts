import type { MarkerRecord } from '../../api/generated/schema';

export const SEARCHED_FIELDS = ['label', 'location', 'circuit', 'deviceType'] as const;

export interface SearchKeys {
  /** Letters and numbers apart, without leading zeros: " l 2 d 17 | exam 217 | slc 2 ". */
  tokens: string;
  /** Words without punctuation: " l2d017 exam 217 slc 2". */
  words: string;
}

const PUNCTUATION = /[.,;:/#()_-]/g;

function formatTokens(text: string): string {
  const spacedText = text
    .toLowerCase()
    .replace(PUNCTUATION, ' ')
    .replace(/0*(\d+)/g, ' $1 ');
  return ` ${spacedText} `.replace(/\s+/g, ' ');
}

function formatWords(text: string): string {
  return ` ${text.toLowerCase().replace(PUNCTUATION, '')}`;
}

export function buildSearchKeys(marker: MarkerRecord): SearchKeys {
  const text = SEARCHED_FIELDS.map((field) => marker[field]).join(' | ');
  return { tokens: formatTokens(text), words: formatWords(text) };
}

/**
 * A number must match whole and follow the word typed before it, so that "nac 1" selects that
 * circuit and not NAC 10. Only if nothing matches that way may each word be the start of any word.
 */
export function searchEntries<Entry extends SearchKeys>(entries: Entry[], query: string): Entry[] {
  const phrases = formatTokens(query).match(/ \S+( \d+)*/g) ?? [];
  const terms = phrases.map((phrase) => phrase.replace(/\d$/, '$& '));
  const exactMatches = filterByTerms(entries, 'tokens', terms);
  if (exactMatches.length > 0) {
    return exactMatches;
  }
  const prefixes = formatWords(query).match(/ \S+/g) ?? [];
  return filterByTerms(entries, 'words', prefixes);
}

function filterByTerms<Entry extends SearchKeys>(
  entries: Entry[],
  key: keyof SearchKeys,
  terms: string[],
): Entry[] {
  return terms.reduce(
    (matches, term) => matches.filter((entry) => entry[key].includes(term)),
    entries,
  );
}
