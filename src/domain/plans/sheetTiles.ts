import type { Region } from './zoom';
import type { SheetRecord } from '../../api/generated/schema';

export type TiledRevision = Pick<SheetRecord, 'revisionId' | 'width' | 'height' | 'tileSize'>;

/** Position and size are in sheet pixels. */
export interface SheetTile {
  url: string;
  left: number;
  top: number;
  width: number;
  height: number;
}

export function listSheetTiles({
  revisionId,
  width,
  height,
  tileSize,
}: TiledRevision): SheetTile[] {
  const tiles: SheetTile[] = [];
  for (let top = 0; top < height; top += tileSize) {
    for (let left = 0; left < width; left += tileSize) {
      tiles.push({
        url: `/sheet-revisions/${revisionId}/tiles/${left / tileSize}/${top / tileSize}`,
        left,
        top,
        width: Math.min(tileSize, width - left),
        height: Math.min(tileSize, height - top),
      });
    }
  }
  return tiles;
}

export function listTilesInRegion(revision: TiledRevision, region: Region): SheetTile[] {
  return listSheetTiles(revision).filter(
    ({ left, top, width, height }) =>
      left < region.right &&
      left + width > region.left &&
      top < region.bottom &&
      top + height > region.top,
  );
}
