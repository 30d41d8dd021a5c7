import type { ProjectChanges, ProjectSummary } from '../generated/schema';
import type { HttpClient } from '../httpClient';
import { RequestError } from '../RequestError';

export async function listProjects(http: HttpClient): Promise<ProjectSummary[]> {
  const { data } = await http.get<ProjectSummary[]>('/projects');
  if (!Array.isArray(data)) {
    throw new RequestError('unreachable', 'Response of url=/projects is not an array');
  }
  return data;
}

export async function getProjectChanges(
  http: HttpClient,
  projectId: string,
  cursor: string | undefined,
): Promise<ProjectChanges> {
  const url = `/projects/${projectId}/changes`;
  return (await http.get<ProjectChanges>(url, { params: { cursor } })).data;
}
