import type { Point, Size } from './zoom';

/** It is drawn at its first member. */
export type PinCluster<Pin> = [Pin, ...Pin[]];

/** In screen points, along either axis. */
export const MIN_PIN_DISTANCE = 36;

const NEIGHBOR_OFFSETS = [0, -1, 1];

/**
 * Groups the pins that would overlap at `scale`, in linear time. A grid cell is as wide as the
 * minimum distance, so it holds at most one cluster, and only adjacent cells need a check.
 */
export function clusterPins<Pin extends Point>(
  pins: Pin[],
  sheet: Size,
  scale: number,
): PinCluster<Pin>[] {
  const columnCount = (sheet.width * scale) / MIN_PIN_DISTANCE;
  const rowCount = (sheet.height * scale) / MIN_PIN_DISTANCE;
  const rowStride = Math.ceil(columnCount) + 2;
  const cellOffsets = NEIGHBOR_OFFSETS.flatMap((row) =>
    NEIGHBOR_OFFSETS.map((column) => row * rowStride + column),
  );
  const clustersByCell = new Map<number, PinCluster<Pin>>();

  function findNearbyCluster(pin: Pin, cell: number): PinCluster<Pin> | undefined {
    for (const offset of cellOffsets) {
      const cluster = clustersByCell.get(cell + offset);
      if (
        cluster &&
        Math.abs(cluster[0].x - pin.x) * columnCount < 1 &&
        Math.abs(cluster[0].y - pin.y) * rowCount < 1
      ) {
        return cluster;
      }
    }
    return undefined;
  }

  for (const pin of pins) {
    const cell = Math.floor(pin.y * rowCount) * rowStride + Math.floor(pin.x * columnCount);
    const cluster = findNearbyCluster(pin, cell);
    if (cluster) {
      cluster.push(pin);
    } else {
      clustersByCell.set(cell, [pin]);
    }
  }
  return [...clustersByCell.values()];
}
