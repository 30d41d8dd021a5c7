import type { ProjectContact } from '../../api/generated/schema';
import { MAX_RECIPIENT_COUNT } from '../limits';

const MAX_ADDRESS_LENGTH = 254;
// Catches typing errors. The server applies the full rules.
const ADDRESS_PATTERN =
  /^[\w!#$%&'*+/=^{|}~-]+(\.[\w!#$%&'*+/=^{|}~-]+)*@([a-z\d-]+\.)+[a-z][a-z\d-]+$/i;

export function splitAddresses(text: string): string[] {
  return text.split(/[\s,;]+/).filter(Boolean);
}

export function isSameAddress(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase();
}

export function hasAddress(addresses: string[], address: string): boolean {
  return addresses.some((candidate) => isSameAddress(candidate, address));
}

/** Ignores letter case and keeps the first spelling. */
export function deduplicateAddresses(addresses: string[]): string[] {
  const addressesByKey = new Map<string, string>();
  for (const address of addresses) {
    const key = address.toLowerCase();
    addressesByKey.set(key, addressesByKey.get(key) ?? address);
  }
  return [...addressesByKey.values()];
}

export function findContact(
  contacts: ProjectContact[],
  address: string,
): ProjectContact | undefined {
  return contacts.find(({ email }) => isSameAddress(email, address));
}

/** Lists a contact by name, and anyone else by address. */
export function formatRecipients(addresses: string[], contacts: ProjectContact[]): string {
  return addresses.map((address) => findContact(contacts, address)?.name ?? address).join(', ');
}

export function getAddressError(addresses: string[]): string | undefined {
  if (addresses.length === 0) {
    return 'Type an email address.';
  }
  const invalidAddress = addresses.find(
    (address) => address.length > MAX_ADDRESS_LENGTH || !ADDRESS_PATTERN.test(address),
  );
  return invalidAddress && `“${invalidAddress}” isn’t an email address.`;
}

export function getRecipientCountError(recipients: string[]): string | undefined {
  const excessCount = recipients.length - MAX_RECIPIENT_COUNT;
  if (excessCount > 0) {
    return `An email goes to at most ${MAX_RECIPIENT_COUNT} recipients. Remove ${excessCount}.`;
  }
  return recipients.length === 0 ? 'Pick at least one recipient.' : undefined;
}
