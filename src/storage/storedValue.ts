/** Raising this needs a migration in `decodeStoredValue`: stored work must open in every release. */
const FORMAT_VERSION = 1;

export function encodeStoredValue(value: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, value });
}

export function decodeStoredValue<Value>(text: string): Value {
  const { formatVersion, value } = JSON.parse(text) as { formatVersion: number; value: Value };
  if (formatVersion !== FORMAT_VERSION) {
    throw new Error(`formatVersion=${formatVersion} is not FORMAT_VERSION=${FORMAT_VERSION}`);
  }
  return value;
}
