import type { ReactNode } from 'react';

import NoteFormSheet from '../../../components/forms/NoteFormSheet';
import { useServices, useWorkspace } from '../../../context/AppContext';
import { getCurrentTimestamp } from '../../../domain/dates';
import { EMPTY_NOTE, getNoteError, type NoteContent } from '../../../domain/notes';
import { useFormDraft } from '../../../hooks/useFormDraft';

interface Props {
  projectId: string;
  rfiId: string;
  onClose: () => void;
}

export default function ResponseSheet({ projectId, rfiId, onClose }: Props): ReactNode {
  const { generateId } = useServices();
  const { syncEngine } = useWorkspace();
  const draft = useFormDraft(`rfi-response/${rfiId}`, EMPTY_NOTE);

  function saveResponse({ note, photoKeys }: NoteContent): Promise<string> {
    const response = { id: generateId(), text: note, photoKeys, at: getCurrentTimestamp() };
    const payload = { rfiId, response };
    return syncEngine.saveOperation({ type: 'addRfiResponse', projectId, payload });
  }

  return (
    <NoteFormSheet
      title="Respond"
      inputLabel="Your response"
      draft={draft}
      error={getNoteError(draft.values, 'Write a response or add a photo.')}
      actions={[{ label: 'Save', saveNote: saveResponse }]}
      onClose={onClose}
    />
  );
}
