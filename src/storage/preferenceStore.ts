import { createStore, type StoreApi } from 'zustand/vanilla';

import { decodeStoredValue, encodeStoredValue } from './storedValue';
import type { KeyValueStorage } from '../services/keyValueStorage';
import type { ColorScheme } from '../theme/tokens';

const THEME_KEY = 'phone/theme';

export type ThemePreference = ColorScheme | 'auto';

export interface PreferenceState {
  theme: ThemePreference;
  loadPreferences(): Promise<void>;
  saveTheme(theme: ThemePreference): Promise<void>;
}

export type PreferenceStore = StoreApi<PreferenceState>;

export function createPreferenceStore(storage: KeyValueStorage): PreferenceStore {
  return createStore<PreferenceState>((set) => ({
    theme: 'auto',

    async loadPreferences() {
      const text = await storage.readValue(THEME_KEY);
      if (text !== null) {
        set({ theme: decodeStoredValue<ThemePreference>(text) });
      }
    },

    async saveTheme(theme) {
      await storage.writeValue(THEME_KEY, encodeStoredValue(theme));
      set({ theme });
    },
  }));
}
