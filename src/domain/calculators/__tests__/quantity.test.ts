import { PANEL_CURRENT_RULE } from '../battery';
import { parseQuantity } from '../quantity';
import { RUN_LENGTH_RULE } from '../voltageDrop';

test.each([
  ['0.5', 0.5],
  ['0,5', 0.5],
  [',5', 0.5],
  [' 3. ', 3],
  ['0,125', 0.125],
  ['1,250', 1.25],
  ['0.000375', 0.000375],
  ['100', 100],
])('the current "%s" reads as %d', (text, expected) => {
  expect(parseQuantity(text, PANEL_CURRENT_RULE)).toEqual({ value: expected });
});

test.each([
  ['1,250', 1250],
  ['12,500.5', 12500.5],
  ['250,5', 250.5],
  ['1,25', 1.25],
  ['0,250', 0.25],
])('the length "%s" reads as %d', (text, expected) => {
  expect(parseQuantity(text, RUN_LENGTH_RULE)).toEqual({ value: expected });
});

test.each(['abc', '-1', '0', '.', '1e2', '0x10', '1.2.3', '1,2,3', '1 2', '101', '0.0000001'])(
  'the current "%s" gives an error and no value',
  (text) => {
    expect(parseQuantity(text, PANEL_CURRENT_RULE)).toEqual({ error: expect.any(String) });
  },
);

test.each(['1.250', '1,2500', '1.250,5', '1,250,000', '9'.repeat(400)])(
  'length %# gives an error and no value',
  (text) => {
    expect(parseQuantity(text, RUN_LENGTH_RULE)).toEqual({ error: expect.any(String) });
  },
);

test('blank text gives neither a value nor an error', () => {
  expect(parseQuantity('  ', RUN_LENGTH_RULE)).toEqual({});
});
