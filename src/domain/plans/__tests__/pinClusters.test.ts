import fc from 'fast-check';

import { clusterPins, MIN_PIN_DISTANCE } from '../pinClusters';
import type { Point } from '../zoom';

const SHEET = { width: 8400, height: 6000 };
const fraction = fc.integer({ min: 0, max: 997 }).map((value) => value / 997);
const pinLists = fc.array(fc.record({ x: fraction, y: fraction }), { maxLength: 60, size: 'max' });
const scales = fc.constantFrom(0.03125, 0.125, 1);

function areOverlapping(first: Point, second: Point, scale: number) {
  const distance = Math.max(
    Math.abs(first.x - second.x) * SHEET.width,
    Math.abs(first.y - second.y) * SHEET.height,
  );
  return distance * scale < MIN_PIN_DISTANCE;
}

test('every pin is in one cluster, near its position', () => {
  fc.assert(
    fc.property(pinLists, scales, (pins, scale) => {
      const nearbyPins = clusterPins(pins, SHEET, scale).flatMap((cluster) =>
        cluster.filter((pin) => areOverlapping(pin, cluster[0], scale)),
      );

      expect(nearbyPins).toHaveLength(pins.length);
    }),
    { seed: 1 },
  );
});

test('no two clusters overlap', () => {
  fc.assert(
    fc.property(pinLists, scales, (pins, scale) => {
      const points = clusterPins(pins, SHEET, scale).map(([point]) => point);

      const overlaps = points.filter((point) =>
        points.some((other) => other !== point && areOverlapping(point, other, scale)),
      );
      expect(overlaps).toEqual([]);
    }),
    { seed: 1 },
  );
});
