import fc from 'fast-check';

import { calculateVoltageDrop, parseMinimumVolts, WIRE_GAUGES } from '../voltageDrop';

const CIRCUIT = {
  amps: 1,
  oneWayFeet: 500,
  gauge: 14,
  startVolts: 20.4,
  minimumVolts: 16,
} as const;

test.each([
  [18, { dropVolts: 7.77, endVolts: 12.63, isPassing: false, maxOneWayFeet: 283 }],
  [16, { dropVolts: 4.89, endVolts: 15.51, isPassing: false, maxOneWayFeet: 449 }],
  [14, { dropVolts: 3.07, endVolts: 17.33, isPassing: true, maxOneWayFeet: 716 }],
  [12, { dropVolts: 1.93, endVolts: 18.47, isPassing: true, maxOneWayFeet: 1139 }],
] as const)('1 A over 500 ft of %d AWG gives %j', (gauge, expected) => {
  expect(calculateVoltageDrop({ ...CIRCUIT, gauge })).toEqual(expected);
});

test('a run that ends at exactly the minimum voltage passes', () => {
  // In floating point, 20.4 - 4.89 is 15.509999999999998.
  const result = calculateVoltageDrop({ ...CIRCUIT, gauge: 16, minimumVolts: 15.51 });

  expect(result).toMatchObject({ isPassing: true, maxOneWayFeet: 500 });
});

test('a run that fails by a millivolt does not show the minimum voltage', () => {
  const result = calculateVoltageDrop({ ...CIRCUIT, gauge: 16, oneWayFeet: 450 });

  expect(result).toMatchObject({ isPassing: false, dropVolts: 4.41, endVolts: 15.99 });
});

test('the end voltage is never negative', () => {
  expect(calculateVoltageDrop({ ...CIRCUIT, oneWayFeet: 50_000 }).endVolts).toBe(0);
});

test('the longest run passes and one more foot fails', () => {
  const circuits = fc.record({
    amps: fc.integer({ min: 1, max: 20_000 }).map((milliamps) => milliamps / 1000),
    gauge: fc.constantFrom(...WIRE_GAUGES),
    minimumVolts: fc.integer({ min: 1, max: 2039 }).map((centivolts) => centivolts / 100),
  });
  const property = fc.property(circuits, (fields) => {
    const circuit = { ...CIRCUIT, ...fields };
    const { maxOneWayFeet } = calculateVoltageDrop(circuit);

    const results = [maxOneWayFeet, maxOneWayFeet + 1].map(
      (oneWayFeet) => calculateVoltageDrop({ ...circuit, oneWayFeet }).isPassing,
    );

    expect(results).toEqual([true, false]);
  });
  fc.assert(property, { seed: 72, numRuns: 500 });
});

test('a minimum voltage equal to the start voltage is an error', () => {
  expect(parseMinimumVolts('20,4', 20.4)).toEqual({ error: 'Must be below the start voltage.' });
});
