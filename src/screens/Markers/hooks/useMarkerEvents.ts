import type { MarkerEventInput, MarkerRecord, Phase } from '../../../api/generated/schema';
import { useServices, useWorkspace } from '../../../context/AppContext';
import { getCurrentTimestamp } from '../../../domain/dates';
import { buildEventInput } from '../../../domain/markers/markerEvents';
import type { NoteContent } from '../../../domain/notes';

interface MarkerEvents {
  createEvent: (marker: MarkerRecord, toPhase: Phase | null, note: NoteContent) => MarkerEventInput;
  /** Resolves to the id of the one operation that holds `events`. */
  saveEvents: (events: MarkerEventInput[], undoDelayMs?: number) => Promise<string>;
}

export function useMarkerEvents(projectId: string): MarkerEvents {
  const { generateId } = useServices();
  const { syncEngine } = useWorkspace();
  return {
    createEvent: (marker, toPhase, note) =>
      buildEventInput(marker, toPhase, { ...note, id: generateId(), at: getCurrentTimestamp() }),
    saveEvents: (events, undoDelayMs) =>
      syncEngine.saveOperation(
        { type: 'recordMarkerEvents', projectId, payload: { events } },
        undoDelayMs,
      ),
  };
}
