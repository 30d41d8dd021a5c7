import { getNextPhase, getPhaseLabel, getPreviousPhase, PHASES } from './phases';
import type { MarkerEventInput, MarkerRecord, Phase } from '../../api/generated/schema';
import { MAX_MARKER_EVENT_BATCH_SIZE } from '../limits';
import { formatCount } from '../text';

/** What advancing a selection does: each marker moves one step, and those at done stay. */
export interface AdvanceSummary {
  steps: { fromPhase: Phase | null; toPhase: Phase; count: number }[];
  advancingCount: number;
  doneCount: number;
}

export function summarizeAdvance(markers: MarkerRecord[]): AdvanceSummary {
  const nextPhases = markers.map((marker) => getNextPhase(marker.phase));
  const steps = PHASES.map((toPhase) => ({
    fromPhase: getPreviousPhase(toPhase),
    toPhase,
    count: nextPhases.filter((phase) => phase === toPhase).length,
  })).filter((step) => step.count > 0);
  const advancingCount = steps.reduce((sum, step) => sum + step.count, 0);
  return { steps, advancingCount, doneCount: markers.length - advancingCount };
}

export function hasMixedPhases({ steps, doneCount }: AdvanceSummary): boolean {
  return steps.length + Math.sign(doneCount) > 1;
}

/** "Advanced 4 to Trimmed", or "Advanced L2D004 to Trimmed" for a single marker. */
export function formatAdvanceResult(markers: MarkerRecord[]): string {
  const [marker] = markers;
  const summary = summarizeAdvance(markers);
  const [step] = summary.steps;
  return marker && step && markers.length === 1
    ? `Advanced ${marker.label} to ${getPhaseLabel(step.toPhase)}`
    : `Advanced ${formatAdvanceTarget(summary)}`;
}

/** "4 to Trimmed", or "12 markers" when they go to different phases. */
export function formatAdvanceTarget({ steps, advancingCount }: AdvanceSummary): string {
  const [step] = steps;
  return step && steps.length === 1
    ? `${advancingCount} to ${getPhaseLabel(step.toPhase)}`
    : formatCount(advancingCount, 'marker');
}

/**
 * One batch is one operation. The server refuses a whole batch for one unknown marker, so an event
 * of `unsentMarkerIds`, whose creation may yet be refused, gets a batch of its own.
 */
export function splitEventBatches(
  events: MarkerEventInput[],
  unsentMarkerIds: Set<string>,
): MarkerEventInput[][] {
  const batches = events
    .filter(({ markerId }) => unsentMarkerIds.has(markerId))
    .map((event) => [event]);
  const otherEvents = events.filter(({ markerId }) => !unsentMarkerIds.has(markerId));
  for (let start = 0; start < otherEvents.length; start += MAX_MARKER_EVENT_BATCH_SIZE) {
    batches.push(otherEvents.slice(start, start + MAX_MARKER_EVENT_BATCH_SIZE));
  }
  return batches;
}
