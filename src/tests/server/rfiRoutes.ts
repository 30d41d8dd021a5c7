import { findRecord, type RouteTable } from './routeTable';
import { getCurrentTimestamp } from '../../domain/dates';
import { listRfiResponses } from '../../domain/rfis/rfiThread';
import { buildRfi, buildRfiEmail, buildRfiResponse } from '../records/rfis';

export const rfiRoutes: RouteTable = {
  'POST /projects/:id/rfis': ({ server: { project, user }, body: { position, ...fields } }) => {
    const number = Math.max(0, ...project.rfis.map((rfi) => rfi.number)) + 1;
    const author = { authorId: user.id, authorName: user.name };
    project.rfis.push(buildRfi({ ...fields, ...position, ...author, number }));
  },

  'PUT /rfis/:id/status': ({ server, ids: [rfiId], body }) => {
    findRecord(server.project.rfis, rfiId).status = body.status;
  },

  'POST /rfis/:id/responses': ({ server: { project, user }, ids: [rfiId], body }) => {
    const order = { sequence: project.rfiResponses.length + 1, createdAt: getCurrentTimestamp() };
    const author = { userId: user.id, userName: user.name };
    project.rfiResponses.push(buildRfiResponse({ ...body, ...order, ...author, rfiId }));
  },

  'DELETE /rfi-responses/:id': ({ server: { project }, ids: [responseId] }) => {
    project.rfiResponses = project.rfiResponses.filter(({ id }) => id !== responseId);
  },

  'GET /rfis/:id/snapshot': () => new ArrayBuffer(1000),

  'GET /rfis/:id/email-preview': ({ server: { project }, ids: [rfiId] }) => {
    const responses = listRfiResponses(project, rfiId);
    return {
      subject: findRecord(project.rfis, rfiId).subject,
      html: responses.map(({ text }) => `<p>${text}</p>`).join(''),
      responseIds: responses.map(({ id }) => id),
    };
  },

  'POST /rfis/:id/email': ({ server: { project }, ids: [rfiId], body, operationId }) => {
    if (!project.rfiEmails.some(({ id }) => id === operationId)) {
      const fields = { rfiId, recipients: body.recipients, createdAt: getCurrentTimestamp() };
      project.rfiEmails.push(buildRfiEmail({ ...fields, id: operationId }));
    }
    return findRecord(project.rfiEmails, operationId);
  },
};
