import type { ReactNode } from 'react';

import { addCompanyMemory } from '../../../api/endpoints/assistant';
import type { MemoryKind } from '../../../api/generated/schema';
import ActionButton from '../../../components/buttons/ActionButton';
import AppIcon from '../../../components/content/AppIcon';
import AppText from '../../../components/content/AppText';
import SectionLabel from '../../../components/content/SectionLabel';
import FieldError from '../../../components/forms/FieldError';
import LabeledInput from '../../../components/forms/LabeledInput';
import SegmentedControl from '../../../components/forms/SegmentedControl';
import BottomSheet from '../../../components/layout/BottomSheet';
import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import { useServices, useWorkspace } from '../../../context/AppContext';
import { getRequiredTextError, MAX_TEXT_LENGTH } from '../../../domain/limits';
import { showSuccessNotice } from '../../../hooks/notices';
import { useFormDraft } from '../../../hooks/useFormDraft';
import { useValidation } from '../../../hooks/useValidation';
import { useAssistantInvalidation } from '../../../query/useAssistant';
import { useRequestAction } from '../hooks/useRequestAction';

interface Props {
  draftKey: string;
  /** Lines that the user can take instead of typing. */
  lines?: string[];
  onClose: () => void;
}

interface MemoryDraft {
  /** Kept until the next edit, so that saving again after a lost response adds only one entry. */
  id: string | null;
  kind: MemoryKind;
  text: string;
}

const INITIAL_DRAFT: MemoryDraft = { id: null, kind: 'standard', text: '' };

const KIND_TEXTS: Record<MemoryKind, { placeholder: string; notice: string }> = {
  standard: { placeholder: 'How your company does it', notice: 'Saved as a company standard' },
  ahj_note: { placeholder: 'Which AHJ, and what it asks for', notice: 'Saved as an AHJ note' },
};

export default function MemorySheet({ draftKey, lines = [], onClose }: Props): ReactNode {
  const { generateId } = useServices();
  const { http } = useWorkspace();
  const { invalidateCompanyMemory } = useAssistantInvalidation();
  const { values, updateValues, deleteDraft } = useFormDraft(draftKey, INITIAL_DRAFT);
  const text = values.text.trim();
  const error = getRequiredTextError(text, MAX_TEXT_LENGTH, 'Write it down first.');
  const [validateForm, areErrorsShown] = useValidation(!error);

  const [saveMemory, isSaving, saveError] = useRequestAction(async () => {
    if (!validateForm()) {
      return;
    }
    const id = values.id ?? generateId();
    updateValues({ id });
    await addCompanyMemory(http, { id, kind: values.kind, text });
    await invalidateCompanyMemory();
    onClose();
    showSuccessNotice(KIND_TEXTS[values.kind].notice);
    await deleteDraft();
  });

  const footer = (
    <>
      <FieldError message={saveError} />
      <ActionButton label="Save" isBusy={isSaving} onPress={saveMemory} />
    </>
  );
  return (
    <BottomSheet title="Save for the whole company" onClose={onClose} footer={footer}>
      <SegmentedControl
        label="Kind"
        value={values.kind}
        onChange={(kind) => updateValues({ kind, id: null })}
        options={[
          { value: 'standard', label: 'Company standard' },
          { value: 'ahj_note', label: 'AHJ note' },
        ]}
      />
      <LabeledInput
        label="What to remember"
        placeholder={KIND_TEXTS[values.kind].placeholder}
        multiline
        value={values.text}
        onChangeText={(nextText) => updateValues({ text: nextText, id: null })}
        error={areErrorsShown ? error : undefined}
      />
      <AppText variant="secondary">The assistant uses this in everyone’s answers.</AppText>
      {text === '' && lines.length > 0 && (
        <>
          <SectionLabel title="Or take a line from the answer" />
          <RowGroup>
            {lines.map((line) => (
              <ListRow
                key={line}
                title={line}
                trailing={<AppIcon name="add-circle-outline" color="accentText" />}
                onPress={() => updateValues({ text: line, id: null })}
              />
            ))}
          </RowGroup>
        </>
      )}
    </BottomSheet>
  );
}
