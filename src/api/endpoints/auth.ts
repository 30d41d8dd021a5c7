import type { AxiosResponse } from 'axios';

import type {
  AuthorizationCodeGrant,
  RefreshTokenGrant,
  TokenPair,
  UserProfile,
} from '../generated/schema';
import type { HttpClient } from '../httpClient';
import { RequestError } from '../RequestError';

export const AUTHORIZATION_PATH = '/auth/authorize';

export async function exchangeAuthorizationCode(
  http: HttpClient,
  grant: AuthorizationCodeGrant,
): Promise<TokenPair> {
  return requireField(await http.post<TokenPair>('/auth/token', grant), 'refreshToken');
}

export async function rotateRefreshToken(
  http: HttpClient,
  grant: RefreshTokenGrant,
): Promise<TokenPair> {
  return requireField(await http.post<TokenPair>('/auth/refresh', grant), 'refreshToken');
}

export async function revokeSession(http: HttpClient, grant: RefreshTokenGrant): Promise<void> {
  await http.post('/auth/revoke', grant);
}

/** `accessToken` is for a client that has no session yet. */
export async function getCurrentUser(http: HttpClient, accessToken?: string): Promise<UserProfile> {
  const headers = accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
  return requireField(await http.get<UserProfile>('/me', { headers }), 'company');
}

// These bodies replace the stored session, which a proxy's own JSON must never do.
function requireField<Body>(
  { data, config }: AxiosResponse<Body>,
  name: keyof Body & string,
): Body {
  if (!data?.[name]) {
    throw new RequestError('unreachable', `Response of url=${config.url} has no ${name}`);
  }
  return data;
}
