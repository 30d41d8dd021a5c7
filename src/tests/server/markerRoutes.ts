import { findRecord, type RouteTable } from './routeTable';

export const markerRoutes: RouteTable = {
  'POST /projects/:id/marker-events': ({ server: { project, user }, body }) => {
    for (const event of body.events) {
      findRecord(project.markers, event.markerId).phase = event.toPhase;
      project.markerEvents.push({
        ...event,
        sequence: project.markerEvents.length + 1,
        isSuperseded: false,
        userId: user.id,
        userName: user.name,
      });
    }
  },

  'POST /projects/:id/markers': ({ server, body }) => {
    server.project.markers.push({ ...body, phase: null, lastRollbackEventId: null });
  },

  'PUT /markers/:id/position': ({ server, ids: [markerId], body }) => {
    Object.assign(findRecord(server.project.markers, markerId), body);
  },
};
