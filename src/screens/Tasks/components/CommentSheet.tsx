import { type ReactNode, useState } from 'react';

import ActionButton from '../../../components/buttons/ActionButton';
import LabeledInput from '../../../components/forms/LabeledInput';
import BottomSheet from '../../../components/layout/BottomSheet';
import { useServices, useWorkspace } from '../../../context/AppContext';
import { getCurrentTimestamp } from '../../../domain/dates';
import { getLengthError, MAX_TEXT_LENGTH } from '../../../domain/limits';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useFormDraft } from '../../../hooks/useFormDraft';

interface Props {
  projectId: string;
  taskId: string;
  onClose: () => void;
}

export default function CommentSheet({ projectId, taskId, onClose }: Props): ReactNode {
  const { generateId } = useServices();
  const { syncEngine } = useWorkspace();
  const { values, updateValues, deleteDraft } = useFormDraft(`task-comment/${taskId}`, {
    text: '',
  });
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const text = values.text.trim();
  const error = text === '' ? 'Write a comment first.' : getLengthError(text, MAX_TEXT_LENGTH);

  const [saveComment, isSaving] = useAsyncAction(async () => {
    setHasSubmitted(true);
    if (error) {
      return;
    }
    const comment = { id: generateId(), text, at: getCurrentTimestamp() };
    await syncEngine.saveOperation({
      type: 'addTaskComment',
      projectId,
      payload: { taskId, comment },
    });
    onClose();
    await deleteDraft();
  });

  return (
    <BottomSheet
      title="Add a comment"
      onClose={onClose}
      footer={<ActionButton label="Save" isBusy={isSaving} onPress={saveComment} />}
    >
      <LabeledInput
        label="Your comment"
        multiline
        autoFocus
        value={values.text}
        onChangeText={(nextText) => updateValues({ text: nextText })}
        error={hasSubmitted ? error : undefined}
      />
    </BottomSheet>
  );
}
