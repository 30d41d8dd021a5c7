import { listSavableLines } from '../companyMemory';

test.each([
  ['- Use **14 AWG** for *every* NAC.', 'Use 14 AWG for every NAC.'],
  ['2. See [the sheet](https://maker.example/a.pdf).', 'See the sheet.'],
  ['Drop is 2*1.5*500, or A * 2 * ft.', 'Drop is 2*1.5*500, or A * 2 * ft.'],
  ['-40 °F is the limit.', '-40 °F is the limit.'],
  ['1.25 is the factor.', '1.25 is the factor.'],
])('"%s" is offered as "%s"', (markdown, expected) => {
  expect(listSavableLines(markdown)).toEqual([expected]);
});

test('headings, tables and blank lines are not offered', () => {
  expect(listSavableLines('# Wire\n\n| AWG |\n| --- |\n| 14 |\n\nPull red.')).toEqual([
    'Pull red.',
  ]);
});
