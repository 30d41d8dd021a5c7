import type {
  AuthorizationCodeGrant,
  RefreshTokenGrant,
  TokenPair,
  UserProfile,
} from '../generated/schema';
import type { HttpClient } from '../httpClient';

export const AUTHORIZATION_PATH = '/auth/authorize';

export async function exchangeAuthorizationCode(
  http: HttpClient,
  grant: AuthorizationCodeGrant,
): Promise<TokenPair> {
  return (await http.post<TokenPair>('/auth/token', grant)).data;
}

export async function rotateRefreshToken(
  http: HttpClient,
  grant: RefreshTokenGrant,
): Promise<TokenPair> {
  return (await http.post<TokenPair>('/auth/refresh', grant)).data;
}

export async function revokeSession(http: HttpClient, grant: RefreshTokenGrant): Promise<void> {
  await http.post('/auth/revoke', grant);
}

/** `accessToken` is for a client that has no session yet. */
export async function getCurrentUser(http: HttpClient, accessToken?: string): Promise<UserProfile> {
  const headers = accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
  return (await http.get<UserProfile>('/me', { headers })).data;
}
