import type { ParsedQuantity } from './quantity';

export interface SwitchLayout {
  switchCount: 7 | 8;
  lowestValueSide: 'left' | 'right';
}

export interface DipSwitch {
  /** From 1, counted from the left. */
  number: number;
  value: number;
  isOn: boolean;
}

export function getMaxAddress(switchCount: number): number {
  return 2 ** switchCount - 1;
}

export function parseAddress(text: string, switchCount: number): ParsedQuantity {
  const trimmedText = text.trim();
  const maxAddress = getMaxAddress(switchCount);
  if (trimmedText === '') {
    return {};
  }
  if (!/^\d+$/.test(trimmedText)) {
    return { error: 'Enter a whole number.' };
  }
  if (Number(trimmedText) > maxAddress) {
    return { error: `${switchCount} switches go up to ${maxAddress}.` };
  }
  return { value: Number(trimmedText) };
}

/** From left to right. */
export function listSwitches(address: number, layout: SwitchLayout): DipSwitch[] {
  return Array.from({ length: layout.switchCount }, (_, index) => {
    const value = 2 ** (layout.lowestValueSide === 'left' ? index : layout.switchCount - 1 - index);
    return { number: index + 1, value, isOn: (address & value) !== 0 };
  });
}

export function toggleSwitch(address: number, dipSwitch: DipSwitch): number {
  return address ^ dipSwitch.value;
}

/** "Switches 1, 3 and 6 on". */
export function formatSwitches(switches: DipSwitch[]): string {
  const numbers = switches.filter(({ isOn }) => isOn).map(({ number }) => number);
  const lastNumber = numbers.pop();
  if (lastNumber === undefined) {
    return 'All switches off';
  }
  return numbers.length === 0
    ? `Switch ${lastNumber} on`
    : `Switches ${numbers.join(', ')} and ${lastNumber} on`;
}
