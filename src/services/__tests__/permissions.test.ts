import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';

import { permissions } from '../permissions';

jest.mock('expo-audio', () => ({
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
}));
jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

describe.each([
  ['camera', Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync],
  ['microphone', getRecordingPermissionsAsync, requestRecordingPermissionsAsync],
  ['location', getForegroundPermissionsAsync, requestForegroundPermissionsAsync],
] as const)('%s', (name, getPermission, requestPermission) => {
  test('a check never prompts', async () => {
    (getPermission as jest.Mock).mockResolvedValueOnce({ granted: false });

    expect(await permissions.checkPermission(name)).toBe(false);
    expect(requestPermission).not.toHaveBeenCalled();
  });

  test('a request resolves to the answer of the prompt', async () => {
    (requestPermission as jest.Mock).mockResolvedValueOnce({ granted: true });

    expect(await permissions.requestPermission(name)).toBe(true);
  });
});
