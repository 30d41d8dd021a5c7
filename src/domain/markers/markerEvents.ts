import { getPhaseLabel, getPhaseRank } from './phases';
import type {
  MarkerEventInput,
  MarkerEventRecord,
  MarkerRecord,
  Phase,
} from '../../api/generated/schema';
import type { NoteContent } from '../notes';
import { sortBySequence } from '../projectData';

type PhaseChange = Pick<MarkerEventInput, 'fromPhase' | 'toPhase'>;
type PhaseState = Pick<MarkerRecord, 'phase' | 'lastRollbackEventId'>;

/** 1 for an advance, -1 for a step-back and 0 for a note. */
export function calculatePhaseStep({ fromPhase, toPhase }: PhaseChange): number {
  return getPhaseRank(toPhase) - getPhaseRank(fromPhase);
}

/** The event carries the state of `marker` that this phone saw, which the conflict rule compares. */
export function buildEventInput(
  marker: MarkerRecord,
  toPhase: Phase | null,
  { id, at, note, photoKeys }: NoteContent & { id: string; at: string },
): MarkerEventInput {
  const { id: markerId, phase: fromPhase, lastRollbackEventId } = marker;
  return {
    id,
    markerId,
    fromPhase,
    toPhase,
    lastRollbackEventId,
    note: note.trim(),
    photoKeys,
    at,
  };
}

/**
 * The conflict rule of server/redloop/markers/events.py: the marker's state after `event`, or null
 * if `event` is superseded.
 */
export function applyMarkerEvent(
  { phase, lastRollbackEventId }: PhaseState,
  event: MarkerEventInput,
): PhaseState | null {
  const step = calculatePhaseStep(event);
  if (step === 0) {
    return { phase, lastRollbackEventId };
  }
  if (event.fromPhase !== phase || event.lastRollbackEventId !== lastRollbackEventId) {
    return null;
  }
  return { phase: event.toPhase, lastRollbackEventId: step < 0 ? event.id : lastRollbackEventId };
}

/** Newest first, by the server's order. */
export function listTimelineEvents(
  events: MarkerEventRecord[],
  markerId: string,
): MarkerEventRecord[] {
  return sortBySequence(events.filter((event) => event.markerId === markerId)).reverse();
}

export function formatEventTitle(event: PhaseChange): string {
  const step = calculatePhaseStep(event);
  if (step === 0) {
    return 'Note';
  }
  return `${step < 0 ? 'Stepped back to ' : ''}${getPhaseLabel(event.toPhase)}`;
}
