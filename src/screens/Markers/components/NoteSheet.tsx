import { type ReactNode, useState } from 'react';

import type { MarkerRecord } from '../../../api/generated/schema';
import NoteFormSheet, { type NoteAction } from '../../../components/forms/NoteFormSheet';
import { getNoteError, type NoteContent } from '../../../domain/notes';
import type { FormDraft } from '../../../hooks/useFormDraft';
import type { MarkerAdvance } from '../hooks/useMarkerAdvance';
import { useMarkerEvents } from '../hooks/useMarkerEvents';

interface Props {
  projectId: string;
  marker: MarkerRecord;
  draft: FormDraft<NoteContent>;
  advance: MarkerAdvance;
  onClose: () => void;
}

export default function NoteSheet({
  projectId,
  marker,
  draft,
  advance,
  onClose,
}: Props): ReactNode {
  // If a teammate reports the same step during typing, this must not become the step after it.
  const [markerWhenOpened] = useState(marker);
  const { createEvent, saveEvents } = useMarkerEvents(projectId);
  const noteAction: NoteAction = {
    label: 'Save note',
    saveNote: (note) => saveEvents([createEvent(marker, marker.phase, note)]),
  };
  const advanceAction: NoteAction = {
    label: 'Save and advance',
    saveNote: (note) => advance.advanceMarkers([markerWhenOpened], note),
  };
  return (
    <NoteFormSheet
      title="Add a note"
      inputLabel="Your note"
      draft={draft}
      error={getNoteError(draft.values, 'Write a note or add a photo first.')}
      actions={markerWhenOpened.phase === 'done' ? [noteAction] : [noteAction, advanceAction]}
      onClose={onClose}
    />
  );
}
