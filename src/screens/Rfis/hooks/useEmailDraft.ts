import { type FormDraft, useFormDraft } from '../../../hooks/useFormDraft';

interface EmailValues {
  recipients: string[];
  /** They stay listed after they are unchecked. */
  typedAddresses: string[];
  addressText: string;
  /** The idempotency key. Every attempt uses the same one, since a response may have been lost. */
  emailId: string | null;
}

const EMPTY_EMAIL: EmailValues = {
  recipients: [],
  typedAddresses: [],
  addressText: '',
  emailId: null,
};

export function useEmailDraft(rfiId: string): FormDraft<EmailValues> {
  return useFormDraft(`rfi-email/${rfiId}`, EMPTY_EMAIL);
}
