import type { MarkerRecord } from '../../api/generated/schema';

interface TextRun {
  text: string;
  /** Set if `text` is the label of a marker. */
  markerId?: string;
}

// A word continues across a separator, so "NAC 2" is not found in "NAC 2-14".
const WORD_PATTERN = /\w+(?:[-:.]\w+)*/g;
const WORD_CONTINUATION_PATTERN = /^[-:.]?\w/;

/** Returns a function that splits a text at the labels of `markers`, in any letter case. */
export function createMentionSplitter(
  markers: Pick<MarkerRecord, 'id' | 'label'>[],
): (text: string) => TextRun[] {
  // A label without both a letter and a digit cannot be told from a quantity or a word.
  const idsByLabel = new Map(
    markers
      .filter(({ label }) => /[a-z]/i.test(label) && /\d/.test(label))
      .map(({ id, label }) => [label.toLowerCase(), id]),
  );
  const labelLengths = [...new Set([...idsByLabel.keys()].map((label) => label.length))];
  labelLengths.sort((first, second) => second - first);

  function findMention(text: string, index: number): TextRun | undefined {
    for (const length of labelLengths) {
      const endIndex = index + length;
      const candidate = text.slice(index, endIndex);
      const markerId = idsByLabel.get(candidate.toLowerCase());
      if (markerId && !WORD_CONTINUATION_PATTERN.test(text.slice(endIndex, endIndex + 2))) {
        return { text: candidate, markerId };
      }
    }
    return undefined;
  }

  return (text) => {
    const runs: TextRun[] = [];
    let runStartIndex = 0;
    for (const { index } of text.matchAll(WORD_PATTERN)) {
      const mention = index >= runStartIndex && findMention(text, index);
      if (mention) {
        runs.push({ text: text.slice(runStartIndex, index) }, mention);
        runStartIndex = index + mention.text.length;
      }
    }
    return [...runs, { text: text.slice(runStartIndex) }];
  };
}
