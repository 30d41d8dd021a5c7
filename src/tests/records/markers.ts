import { LEAD } from './users';
import type { MarkerEventRecord, MarkerRecord } from '../../api/generated/schema';

export function buildMarker(fields: Partial<MarkerRecord> = {}): MarkerRecord {
  return {
    id: 'marker-1',
    label: 'L2D004',
    deviceType: 'Smoke detector',
    location: 'Patient 205',
    circuit: 'SLC 2',
    sheetId: 'sheet-1',
    x: 0.5,
    y: 0.5,
    phase: null,
    lastRollbackEventId: null,
    ...fields,
  };
}

/** Markers labeled D1, D2 and so on. */
export function buildMarkers(
  count: number,
  getFields: (index: number) => Partial<MarkerRecord> = () => ({}),
): MarkerRecord[] {
  return Array.from({ length: count }, (_, index) =>
    buildMarker({ id: `marker-${index + 1}`, label: `D${index + 1}`, ...getFields(index) }),
  );
}

export function buildMarkerEvent(fields: Partial<MarkerEventRecord> = {}): MarkerEventRecord {
  return {
    id: 'event-1',
    markerId: 'marker-1',
    sequence: 1,
    fromPhase: null,
    toPhase: 'box_set',
    isSuperseded: false,
    note: '',
    photoKeys: [],
    userId: LEAD.id,
    userName: LEAD.name,
    at: new Date(2027, 0, 8, 9, 14).toISOString(),
    ...fields,
  };
}
