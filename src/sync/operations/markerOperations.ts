import { defineOperation, listPhotoReferences, type OperationAuthor } from './operationDefinition';
import {
  buildMarkerEventsRequest,
  buildMarkerPositionRequest,
  buildNewMarkerRequest,
} from '../../api/endpoints/markers';
import type {
  MarkerEventBatch,
  MarkerEventInput,
  MarkerInput,
  MarkerPositionInput,
} from '../../api/generated/schema';
import { applyMarkerEvent, formatEventTitle } from '../../domain/markers/markerEvents';
import { PENDING_SEQUENCE, type ProjectBuilder, type ProjectData } from '../../domain/projectData';
import { joinDetails } from '../../domain/text';

export const markerOperations = {
  recordMarkerEvents: defineOperation<MarkerEventBatch>({
    buildRequest: (batch, projectId) => buildMarkerEventsRequest(projectId, batch),
    listEntityIds: ({ events }) => events.map((event) => event.markerId),
    applyChange(builder, { events }, author) {
      events.forEach((event) => applyPendingEvent(builder, event, author));
    },
    buildSummary({ events }, project) {
      const [event] = events;
      if (!event || events.length > 1) {
        return { title: `Advance ${events.length} markers` };
      }
      return {
        title: `${findMarkerLabel(project, event.markerId)}: ${formatEventTitle(event)}`,
        text: event.note,
      };
    },
    listMedia: ({ events }) =>
      listPhotoReferences(
        events.flatMap((event) => event.photoKeys),
        'Marker photo',
      ),
  }),

  addMarker: defineOperation<MarkerInput>({
    buildRequest: (marker, projectId) => buildNewMarkerRequest(projectId, marker),
    listEntityIds: ({ id }) => [id],
    applyChange(builder, marker) {
      builder.insertRecord('markers', { ...marker, phase: null, lastRollbackEventId: null });
    },
    buildSummary: ({ label, deviceType, location, circuit }) => ({
      title: `${label}: New device`,
      text: joinDetails(deviceType, location, circuit),
    }),
  }),

  setMarkerPosition: defineOperation<{ markerId: string; position: MarkerPositionInput }>({
    buildRequest: ({ markerId, position }) => buildMarkerPositionRequest(markerId, position),
    listEntityIds: ({ markerId }) => [markerId],
    applyChange(builder, { markerId, position }) {
      builder.updateRecord('markers', markerId, position);
    },
    buildSummary: ({ markerId }, project) => ({
      title: `${findMarkerLabel(project, markerId)}: Pin moved`,
    }),
  }),
};

function applyPendingEvent(
  builder: ProjectBuilder,
  event: MarkerEventInput,
  author: OperationAuthor,
): void {
  const marker = builder.findRecord('markers', event.markerId);
  // Once the event has been pulled, the marker already reflects the server's decision on it.
  if (!marker || builder.findRecord('markerEvents', event.id)) {
    return;
  }
  const state = applyMarkerEvent(marker, event);
  builder.upsertRecord('markers', { ...marker, ...state });
  builder.upsertRecord('markerEvents', {
    ...event,
    sequence: PENDING_SEQUENCE,
    isSuperseded: state === null,
    userId: author.id,
    userName: author.name,
  });
}

function findMarkerLabel(project: ProjectData | undefined, markerId: string): string {
  return project?.markers.find(({ id }) => id === markerId)?.label ?? 'Marker';
}
