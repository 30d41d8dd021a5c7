import { type ReactNode, useState } from 'react';

import AddressSheet from './AddressSheet';
import type { ProjectContact } from '../../../api/generated/schema';
import AppIcon from '../../../components/content/AppIcon';
import CheckCircle from '../../../components/forms/CheckCircle';
import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import {
  deduplicateAddresses,
  findContact,
  hasAddress,
  isSameAddress,
} from '../../../domain/rfis/recipients';
import { useEmailDraft } from '../hooks/useEmailDraft';

interface Props {
  contacts: ProjectContact[];
  rfiId: string;
}

export default function RecipientList({ contacts, rfiId }: Props): ReactNode {
  const { values, updateValues } = useEmailDraft(rfiId);
  const [isAdding, setIsAdding] = useState(false);
  const { recipients, typedAddresses } = values;
  // `recipients` may hold a contact that the office has removed since.
  const addresses = [...contacts.map(({ email }) => email), ...typedAddresses, ...recipients];

  function renderAddress(address: string): ReactNode {
    const contact = findContact(contacts, address);
    const isChecked = hasAddress(recipients, address);
    const others = recipients.filter((recipient) => !isSameAddress(recipient, address));
    return (
      <ListRow
        key={address}
        title={contact?.name ?? address}
        subtitle={contact && (contact.role || contact.email)}
        leading={<CheckCircle isChecked={isChecked} />}
        isChecked={isChecked}
        onPress={() => updateValues({ recipients: isChecked ? others : [...others, address] })}
      />
    );
  }

  return (
    <>
      <RowGroup>
        {deduplicateAddresses(addresses).map(renderAddress)}
        <ListRow
          title="Add an email address"
          titleColor="accentText"
          leading={<AppIcon name="add-circle-outline" size={28} color="accentText" />}
          onPress={() => setIsAdding(true)}
        />
      </RowGroup>
      {isAdding && <AddressSheet rfiId={rfiId} onClose={() => setIsAdding(false)} />}
    </>
  );
}
