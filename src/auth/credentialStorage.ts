import type { TokenPair, UserProfile } from '../api/generated/schema';
import type { DeviceServices } from '../services/deviceServices';
import { createMutex } from '../storage/mutex';
import { decodeStoredValue, encodeStoredValue } from '../storage/storedValue';

const TOKENS_KEY = 'session.tokens';
const PROFILE_KEY = 'session/profile';

export interface UserTokens extends TokenPair {
  userId: string;
}

interface CredentialStorage {
  loadSession(): Promise<{ tokens: UserTokens; user: UserProfile } | null>;
  saveTokens(tokens: UserTokens): Promise<void>;
  saveProfile(user: UserProfile): Promise<void>;
  deleteSession(): Promise<void>;
}

export function createCredentialStorage({
  keyValueStorage,
  secureStorage,
}: Pick<DeviceServices, 'keyValueStorage' | 'secureStorage'>): CredentialStorage {
  // Without it, a refresh that is being stored could outlast a sign-out.
  const runExclusively = createMutex();

  // Either deletion alone ends the session, so a failure of one must not skip the other.
  async function deleteSession(): Promise<void> {
    await secureStorage
      .deleteSecret(TOKENS_KEY)
      .finally(() => keyValueStorage.deleteValues([PROFILE_KEY]));
  }

  return {
    async loadSession() {
      const tokensText = await secureStorage.readSecret(TOKENS_KEY);
      if (tokensText === null) {
        return null;
      }
      const tokens = decodeStoredValue<UserTokens>(tokensText);
      const profileText = await keyValueStorage.readValue(PROFILE_KEY);
      const user = profileText === null ? null : decodeStoredValue<UserProfile>(profileText);
      // The iOS keychain survives an uninstall. The profile does not, so it is the install marker.
      if (user?.id !== tokens.userId) {
        await deleteSession();
        return null;
      }
      return { tokens, user };
    },

    saveTokens: (tokens) =>
      runExclusively(() => secureStorage.writeSecret(TOKENS_KEY, encodeStoredValue(tokens))),

    saveProfile: (user) =>
      runExclusively(() => keyValueStorage.writeValue(PROFILE_KEY, encodeStoredValue(user))),

    deleteSession: () => runExclusively(deleteSession),
  };
}
