import type { RouteTable } from './routeTable';
import { updateUploadingWalks } from './walkRoutes';

const readFile = () => new ArrayBuffer(1000);

export const mediaRoutes: RouteTable = {
  'POST /media': ({ server, body }) => {
    server.project.mediaFiles.push({ id: body.get('id'), kind: body.get('kind') });
    updateUploadingWalks(server.project);
    return { remoteKey: body.get('id') };
  },
  'GET /media/:id/:id': readFile,
  'GET /sheet-revisions/:id/overview': readFile,
  'GET /sheet-revisions/:id/tiles/:id/:id': readFile,
};
