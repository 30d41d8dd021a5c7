import type { RecordCache } from './RecordCache';
import { getProjectChanges, listProjects } from '../api/endpoints/projects';
import type { ProjectSummary } from '../api/generated/schema';
import type { HttpClient } from '../api/httpClient';
import { getCurrentTimestamp } from '../domain/dates';
import { mergeProjectChanges } from '../domain/projectData';

/**
 * Brings the project list and every listed project up to date. One project's failure does not stop
 * the others; the result holds the error of each that failed, by project id.
 */
export async function pullProjects(
  http: HttpClient,
  cache: RecordCache,
): Promise<Map<string, unknown>> {
  const summaries = await listProjects(http);
  await deleteUnlistedProjects(cache, summaries);
  await cache
    .getProjectListQuery()
    .saveData({ projects: summaries, pulledAt: getCurrentTimestamp() });

  const errorsByProjectId = new Map<string, unknown>();
  for (const summary of summaries) {
    await pullProject(http, cache, summary).catch((error) =>
      errorsByProjectId.set(summary.id, error),
    );
  }
  return errorsByProjectId;
}

async function pullProject(
  http: HttpClient,
  cache: RecordCache,
  summary: ProjectSummary,
): Promise<void> {
  const query = cache.getProjectQuery(summary.id);
  const project = await query.loadData();
  if (project?.cursor !== summary.cursor) {
    const changes = await getProjectChanges(http, summary.id, project?.cursor);
    await query.saveData(mergeProjectChanges(project, changes));
  }
}

async function deleteUnlistedProjects(
  cache: RecordCache,
  summaries: ProjectSummary[],
): Promise<void> {
  const previousList = await cache.getProjectListQuery().loadData();
  for (const { id } of previousList?.projects ?? []) {
    if (!summaries.some((summary) => summary.id === id)) {
      await cache.getProjectQuery(id).deleteData();
    }
  }
}
