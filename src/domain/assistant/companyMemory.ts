// Headings, table rows, code fences and rules mean nothing out of context.
const STRUCTURE_LINE_PATTERN = /^(#|\||```|[-*_]{3,}$)/;
const LINE_MARKER_PATTERN = /^([-*+>]|\d+\.)\s+/;
const LINK_PATTERN = /\[([^[\]]+)\]\([^()]+\)/g;
// An asterisk inside a word or beside a space is multiplication, and stays.
const EMPHASIS_PATTERN = /(^|[^\w*])(\*{1,3})([^*\s](?:[^*]*[^*\s])?)\2(?![\w*])/g;

/** The lines of `markdown` that could be saved as a standard or AHJ note, as plain text. */
export function listSavableLines(markdown: string): string[] {
  const lines = markdown
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '' && !STRUCTURE_LINE_PATTERN.test(line))
    .map((line) =>
      line
        .replace(LINE_MARKER_PATTERN, '')
        .replace(LINK_PATTERN, '$1')
        .replace(EMPHASIS_PATTERN, '$1$3'),
    );
  return [...new Set(lines)];
}
