export interface TextSelection {
  start: number;
  end: number;
}

const BOLD_DELIMITER = '**';
const BOLD_PATTERN = /\*\*(.+?)\*\*/g;
const BULLET_PATTERN = /^[-*] /;
const LINE_CONTENT_PATTERN = /^([ \t]*(?:[-*] )?)(.*\S)/gm;

/** Applies to the selection, or to the word at the cursor if nothing is selected. */
export function toggleBold(text: string, selection: TextSelection): string {
  for (const { 0: boldText, 1: content = '', index } of text.matchAll(BOLD_PATTERN)) {
    const end = index + boldText.length;
    if (index <= selection.start && selection.end <= end) {
      return replaceRange(text, { start: index, end }, () => content);
    }
  }
  const range = selection.start === selection.end ? expandRange(text, selection, /\s/) : selection;
  // Markdown ignores a delimiter that has whitespace on its inner side or spans two list items.
  return replaceRange(text, range, (selectedText) =>
    selectedText
      .replaceAll(BOLD_DELIMITER, '')
      .replace(LINE_CONTENT_PATTERN, `$1${BOLD_DELIMITER}$2${BOLD_DELIMITER}`),
  );
}

/** Applies to each line that the selection touches. */
export function toggleBulletList(text: string, selection: TextSelection): string {
  return replaceRange(text, expandRange(text, selection, /\n/), (selectedText) => {
    const lines = selectedText.split('\n');
    const prefix = lines.every((line) => BULLET_PATTERN.test(line)) ? '' : '- ';
    return lines.map((line) => prefix + line.replace(BULLET_PATTERN, '')).join('\n');
  });
}

function expandRange(text: string, range: TextSelection, boundaryPattern: RegExp): TextSelection {
  let { start, end } = range;
  while (start > 0 && !boundaryPattern.test(text.charAt(start - 1))) {
    start -= 1;
  }
  while (end < text.length && !boundaryPattern.test(text.charAt(end))) {
    end += 1;
  }
  return { start, end };
}

function replaceRange(
  text: string,
  { start, end }: TextSelection,
  replaceText: (selectedText: string) => string,
): string {
  return text.slice(0, start) + replaceText(text.slice(start, end)) + text.slice(end);
}
