import { type ReactNode, useState } from 'react';

import LabeledInput from './LabeledInput';
import type { NoteContent } from '../../domain/notes';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { FormDraft } from '../../hooks/useFormDraft';
import { useValidation } from '../../hooks/useValidation';
import ActionButton from '../buttons/ActionButton';
import ButtonRow from '../buttons/ButtonRow';
import BottomSheet from '../layout/BottomSheet';
import PhotoAttachments from '../photos/PhotoAttachments';

export interface NoteAction {
  label: string;
  saveNote: (content: NoteContent) => Promise<unknown>;
}

interface Props {
  title: string;
  inputLabel: string;
  draft: FormDraft<NoteContent>;
  error: string | undefined;
  canAttachPhotos?: boolean;
  /** The last one is primary. */
  actions: NoteAction[];
  onClose: () => void;
}

/** A form of text and photos. It closes and deletes `draft` once an action succeeds. */
export default function NoteFormSheet({
  title,
  inputLabel,
  draft,
  error,
  canAttachPhotos = true,
  actions,
  onClose,
}: Props): ReactNode {
  const { note, photoKeys } = draft.values;
  const [isImporting, setIsImporting] = useState(false);
  const [validateForm, areErrorsShown] = useValidation(!error);

  const [submitForm, isSaving] = useAsyncAction(async (action: NoteAction) => {
    if (validateForm()) {
      await action.saveNote({ note: note.trim(), photoKeys });
      onClose();
      await draft.deleteDraft();
    }
  });

  const footer = (
    <ButtonRow>
      {actions.map((action) => (
        <ActionButton
          key={action.label}
          label={action.label}
          variant={action === actions.at(-1) ? 'primary' : 'secondary'}
          isBusy={isSaving || isImporting}
          onPress={() => submitForm(action)}
        />
      ))}
    </ButtonRow>
  );

  return (
    <BottomSheet title={title} onClose={onClose} footer={footer}>
      <LabeledInput
        label={inputLabel}
        multiline
        autoFocus={!canAttachPhotos}
        value={note}
        onChangeText={(nextNote) => draft.updateValues({ note: nextNote })}
        error={areErrorsShown ? error : undefined}
      />
      {canAttachPhotos && <PhotoAttachments draft={draft} onImportingChange={setIsImporting} />}
    </BottomSheet>
  );
}
