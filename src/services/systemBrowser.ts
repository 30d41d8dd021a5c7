import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import { Linking } from 'react-native';

import type { AuthorizationCodeGrant } from '../api/generated/schema';

export interface SystemBrowser {
  /** Runs the PKCE flow. Resolves to null if the user closes the page. */
  requestAuthorization(authorizationEndpoint: string): Promise<AuthorizationCodeGrant | null>;
  /** Ignores any URL that is not a web, email or phone link. */
  openLink(url: string): Promise<void>;
}

const ALLOWED_LINK_PATTERN = /^(https?|mailto|tel):/i;

export const systemBrowser: SystemBrowser = {
  async requestAuthorization(authorizationEndpoint) {
    const redirectUri = makeRedirectUri({ scheme: 'redloop', path: 'sign-in' });
    const request = new AuthRequest({ clientId: 'redloop', redirectUri });
    const result = await request.promptAsync(
      { authorizationEndpoint },
      { preferEphemeralSession: true },
    );
    if (result.type === 'error') {
      throw new Error(`Authorization failed with error=${result.error?.code}`);
    }
    if (result.type !== 'success' || !result.params.code || !request.codeVerifier) {
      return null;
    }
    return { code: result.params.code, codeVerifier: request.codeVerifier, redirectUri };
  },

  async openLink(url) {
    if (ALLOWED_LINK_PATTERN.test(url)) {
      await Linking.openURL(url);
    }
  },
};
