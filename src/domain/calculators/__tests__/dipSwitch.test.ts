import { formatSwitches, listSwitches, parseAddress, toggleSwitch } from '../dipSwitch';

test.each([
  [37, 8, 'left', 'Switches 1, 3 and 6 on'],
  [37, 8, 'right', 'Switches 3, 6 and 8 on'],
  [37, 7, 'right', 'Switches 2, 5 and 7 on'],
  [128, 8, 'left', 'Switch 8 on'],
  [0, 7, 'left', 'All switches off'],
] as const)(
  'address %d on %d switches with the lowest value %s is "%s"',
  (address, switchCount, lowestValueSide, expected) => {
    const switches = listSwitches(address, { switchCount, lowestValueSide });

    expect(formatSwitches(switches)).toBe(expected);
  },
);

test.each([
  [7, 'left'],
  [7, 'right'],
  [8, 'left'],
  [8, 'right'],
] as const)('every address converts to %d switches and back (%s)', (switchCount, side) => {
  const addresses = [...Array(2 ** switchCount).keys()];

  const convertedAddresses = addresses.map((address) =>
    listSwitches(address, { switchCount, lowestValueSide: side })
      .filter(({ isOn }) => isOn)
      .reduce(toggleSwitch, 0),
  );

  expect(convertedAddresses).toEqual(addresses);
});

test.each([
  ['127', 7, { value: 127 }],
  ['128', 7, { error: '7 switches go up to 127.' }],
  ['256', 8, { error: '8 switches go up to 255.' }],
  ['3.7', 8, { error: 'Enter a whole number.' }],
  ['-1', 8, { error: 'Enter a whole number.' }],
])('"%s" on %d switches gives %j', (text, switchCount, expected) => {
  expect(parseAddress(text, switchCount)).toEqual(expected);
});
