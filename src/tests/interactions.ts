import { act, fireEvent, screen } from '@testing-library/react-native';

const SETTLE_ROUND_COUNT = 4;
const SETTLE_ROUND_MS = 20;
const PULL_INTERVAL_MS = 30_000;
const STATUS_POLL_INTERVAL_MS = 3_000;

/** Advances the fake clock, then lets the renders, effects and promises that follow finish. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let round = 0; round < SETTLE_ROUND_COUNT; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(SETTLE_ROUND_MS));
  }
}

export function waitForPull() {
  return advanceTime(PULL_INTERVAL_MS);
}

export function waitForStatusPoll() {
  return advanceTime(STATUS_POLL_INTERVAL_MS);
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function chooseOption(pickerLabel: string, value: string) {
  await pressButton(new RegExp(`^${pickerLabel}:`));
  fireEvent(screen.getByLabelText(`${pickerLabel} options`), 'valueChange', value);
  await pressButton('Choose');
}

export async function openProjectTab(tabName: string) {
  await pressButton(/^Cedar Ridge Medical/);
  await pressButton(tabName);
}
