import type { Phase } from '../api/generated/schema';

export const PHASES: Phase[] = ['box_set', 'wire_run', 'trimmed', 'done'];

/** 0 for "Not started", up to 4 for done. */
export function getPhaseRank(phase: Phase | null): number {
  return phase === null ? 0 : PHASES.indexOf(phase) + 1;
}
