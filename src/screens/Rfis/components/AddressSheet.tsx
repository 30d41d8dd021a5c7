import type { ReactNode } from 'react';

import ActionButton from '../../../components/buttons/ActionButton';
import LabeledInput from '../../../components/forms/LabeledInput';
import BottomSheet from '../../../components/layout/BottomSheet';
import {
  deduplicateAddresses,
  getAddressError,
  getRecipientCountError,
  splitAddresses,
} from '../../../domain/rfis/recipients';
import { useValidation } from '../../../hooks/useValidation';
import { useEmailDraft } from '../hooks/useEmailDraft';

interface Props {
  rfiId: string;
  onClose: () => void;
}

export default function AddressSheet({ rfiId, onClose }: Props): ReactNode {
  const { values, updateValues } = useEmailDraft(rfiId);
  const addresses = splitAddresses(values.addressText);
  const recipients = deduplicateAddresses([...values.recipients, ...addresses]);
  const error = getAddressError(addresses) ?? getRecipientCountError(recipients);
  const [validateForm, areErrorsShown] = useValidation(!error);

  function addAddresses(): void {
    if (validateForm()) {
      const typedAddresses = [...values.typedAddresses, ...addresses];
      updateValues({ recipients, typedAddresses, addressText: '' });
      onClose();
    }
  }

  return (
    <BottomSheet
      title="Add a recipient"
      onClose={onClose}
      footer={<ActionButton label="Add" onPress={addAddresses} />}
    >
      <LabeledInput
        label="Email address"
        placeholder="name@company.com"
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="done"
        value={values.addressText}
        onChangeText={(addressText) => updateValues({ addressText })}
        onSubmitEditing={addAddresses}
        error={areErrorsShown ? error : undefined}
      />
    </BottomSheet>
  );
}
