import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createNetworkMonitor } from '../networkMonitor';

const fetchProbe = jest.fn();
const listener = jest.fn();
let unsubscribe: () => void;

async function startMonitor() {
  unsubscribe = createNetworkMonitor('https://redloop.test').subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
}

function emitNativeState(state: object) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  // The presets mock only the native module, so the library's own probe runs.
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ isConnected: true });
  globalThis.fetch = fetchProbe.mockResolvedValue({ status: 204 });
});

afterEach(() => unsubscribe());

test('only serverUrl is probed', async () => {
  await startMonitor();

  const urls = new Set(fetchProbe.mock.calls.map(([url]) => url));
  expect(urls).toEqual(new Set(['https://redloop.test/health/live']));
});

test('a Wi-Fi login page counts as offline', async () => {
  fetchProbe.mockResolvedValue({ status: 200 });

  await startMonitor();

  expect(listener).toHaveBeenLastCalledWith(false);
});

test('airplane mode is reported without a probe', async () => {
  await startMonitor();

  emitNativeState({ isConnected: false });

  expect(listener).toHaveBeenLastCalledWith(false);
});

test('a signal that returns without a native event is noticed within 5 s', async () => {
  fetchProbe.mockRejectedValue(new Error('Network request failed'));
  await startMonitor();
  fetchProbe.mockResolvedValue({ status: 204 });

  await jest.advanceTimersByTimeAsync(5_000);

  expect(listener).toHaveBeenLastCalledWith(true);
});

test('a reachable server overrules a network that Android has not validated', async () => {
  await startMonitor();

  emitNativeState({ isConnected: true, isInternetReachable: false });
  await jest.advanceTimersByTimeAsync(0);

  expect(listener).toHaveBeenLastCalledWith(true);
});
