import type { KeyValueStorage } from '../../services/keyValueStorage';
import type { SecureStorage } from '../../services/secureStorage';

export class FakeKeyValueStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  failsReads = false;
  failsWrites = false;

  async readValue(key: string) {
    throwIfFailing(this.failsReads);
    return this.values.get(key) ?? null;
  }

  async readValuesByPrefix(keyPrefix: string) {
    throwIfFailing(this.failsReads);
    return [...this.values].filter(([key]) => key.startsWith(keyPrefix)).map(([, value]) => value);
  }

  async writeValue(key: string, value: string) {
    throwIfFailing(this.failsWrites);
    this.values.set(key, value);
  }

  async deleteValues(keys: string[]) {
    throwIfFailing(this.failsWrites);
    keys.forEach((key) => this.values.delete(key));
  }
}

export class FakeSecureStorage implements SecureStorage {
  readonly secrets = new Map<string, string>();
  failsWrites = false;

  readSecret = async (key: string) => this.secrets.get(key) ?? null;

  writeSecret = async (key: string, value: string) => {
    throwIfFailing(this.failsWrites);
    this.secrets.set(key, value);
  };

  deleteSecret = async (key: string) => {
    throwIfFailing(this.failsWrites);
    this.secrets.delete(key);
  };
}

export class SimulatedStorageError extends Error {}

export function throwIfFailing(isFailing: boolean) {
  if (isFailing) {
    throw new SimulatedStorageError('Simulated storage failure');
  }
}
