import type { ColorName } from './tokens';
import type { Phase } from '../api/generated/schema';

export const PHASE_COLORS: Record<Phase, ColorName> = {
  box_set: 'phaseBoxSet',
  wire_run: 'phaseWireRun',
  trimmed: 'phaseTrimmed',
  done: 'phaseDone',
};
