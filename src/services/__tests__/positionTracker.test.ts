import { watchPositionAsync } from 'expo-location';

import { positionTracker } from '../positionTracker';

jest.mock('expo-location', () => ({ Accuracy: { High: 4 }, watchPositionAsync: jest.fn() }));
jest.useFakeTimers();

const watchPosition = watchPositionAsync as jest.Mock;

test('a position is reported as a fix', () => {
  watchPosition.mockImplementation(async (_, onPosition) =>
    onPosition({ coords: { latitude: 43.6, longitude: -116.2 }, timestamp: 1000 }),
  );
  const listener = jest.fn();

  positionTracker.subscribe(listener);

  expect(listener).toHaveBeenCalledWith({ lat: 43.6, lng: -116.2, timestampMs: 1000 });
});

test('unsubscribing before the watch has started still ends it', async () => {
  const remove = jest.fn();
  watchPosition.mockResolvedValue({ remove });
  const unsubscribe = positionTracker.subscribe(jest.fn());

  unsubscribe();

  await jest.runAllTimersAsync();
  expect(remove).toHaveBeenCalled();
});
