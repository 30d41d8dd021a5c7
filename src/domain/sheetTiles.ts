import type { SheetRecord } from '../api/generated/schema';

/** Position and size are in sheet pixels. */
export interface SheetTile {
  url: string;
  left: number;
  top: number;
  width: number;
  height: number;
}

export function listSheetTiles({ revisionId, width, height, tileSize }: SheetRecord): SheetTile[] {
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
