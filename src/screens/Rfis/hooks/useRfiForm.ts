import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { MarkerRecord, RfiPosition } from '../../../api/generated/schema';
import { useServices, useWorkspace } from '../../../context/AppContext';
import { getCurrentTimestamp } from '../../../domain/dates';
import type { ProjectData } from '../../../domain/projectData';
import {
  buildRfiPosition,
  getQuestionError,
  getSubjectError,
} from '../../../domain/rfis/rfiInputs';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useFormDraft } from '../../../hooks/useFormDraft';
import { useValidation } from '../../../hooks/useValidation';
import type { RootRoutes, SheetPosition } from '../../../navigation/routes';
import type { DraftStatus } from '../../../storage/draftStore';

interface RfiValues {
  subject: string;
  question: string;
  position?: SheetPosition;
}

interface RfiForm {
  marker: MarkerRecord | undefined;
  position: RfiPosition | null;
  values: RfiValues;
  errors: { subject?: string; question?: string };
  draftStatus: DraftStatus | undefined;
  isSaving: boolean;
  updateValues: (fields: Partial<RfiValues>) => void;
  movePin: (position: SheetPosition) => void;
  saveRfi: () => Promise<void>;
  discardDraft: () => Promise<void>;
}

const EMPTY_RFI: RfiValues = { subject: '', question: '' };

export function useRfiForm(project: ProjectData, params: RootRoutes['NewRfi']): RfiForm {
  const { projectId, markerId } = params;
  const navigation = useNavigation();
  const { generateId } = useServices();
  const { syncEngine } = useWorkspace();
  const draft = useFormDraft(`new-rfi/${markerId ?? projectId}`, EMPTY_RFI);
  const [pickedPosition, setPickedPosition] = useState(params.position ?? draft.values.position);
  const marker = project.markers.find(({ id }) => id === markerId);
  const position = buildRfiPosition(project.sheets, marker ?? pickedPosition);
  const { subject, question } = draft.values;
  const errors = { subject: getSubjectError(subject), question: getQuestionError(question) };
  const [validateForm, areErrorsShown] = useValidation(!errors.subject && !errors.question);

  const [saveRfi, isSaving] = useAsyncAction(async () => {
    if (!validateForm()) {
      return;
    }
    const rfi = {
      id: generateId(),
      subject: subject.trim(),
      question: question.trim(),
      markerId: marker?.id ?? null,
      position,
      raisedAt: getCurrentTimestamp(),
    };
    await syncEngine.saveOperation({ type: 'createRfi', projectId, payload: { rfi } });
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.replace('RfiDetail', { projectId, rfiId: rfi.id }));
    }
    await draft.deleteDraft();
  });

  function movePin(nextPosition: SheetPosition): void {
    setPickedPosition(nextPosition);
    // A position alone starts no draft, or the next RFI would skip the picker.
    if (draft.status) {
      draft.updateValues({ position: nextPosition });
    }
  }

  return {
    marker,
    position,
    values: draft.values,
    errors: areErrorsShown ? errors : {},
    draftStatus: draft.status,
    isSaving,
    updateValues: (fields) => draft.updateValues({ position: pickedPosition, ...fields }),
    movePin,
    saveRfi,
    discardDraft: () => draft.deleteDraft().then(navigation.goBack),
  };
}
