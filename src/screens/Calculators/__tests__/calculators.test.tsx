import { screen } from '@testing-library/react-native';

import { enterText, pressButton, pressControl } from '../../../tests/interactions';
import { launchSignedIn } from '../../../tests/TestPhone';

async function openCalculatorOffline(name: string) {
  const phone = await launchSignedIn();
  await phone.setOnline(false);
  await pressButton('Assistant');
  await pressButton(/^Calculators/);
  await pressControl('radio', name);
}

test('the battery calculator shows the size and its calculation', async () => {
  await openCalculatorOffline('Battery');
  await enterText('Standby amps', '0,5');

  await enterText('Alarm amps', '3');

  expect(screen.getByText('Use 18 Ah batteries')).toBeOnTheScreen();
  expect(screen.getByText('(0.5 × 24 + 3 × 5 ÷ 60) × 1.25 = 15.32 Ah')).toBeOnTheScreen();
});

test('a run with a thousands separator fails and shows the longest run', async () => {
  await openCalculatorOffline('Voltage drop');
  await enterText('Load amps', '1');

  await enterText('One-way feet', '1,200');

  expect(screen.getByText('Fail: below the 16 V minimum')).toBeOnTheScreen();
  expect(screen.getByText('716 ft')).toBeOnTheScreen();
});

test('invalid input replaces the result with an error', async () => {
  await openCalculatorOffline('Voltage drop');
  await enterText('Load amps', '1');
  await enterText('One-way feet', '200');

  await enterText('Load amps', '750');

  expect(screen.getByText('Enter 20 A or less.')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Pass|Fail)/)).toBeNull();
});

test('toggling a switch changes the address', async () => {
  await openCalculatorOffline('DIP switch');
  await enterText('Address', '37');

  await pressControl('switch', 'Switch 2, value 2');

  expect(screen.getByLabelText('Address')).toHaveDisplayValue('39');
});

test('an address that does not fit 7 switches shows an error and no switches', async () => {
  await openCalculatorOffline('DIP switch');
  await enterText('Address', '200');

  await pressControl('radio', '7');

  expect(screen.getByText('7 switches go up to 127.')).toBeOnTheScreen();
  expect(screen.queryAllByRole('switch')).toEqual([]);
});
