import Constants from 'expo-constants';
import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';
import { Linking } from 'react-native';

import { systemBrowser } from '../systemBrowser';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {},
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  getRandomValues: (bytes: Uint8Array) => bytes,
  digestStringAsync: async () => 'digest',
}));
jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
}));

const ENDPOINT = 'https://redloop.test/auth/authorize';
const RELEASE_CONSTANTS = {
  executionEnvironment: 'bare',
  expoConfig: { scheme: 'redloop' },
  expoGoConfig: null,
};
const EXPO_GO_CONSTANTS = {
  executionEnvironment: 'storeClient',
  expoConfig: { scheme: 'redloop', hostUri: '192.0.2.1:8081' },
  expoGoConfig: { developer: { tool: 'expo-cli' } },
};

const openAuthSession = jest.mocked(openAuthSessionAsync);

beforeEach(() => {
  Object.assign(Constants, RELEASE_CONSTANTS);
  openAuthSession.mockImplementation(async (url, redirectUri) => ({
    type: 'success',
    url: `${redirectUri}?code=code-1&state=${new URL(url).searchParams.get('state')}`,
  }));
});

test.each([
  ['a release build', 'redloop://sign-in', RELEASE_CONSTANTS],
  ['Expo Go', 'exp://192.0.2.1:8081/--/sign-in', EXPO_GO_CONSTANTS],
])('%s receives its code at %s', async (_environment, redirectUri, constants) => {
  Object.assign(Constants, constants);

  const grant = await systemBrowser.requestAuthorization(ENDPOINT);

  expect(grant).toEqual({ code: 'code-1', codeVerifier: expect.any(String), redirectUri });
});

test('closing the page gives no grant', async () => {
  openAuthSession.mockResolvedValue({ type: WebBrowserResultType.CANCEL });

  expect(await systemBrowser.requestAuthorization(ENDPOINT)).toBeNull();
});

test('a redirect with another state is rejected', async () => {
  openAuthSession.mockResolvedValue({ type: 'success', url: 'redloop://sign-in?code=1&state=2' });

  await expect(systemBrowser.requestAuthorization(ENDPOINT)).rejects.toThrow('state_mismatch');
});

test('a link with the scheme of an app is not opened', async () => {
  await systemBrowser.openLink('redloop://sign-in');

  expect(Linking.openURL).not.toHaveBeenCalled();
});
