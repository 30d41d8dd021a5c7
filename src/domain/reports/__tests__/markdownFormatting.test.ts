import { toggleBold, toggleBulletList } from '../markdownFormatting';

// Brackets mark the selection.
function parseSelection(markedText: string) {
  const selection = { start: markedText.indexOf('['), end: markedText.indexOf(']') - 1 };
  return [markedText.replace(/[[\]]/g, ''), selection] as const;
}

test.each([
  ['no[ ground ]faults', 'no **ground** faults'],
  ['no gro[]und faults', 'no **ground** faults'],
  ['no **gro[]und** faults', 'no ground faults'],
  ['[no **ground** faults]', '**no ground faults**'],
  ['[- one\n- two]', '- **one**\n- **two**'],
  ['[]', ''],
])('toggleBold turns %j into %j', (markedText, expectedText) => {
  expect(toggleBold(...parseSelection(markedText))).toBe(expectedText);
});

test.each([
  ['one\nt[]wo', 'one\n- two'],
  ['- o[ne\ntw]o\nthree', '- one\n- two\nthree'],
  ['- o[ne\n- tw]o', 'one\ntwo'],
  ['[]', '- '],
])('toggleBulletList turns %j into %j', (markedText, expectedText) => {
  expect(toggleBulletList(...parseSelection(markedText))).toBe(expectedText);
});
