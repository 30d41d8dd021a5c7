import type { InMemoryServer } from './InMemoryServer';
import { findRecord, Refusal, type RouteTable } from './routeTable';
import type { WalkRecord } from '../../api/generated/schema';
import type { ProjectData } from '../../domain/projectData';
import { listPhotoIds, listWalkMedia } from '../../domain/walks/walks';
import { buildReport, buildUnfinishedWalk, buildWalkMedia } from '../records/walks';

const DRAFTING_POLL_COUNT = 2;

const pollCounts = new WeakMap<WalkRecord, number>();

/** Moves each finished walk whose files have all arrived to drafting. */
export function updateUploadingWalks(project: ProjectData) {
  for (const walk of project.walks.filter(({ status }) => status === 'uploading')) {
    walk.missingMediaIds = listWalkMedia(project, walk.id)
      .map(({ id }) => id)
      .filter((mediaId) => !project.mediaFiles.some(({ id }) => id === mediaId));
    walk.status = walk.missingMediaIds.length > 0 ? 'uploading' : 'drafting';
  }
}

function advanceDraft(server: InMemoryServer, walk: WalkRecord) {
  const pollCount = (pollCounts.get(walk) ?? 0) + 1;
  pollCounts.set(walk, pollCount % DRAFTING_POLL_COUNT);
  if (pollCount < DRAFTING_POLL_COUNT) {
    return;
  }
  if (server.failsReports) {
    Object.assign(walk, { status: 'failed', draftFailureCount: walk.draftFailureCount + 1 });
  } else {
    const report = buildReport(listPhotoIds(listWalkMedia(server.project, walk.id)));
    Object.assign(walk, { status: 'ready', report, reportVersion: walk.reportVersion + 1 });
  }
}

function findWalkAtVersion(project: ProjectData, walkId: string, expectedVersion: number) {
  const walk = findRecord(project.walks, walkId);
  if (walk.reportVersion !== expectedVersion) {
    throw new Refusal(409, 'version_conflict');
  }
  return walk;
}

export const walkRoutes: RouteTable = {
  'POST /projects/:id/walks': ({ server: { project, user }, body }) => {
    project.walks.push(buildUnfinishedWalk({ ...body, authorId: user.id, authorName: user.name }));
  },

  'GET /walks/:id': ({ server, ids: [walkId] }) => {
    const walk = findRecord(server.project.walks, walkId);
    if (walk.status === 'drafting') {
      advanceDraft(server, walk);
    } else if (walk.sendStatus === 'sending') {
      Object.assign(walk, { status: 'sent', sendStatus: null, sentAt: new Date().toISOString() });
    }
    return { ...walk, reportHtml: walk.report && `<h1>${walk.report.title}</h1>` };
  },

  'DELETE /walks/:id': ({ server: { project }, ids: [walkId] }) => {
    project.walks = project.walks.filter(({ id }) => id !== walkId);
    project.walkMedia = project.walkMedia.filter((media) => media.walkId !== walkId);
  },

  'POST /walks/:id/media': ({ server: { project }, ids: [walkId], body }) => {
    project.walkMedia.push(
      buildWalkMedia({ ...body, walkId: findRecord(project.walks, walkId).id }),
    );
  },

  'DELETE /walks/:id/media/:id': ({ server: { project }, ids: [, mediaId] }) => {
    project.walkMedia = project.walkMedia.filter(({ id }) => id !== mediaId);
    updateUploadingWalks(project);
  },

  'POST /walks/:id/finish': ({ server: { project }, ids: [walkId], body: { endedAt } }) => {
    Object.assign(findRecord(project.walks, walkId), { status: 'uploading', endedAt });
    updateUploadingWalks(project);
  },

  'POST /walks/:id/report': ({ server, ids: [walkId] }) => {
    findRecord(server.project.walks, walkId).status = 'drafting';
  },

  'PUT /walks/:id/report': ({ server, ids: [walkId], body }) => {
    Object.assign(findWalkAtVersion(server.project, walkId, body.baseVersion), {
      status: 'ready',
      report: body.document,
      reportVersion: body.baseVersion + 1,
    });
  },

  'POST /walks/:id/send': ({ server: { project }, ids: [walkId], body }) => {
    Object.assign(findWalkAtVersion(project, walkId, body.reportVersion), {
      sendStatus: 'sending',
      recipientName: project.pmName,
    });
  },

  'GET /walks/:id/report.pdf': () => new ArrayBuffer(1000),
};
