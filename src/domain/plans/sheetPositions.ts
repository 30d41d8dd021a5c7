import type { TiledRevision } from './sheetTiles';
import type { RfiRecord, SheetRecord } from '../../api/generated/schema';

type OptionalPosition = Pick<RfiRecord, 'sheetId' | 'x' | 'y'>;

export type Placed<Item> = Item & { sheetId: string; x: number; y: number };

/** A marker, a bare position, or an RFI, which also names the revision that its author saw. */
export type SnapshotTarget = OptionalPosition & Partial<RfiRecord>;

export function isPlaced<Item extends OptionalPosition>(item: Item): item is Placed<Item> {
  return item.sheetId !== null && item.x !== null && item.y !== null;
}

export function listPlacedOnSheet<Item extends OptionalPosition>(
  items: Item[],
  sheetId: string,
): Placed<Item>[] {
  return items.filter((item) => item.sheetId === sheetId).filter(isPlaced);
}

export function findSnapshotRevision(
  target: SnapshotTarget,
  currentSheet: SheetRecord | undefined,
): TiledRevision | undefined {
  const {
    sheetRevisionId: revisionId,
    sheetWidth: width,
    sheetHeight: height,
    sheetTileSize: tileSize,
  } = target;
  return revisionId && width && height && tileSize
    ? { revisionId, width, height, tileSize }
    : currentSheet;
}
