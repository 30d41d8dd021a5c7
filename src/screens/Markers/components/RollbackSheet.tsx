import { type ReactNode, useState } from 'react';

import type { MarkerRecord } from '../../../api/generated/schema';
import NoteFormSheet from '../../../components/forms/NoteFormSheet';
import { getRollbackReasonError } from '../../../domain/markers/markerValidation';
import { getPhaseLabel, getPreviousPhase } from '../../../domain/markers/phases';
import { EMPTY_NOTE } from '../../../domain/notes';
import { useFormDraft } from '../../../hooks/useFormDraft';
import { useMarkerEvents } from '../hooks/useMarkerEvents';

interface Props {
  projectId: string;
  marker: MarkerRecord;
  onClose: () => void;
}

export default function RollbackSheet({
  projectId,
  marker: currentMarker,
  onClose,
}: Props): ReactNode {
  // The reason concerns the phase that the lead saw, even if a pull changes it during typing.
  const [marker] = useState(currentMarker);
  const { createEvent, saveEvents } = useMarkerEvents(projectId);
  const draft = useFormDraft(`marker-rollback/${marker.id}`, EMPTY_NOTE);
  const toPhase = marker.phase && getPreviousPhase(marker.phase);
  return (
    <NoteFormSheet
      title={`Step back to ${getPhaseLabel(toPhase)}`}
      inputLabel="Reason"
      draft={draft}
      error={getRollbackReasonError(draft.values.note)}
      actions={[
        {
          label: 'Save and step back',
          saveNote: (note) => saveEvents([createEvent(marker, toPhase, note)]),
        },
      ]}
      onClose={onClose}
    />
  );
}
