import { LEAD } from './users';
import type { ReportDocument, WalkMediaRecord, WalkRecord } from '../../api/generated/schema';

const STARTED_AT = new Date(2027, 0, 8, 9, 30).toISOString();

export function buildReport(photoIds: string[] = []): ReportDocument {
  return {
    title: 'Level 2 rough-in',
    summary: 'Boxes are set in the north corridor.',
    attentionItems: [],
    sections: [
      {
        id: 'section-1',
        heading: 'North corridor',
        text: 'Wire is pulled to the last box.',
        photos: photoIds.map((mediaId) => ({ mediaId, caption: '' })),
      },
    ],
  };
}

/** A walk whose report is ready. */
export function buildWalk(fields: Partial<WalkRecord> = {}): WalkRecord {
  return {
    id: 'walk-1',
    authorId: LEAD.id,
    authorName: LEAD.name,
    startedAt: STARTED_AT,
    endedAt: new Date(2027, 0, 8, 9, 39).toISOString(),
    status: 'ready',
    missingMediaIds: [],
    draftFailureCount: 0,
    report: buildReport(),
    reportVersion: 1,
    sendStatus: null,
    recipientName: null,
    sentAt: null,
    ...fields,
  };
}

export function buildUnfinishedWalk(fields: Partial<WalkRecord> = {}): WalkRecord {
  return buildWalk({
    status: 'capturing',
    endedAt: null,
    report: null,
    reportVersion: 0,
    ...fields,
  });
}

export function buildWalkMedia(fields: Partial<WalkMediaRecord> = {}): WalkMediaRecord {
  return {
    id: 'photo-1',
    walkId: 'walk-1',
    kind: 'photo',
    takenAt: STARTED_AT,
    durationSeconds: null,
    lat: null,
    lng: null,
    locationTag: '',
    transcript: null,
    ...fields,
  };
}
