import { type ReactNode, useState } from 'react';

import ActionButton from '../../../components/buttons/ActionButton';
import LabeledInput from '../../../components/forms/LabeledInput';
import BottomSheet from '../../../components/layout/BottomSheet';
import PhotoAttachments from '../../../components/photos/PhotoAttachments';
import { useServices, useWorkspace } from '../../../context/AppContext';
import { getCurrentTimestamp } from '../../../domain/dates';
import { getResponseError } from '../../../domain/rfis/rfiInputs';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useFormDraft } from '../../../hooks/useFormDraft';

interface Props {
  projectId: string;
  rfiId: string;
  onClose: () => void;
}

const EMPTY_RESPONSE = { text: '', photoKeys: [] as string[] };

export default function ResponseSheet({ projectId, rfiId, onClose }: Props): ReactNode {
  const { generateId } = useServices();
  const { syncEngine } = useWorkspace();
  const draft = useFormDraft(`rfi-response/${rfiId}`, EMPTY_RESPONSE);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { text, photoKeys } = draft.values;
  const error = getResponseError(text, photoKeys);

  const [saveResponse, isSaving] = useAsyncAction(async () => {
    setHasSubmitted(true);
    if (error) {
      return;
    }
    const response = { id: generateId(), text: text.trim(), photoKeys, at: getCurrentTimestamp() };
    const payload = { rfiId, response };
    await syncEngine.saveOperation({ type: 'addRfiResponse', projectId, payload });
    onClose();
    await draft.deleteDraft();
  });

  return (
    <BottomSheet
      title="Respond"
      onClose={onClose}
      footer={<ActionButton label="Save" isBusy={isSaving} onPress={saveResponse} />}
    >
      <LabeledInput
        label="Your response"
        multiline
        value={text}
        onChangeText={(nextText) => draft.updateValues({ text: nextText })}
        error={hasSubmitted ? error : undefined}
      />
      <PhotoAttachments
        photoKeys={photoKeys}
        onChange={(nextPhotoKeys) => draft.updateValues({ photoKeys: nextPhotoKeys })}
      />
    </BottomSheet>
  );
}
