import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import ActionButton from './ActionButton';
import ConfirmSheet from '../layout/ConfirmSheet';

interface Props {
  /** Such as "walk". */
  recordName: string;
  message: string;
  onDelete: () => Promise<unknown>;
}

/** Asks before it deletes the record that the screen shows, then leaves the screen. */
export default function DeleteButton({ recordName, message, onDelete }: Props): ReactNode {
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ActionButton
        label={`Delete ${recordName}`}
        icon="trash-outline"
        variant="secondary"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={`Delete this ${recordName}?`}
          message={message}
          confirmLabel="Delete"
          onConfirm={() => onDelete().then(navigation.goBack)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
