import type { ReactNode } from 'react';

import NoteFormSheet from '../../../components/forms/NoteFormSheet';
import { useServices, useWorkspace } from '../../../context/AppContext';
import { getCurrentTimestamp } from '../../../domain/dates';
import { EMPTY_NOTE, getNoteError, type NoteContent } from '../../../domain/notes';
import { useFormDraft } from '../../../hooks/useFormDraft';

interface Props {
  projectId: string;
  taskId: string;
  onClose: () => void;
}

export default function CommentSheet({ projectId, taskId, onClose }: Props): ReactNode {
  const { generateId } = useServices();
  const { syncEngine } = useWorkspace();
  const draft = useFormDraft(`task-comment/${taskId}`, EMPTY_NOTE);

  function saveComment({ note }: NoteContent): Promise<string> {
    const comment = { id: generateId(), text: note, at: getCurrentTimestamp() };
    const payload = { taskId, comment };
    return syncEngine.saveOperation({ type: 'addTaskComment', projectId, payload });
  }

  return (
    <NoteFormSheet
      title="Add a comment"
      inputLabel="Your comment"
      draft={draft}
      error={getNoteError(draft.values, 'Write a comment first.')}
      canAttachPhotos={false}
      actions={[{ label: 'Save', saveNote: saveComment }]}
      onClose={onClose}
    />
  );
}
