import { getNextPhase, getPhaseLabel, getPreviousPhase, PHASES } from './phases';
import type { MarkerRecord, Phase } from '../../api/generated/schema';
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

/** "4 to Trimmed", or "12 markers" when they go to different phases. */
export function formatAdvanceTarget({ steps, advancingCount }: AdvanceSummary): string {
  const [step] = steps;
  return step && steps.length === 1
    ? `${advancingCount} to ${getPhaseLabel(step.toPhase)}`
    : formatCount(advancingCount, 'marker');
}
