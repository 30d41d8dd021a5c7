import { createHash } from 'node:crypto';

import { findRecord, type RouteTable } from './routeTable';
import { summarizeProject } from '../../domain/markers/progress';
import type { ProjectData } from '../../domain/projectData';

// A hash as the cursor lets a test change a record directly.
function calculateCursor(project: ProjectData) {
  return createHash('sha1').update(JSON.stringify(project)).digest('hex');
}

export const projectRoutes: RouteTable = {
  'GET /projects': ({ server }) =>
    server.projects.map((project) => ({
      ...summarizeProject(project),
      cursor: calculateCursor(project),
    })),

  'GET /projects/:id/changes': ({ server, ids: [projectId] }) => {
    const project = findRecord(server.projects, projectId);
    return {
      cursor: calculateCursor(project),
      isFullReload: true,
      project,
      collections: project,
      deletedIds: {},
    };
  },
};
