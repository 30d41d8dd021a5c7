import type { MarkerRecord, Phase } from '../../api/generated/schema';

export const ALL_SHEETS = 'all';
export const UNPLACED = 'unplaced';

export interface MarkerFilter {
  query: string;
  /** A sheet id, ALL_SHEETS or UNPLACED. */
  sheet: string;
  /** Null is "Not started". */
  phase: Phase | null | 'any';
}

export const NO_FILTER: MarkerFilter = { query: '', sheet: ALL_SHEETS, phase: 'any' };

export function filterBySheet(markers: MarkerRecord[], sheet: string): MarkerRecord[] {
  if (sheet === ALL_SHEETS) {
    return markers;
  }
  return markers.filter((marker) =>
    sheet === UNPLACED ? marker.x === null : marker.sheetId === sheet,
  );
}

export function filterByPhase(
  markers: MarkerRecord[],
  phase: MarkerFilter['phase'],
): MarkerRecord[] {
  return phase === 'any' ? markers : markers.filter((marker) => marker.phase === phase);
}
