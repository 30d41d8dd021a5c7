import { listTilesInRegion, type SheetTile, type TiledRevision } from './sheetTiles';
import { calculateVisibleRegion, type Point, type Size } from './zoom';

// The server's snapshot is 1000 x 600 sheet pixels, centered on the point.
const SERVER_SNAPSHOT_BOUNDS = { left: -500, top: -300, width: 1000, height: 600 };

/** The images that cover `crop` around `target`, positioned in sheet pixels from `target`. */
export function listSnapshotImages(
  target: Point & { snapshotUrl?: string | null },
  revision: TiledRevision,
  crop: Size,
): SheetTile[] {
  if (target.snapshotUrl) {
    return [{ url: target.snapshotUrl, ...SERVER_SNAPSHOT_BOUNDS }];
  }
  const centerX = target.x * revision.width;
  const centerY = target.y * revision.height;
  const tiles = listTilesInRegion(
    revision,
    calculateVisibleRegion({ ...target, scale: 1 }, revision, crop),
  );
  return tiles.map((tile) => ({ ...tile, left: tile.left - centerX, top: tile.top - centerY }));
}
