import type { Phase } from '../../api/generated/schema';

export const PHASES: Phase[] = ['box_set', 'wire_run', 'trimmed', 'done'];

export const PHASE_LABELS: Record<Phase, string> = {
  box_set: 'Box set',
  wire_run: 'Wire run',
  trimmed: 'Trimmed',
  done: 'Done',
};

/** 0 for "Not started", up to 4 for done. */
export function getPhaseRank(phase: Phase | null): number {
  return phase === null ? 0 : PHASES.indexOf(phase) + 1;
}

export function getPhaseLabel(phase: Phase | null): string {
  return phase === null ? 'Not started' : PHASE_LABELS[phase];
}

/** Undefined at done, which is locked. */
export function getNextPhase(phase: Phase | null): Phase | undefined {
  return PHASES[getPhaseRank(phase)];
}

export function getPreviousPhase(phase: Phase): Phase | null {
  return PHASES[PHASES.indexOf(phase) - 1] ?? null;
}
