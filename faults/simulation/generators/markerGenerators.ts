import { randomUUID } from 'node:crypto';

import {
  drawPhotoKeys,
  drawPoint,
  drawRecentRecord,
  drawText,
  type GeneratorContext,
  type OperationGenerators,
} from './generator';
import type { MarkerEventInput, MarkerRecord } from '../../../src/api/generated/schema';
import { buildEventInput } from '../../../src/domain/markers/markerEvents';
import { getNextPhase, getPreviousPhase } from '../../../src/domain/markers/phases';
import { canCorrectMarkers, isSupervisor } from '../../../src/domain/roles';

const BULK_MARKER_COUNT = 5;

export const markerGenerators = {
  async recordMarkerEvents(context) {
    const { random, project, user, at } = context;
    const markers = random.drawBoolean(0.1)
      ? project.markers.slice(-BULK_MARKER_COUNT)
      : [drawRecentRecord(random, project.markers)!];
    const events: MarkerEventInput[] = [];
    for (const marker of markers) {
      const photoKeys = await drawPhotoKeys(context);
      const details = { id: randomUUID(), at, note: drawText(random), photoKeys };
      events.push(buildEventInput(marker, drawTargetPhase(context, marker), details));
    }
    return {
      payload: { events },
      writes: events.map(({ id, markerId, toPhase, note, photoKeys }) => ({
        collection: 'markerEvents',
        id,
        fields: { markerId, toPhase, note, photoKeys, userId: user.id },
      })),
    };
  },

  async addMarker(context) {
    if (!isSupervisor(context.user)) {
      return undefined;
    }
    const marker = {
      id: randomUUID(),
      label: drawText(context.random),
      deviceType: 'Smoke detector',
      location: '',
      circuit: '',
      ...drawPosition(context),
    };
    return { payload: marker, writes: [{ collection: 'markers', id: marker.id, fields: marker }] };
  },

  async setMarkerPosition(context) {
    const { random, project, user } = context;
    const marker = drawRecentRecord(random, isSupervisor(user) ? project.markers : []);
    const position = drawPosition(context);
    return (
      marker && {
        payload: { markerId: marker.id, position },
        writes: [{ collection: 'markers', id: marker.id, fields: position }],
      }
    );
  },
} satisfies Partial<OperationGenerators>;

/** A marker that is done keeps its phase, which makes the event a note. */
function drawTargetPhase({ random, user }: GeneratorContext, { phase }: MarkerRecord) {
  if (phase && canCorrectMarkers(user) && random.drawBoolean(0.3)) {
    return getPreviousPhase(phase);
  }
  return getNextPhase(phase) ?? phase;
}

function drawPosition({ random, project }: GeneratorContext) {
  return { sheetId: random.drawItem(project.sheets)!.id, ...drawPoint(random) };
}
