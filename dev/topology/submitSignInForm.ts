import { createHash, randomBytes } from 'node:crypto';

import axios from 'axios';

import { httpAgent } from './httpAgent';
import type { AuthorizationCodeGrant } from '../../src/api/generated/schema';

const TEST_PASSWORD = 'redloop-dev-password';
const REDIRECT_URI = 'redloop://sign-in';

/** Does what a seeded user and the system browser do in the PKCE flow. */
export async function submitSignInForm(
  authorizationEndpoint: string,
  email: string,
): Promise<AuthorizationCodeGrant> {
  const codeVerifier = randomBytes(32).toString('base64url');
  const form = new URLSearchParams({ email, password: TEST_PASSWORD });
  const response = await axios.post(authorizationEndpoint, form, {
    params: {
      redirect_uri: REDIRECT_URI,
      state: 'state',
      code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
      code_challenge_method: 'S256',
    },
    httpAgent,
    proxy: false,
    maxRedirects: 0,
    validateStatus: (status) => status === 303,
  });
  const code = new URL(response.headers.location).searchParams.get('code') ?? '';
  return { code, codeVerifier, redirectUri: REDIRECT_URI };
}
