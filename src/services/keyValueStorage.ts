import AsyncStorage from '@react-native-async-storage/async-storage';

export interface KeyValueStorage {
  readValue(key: string): Promise<string | null>;
  readValuesByPrefix(keyPrefix: string): Promise<string[]>;
  writeValue(key: string, value: string): Promise<void>;
  deleteValues(keys: string[]): Promise<void>;
}

export const keyValueStorage: KeyValueStorage = {
  readValue: (key) => AsyncStorage.getItem(key),

  async readValuesByPrefix(keyPrefix) {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    const entries = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
    return entries.flatMap(([, value]) => value ?? []);
  },

  writeValue: (key, value) => AsyncStorage.setItem(key, value),

  deleteValues: (keys) => AsyncStorage.multiRemove(keys),
};
