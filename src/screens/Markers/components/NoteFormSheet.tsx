import { type ReactNode, useState } from 'react';

import ActionButton from '../../../components/buttons/ActionButton';
import ButtonRow from '../../../components/buttons/ButtonRow';
import LabeledInput from '../../../components/forms/LabeledInput';
import BottomSheet from '../../../components/layout/BottomSheet';
import PhotoAttachments from '../../../components/photos/PhotoAttachments';
import type { MarkerNote } from '../../../domain/markers/markerEvents';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { FormDraft } from '../../../hooks/useFormDraft';

export interface NoteAction {
  label: string;
  saveNote: (note: MarkerNote) => Promise<unknown>;
}

interface Props {
  title: string;
  inputLabel: string;
  draft: FormDraft<MarkerNote>;
  error: string | undefined;
  /** The last one is primary. */
  actions: NoteAction[];
  onClose: () => void;
}

/** The text and photos of a note, an advance or a step-back. */
export default function NoteFormSheet({
  title,
  inputLabel,
  draft,
  error,
  actions,
  onClose,
}: Props): ReactNode {
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [submitForm, isSaving] = useAsyncAction(async (action: NoteAction) => {
    setHasSubmitted(true);
    if (!error) {
      await action.saveNote(draft.values);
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
          isBusy={isSaving}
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
        value={draft.values.note}
        onChangeText={(note) => draft.updateValues({ note })}
        error={hasSubmitted ? error : undefined}
      />
      <PhotoAttachments
        photoKeys={draft.values.photoKeys}
        onChange={(photoKeys) => draft.updateValues({ photoKeys })}
      />
    </BottomSheet>
  );
}
