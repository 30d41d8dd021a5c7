import { createStore, type StoreApi } from 'zustand/vanilla';

import { createCredentialStorage, type UserTokens } from './credentialStorage';
import {
  AUTHORIZATION_PATH,
  exchangeAuthorizationCode,
  getCurrentUser,
  revokeSession,
  rotateRefreshToken,
} from '../api/endpoints/auth';
import type { UserProfile } from '../api/generated/schema';
import { createHttpClient } from '../api/httpClient';
import type { Authorizer } from '../api/interceptors/authorization';
import { getFailureCode, RequestError } from '../api/RequestError';
import type { DeviceServices } from '../services/deviceServices';

export interface SessionState {
  /** `expired` keeps `user`, so that a walk in progress can go on until it is closed. */
  status: 'loading' | 'signedOut' | 'signedIn' | 'expired';
  user: UserProfile | null;
  isCapturingWalk: boolean;
  /** How often a password was entered since the app started. */
  signInCount: number;
  restoreSession(): Promise<void>;
  signIn(): Promise<void>;
  signOut(): Promise<void>;
  refreshProfile(): Promise<void>;
  /** The authorizer refuses to act for any other user, so queued work never changes its author. */
  createAuthorizer(userId: string): Authorizer;
}

export type SessionStore = StoreApi<SessionState>;

type SessionServices = Pick<
  DeviceServices,
  'serverUrl' | 'httpAdapter' | 'keyValueStorage' | 'secureStorage' | 'systemBrowser'
>;

export function createSessionStore(services: SessionServices): SessionStore {
  const credentialStorage = createCredentialStorage(services);
  const anonymousHttp = createHttpClient(services);
  let tokens: UserTokens | null = null;
  let refreshInFlight: Promise<void> | null = null;

  function getUserTokens(userId: string): UserTokens {
    if (tokens?.userId !== userId) {
      throw new RequestError('refresh_token_rejected', `userId=${userId} is not signed in`);
    }
    return tokens;
  }

  return createStore<SessionState>((set, get) => {
    async function rotateTokens(previousTokens: UserTokens): Promise<void> {
      const { userId, refreshToken } = previousTokens;
      try {
        const nextTokens = {
          userId,
          ...(await rotateRefreshToken(anonymousHttp, { refreshToken })),
        };
        // Store before use: using an unstored token would invalidate the stored one.
        if (tokens === previousTokens) {
          await credentialStorage.saveTokens(nextTokens);
        }
        if (tokens === previousTokens) {
          tokens = nextTokens;
        }
      } catch (error) {
        if (getFailureCode(error) === 'refresh_token_rejected' && tokens === previousTokens) {
          tokens = null;
          set({ status: 'expired' });
          await credentialStorage.deleteSession();
        }
        throw error;
      }
    }

    async function updateProfile(user: UserProfile): Promise<void> {
      if (tokens?.userId === user.id) {
        set({ user });
        await credentialStorage.saveProfile(user);
      }
    }

    return {
      status: 'loading',
      user: null,
      isCapturingWalk: false,
      signInCount: 0,

      async restoreSession() {
        const session = await credentialStorage.loadSession();
        tokens = session?.tokens ?? null;
        set({ status: session ? 'signedIn' : 'signedOut', user: session?.user ?? null });
      },

      async signIn() {
        const grant = await services.systemBrowser.requestAuthorization(
          services.serverUrl + AUTHORIZATION_PATH,
        );
        if (!grant) {
          return;
        }
        const tokenPair = await exchangeAuthorizationCode(anonymousHttp, grant);
        const user = await getCurrentUser(anonymousHttp, tokenPair.accessToken);
        const userTokens = { userId: user.id, ...tokenPair };
        await credentialStorage.saveProfile(user);
        await credentialStorage.saveTokens(userTokens);
        tokens = userTokens;
        set({ status: 'signedIn', user, signInCount: get().signInCount + 1 });
      },

      async signOut() {
        const refreshToken = tokens?.refreshToken;
        tokens = null;
        set({ status: 'signedOut', user: null });
        if (refreshToken) {
          // Signing out works without signal; the server then lets the session expire.
          revokeSession(anonymousHttp, { refreshToken }).catch(() => undefined);
        }
        await credentialStorage.deleteSession();
      },

      async refreshProfile() {
        if (tokens) {
          const http = createHttpClient(services, get().createAuthorizer(tokens.userId));
          await updateProfile(await getCurrentUser(http));
        }
      },

      createAuthorizer: (userId) => ({
        getAccessToken: () => getUserTokens(userId).accessToken,

        async refreshAccessToken() {
          refreshInFlight ??= rotateTokens(getUserTokens(userId)).finally(() => {
            refreshInFlight = null;
          });
          await refreshInFlight;
        },

        onCompanyInactive() {
          const { user } = get();
          if (user?.id === userId) {
            const company = { ...user.company, active: false };
            updateProfile({ ...user, company }).catch(() => undefined);
          }
        },
      }),
    };
  });
}
