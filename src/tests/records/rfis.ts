import { LEAD } from './users';
import type { RfiEmailRecord, RfiRecord, RfiResponseRecord } from '../../api/generated/schema';

export function buildRfi(fields: Partial<RfiRecord> = {}): RfiRecord {
  return {
    id: 'rfi-1',
    number: 14,
    subject: 'Duct blocks heat detector',
    question: 'May we move the detector 4 ft west?',
    status: 'open',
    markerId: null,
    sheetId: 'sheet-1',
    sheetRevisionId: 'revision-1',
    sheetNumber: 'FA-102',
    sheetWidth: 2048,
    sheetHeight: 1024,
    sheetTileSize: 1024,
    x: 0.5,
    y: 0.5,
    snapshotUrl: '/rfis/rfi-1/snapshot',
    authorId: LEAD.id,
    authorName: LEAD.name,
    raisedAt: new Date(2027, 0, 5, 9).toISOString(),
    ...fields,
  };
}

export function buildRfiResponse(fields: Partial<RfiResponseRecord> = {}): RfiResponseRecord {
  return {
    id: 'response-1',
    rfiId: 'rfi-1',
    sequence: 1,
    text: 'Cable reaches either spot.',
    photoKeys: [],
    userId: LEAD.id,
    userName: LEAD.name,
    at: '2027-01-07T15:00:00Z',
    createdAt: '2027-01-07T15:00:00Z',
    ...fields,
  };
}

export function buildRfiEmail(fields: Partial<RfiEmailRecord> = {}): RfiEmailRecord {
  return {
    id: 'email-1',
    rfiId: 'rfi-1',
    recipients: ['priya@engineer.example'],
    refusedRecipients: [],
    status: 'queued',
    failure: null,
    userId: LEAD.id,
    userName: LEAD.name,
    createdAt: '2027-01-07T16:00:00Z',
    sentAt: null,
    ...fields,
  };
}
