import { type ReactNode, useState } from 'react';

import { deleteConversation, renameConversation } from '../../../api/endpoints/assistant';
import type { ConversationRecord } from '../../../api/generated/schema';
import ActionButton from '../../../components/buttons/ActionButton';
import ButtonRow from '../../../components/buttons/ButtonRow';
import AppText from '../../../components/content/AppText';
import FieldError from '../../../components/forms/FieldError';
import LabeledInput from '../../../components/forms/LabeledInput';
import BottomSheet from '../../../components/layout/BottomSheet';
import { useWorkspace } from '../../../context/AppContext';
import { getRequiredTextError, MAX_TITLE_LENGTH } from '../../../domain/limits';
import { useFormDraft } from '../../../hooks/useFormDraft';
import { useAssistantInvalidation } from '../../../query/useAssistant';
import { useRequestAction } from '../hooks/useRequestAction';

interface Props {
  conversation: ConversationRecord;
  onClose: () => void;
}

/** Renames or deletes. Both steps render the same BottomSheet, because iOS cannot swap two. */
export default function ConversationSheet({ conversation, onClose }: Props): ReactNode {
  const { http } = useWorkspace();
  const { invalidateConversationList } = useAssistantInvalidation();
  const { values, updateValues, deleteDraft } = useFormDraft(
    `conversation-title/${conversation.id}`,
    { title: conversation.title },
  );
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const title = values.title.trim();
  const titleError = getRequiredTextError(title, MAX_TITLE_LENGTH, 'Write a name first.');

  async function completeChange(): Promise<void> {
    await invalidateConversationList();
    onClose();
    await deleteDraft();
  }

  const [saveTitle, isSaving, saveError] = useRequestAction(() =>
    renameConversation(http, conversation.id, { title }).then(completeChange),
  );
  const [confirmDelete, isDeleting, deleteError] = useRequestAction(() =>
    deleteConversation(http, conversation.id).then(completeChange),
  );

  if (isConfirmingDelete) {
    const deleteButtons = (
      <ButtonRow>
        <ActionButton label="Cancel" variant="secondary" onPress={onClose} />
        <ActionButton label="Delete" isBusy={isDeleting} onPress={confirmDelete} />
      </ButtonRow>
    );
    return (
      <BottomSheet title="Delete this conversation?" onClose={onClose} footer={deleteButtons}>
        <AppText>
          “{conversation.title}” also disappears from the web. This can’t be undone.
        </AppText>
        <FieldError message={deleteError} />
      </BottomSheet>
    );
  }
  const renameButtons = (
    <ButtonRow>
      <ActionButton
        label="Delete"
        icon="trash-outline"
        variant="secondary"
        onPress={() => setIsConfirmingDelete(true)}
      />
      <ActionButton
        label="Rename"
        isDisabled={titleError !== undefined}
        isBusy={isSaving}
        onPress={saveTitle}
      />
    </ButtonRow>
  );
  return (
    <BottomSheet title="Edit conversation" onClose={onClose} footer={renameButtons}>
      <LabeledInput
        label="Name"
        value={values.title}
        onChangeText={(nextTitle) => updateValues({ title: nextTitle })}
        error={titleError ?? saveError}
      />
    </BottomSheet>
  );
}
