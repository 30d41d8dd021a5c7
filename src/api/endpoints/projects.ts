import type { ProjectChanges, ProjectSummary } from '../generated/schema';
import type { HttpClient } from '../httpClient';

export async function listProjects(http: HttpClient): Promise<ProjectSummary[]> {
  return (await http.get<ProjectSummary[]>('/projects')).data;
}

export async function getProjectChanges(
  http: HttpClient,
  projectId: string,
  cursor: string | undefined,
): Promise<ProjectChanges> {
  const url = `/projects/${projectId}/changes`;
  return (await http.get<ProjectChanges>(url, { params: { cursor } })).data;
}
