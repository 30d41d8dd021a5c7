import type { SheetRecord } from '../../api/generated/schema';

export function buildSheet(fields: Partial<SheetRecord> = {}): SheetRecord {
  const { revisionId = 'revision-1' } = fields;
  return {
    id: 'sheet-1',
    sheetNumber: 'FA-102',
    title: 'Level 2 fire alarm plan',
    kind: 'floor_plan',
    revisionId,
    imageUrl: `/sheet-revisions/${revisionId}/overview`,
    width: 8400,
    height: 6000,
    tileSize: 1024,
    ...fields,
  };
}
