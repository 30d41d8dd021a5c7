import { formatTimeOrDay } from '../../../domain/dates';
import { joinDetails } from '../../../domain/text';
import { listPhotoIds } from '../../../domain/walks/walks';
import { useProject } from '../../../query/useProject';
import { getDefinition, listOperationMedia } from '../../../sync/operations/operation';
import type { OperationSummary } from '../../../sync/operations/operationDefinition';
import type { UnsentEntry } from '../../../sync/unsentEntries';

interface EntrySummary extends OperationSummary {
  /** The project and the time. */
  origin: string;
  photoIds: string[];
}

export function useEntrySummary(entry: UnsentEntry): EntrySummary {
  const { project } = useProject(entry.content.projectId);
  const origin = joinDetails(project?.name, formatTimeOrDay(entry.createdAt));
  if (entry.queueName === 'uploads') {
    return { title: entry.content.title, origin, photoIds: listPhotoIds([entry.content]) };
  }
  const { payload } = entry.content;
  const { buildSummary } = getDefinition(entry.content);
  return {
    ...buildSummary(payload, project),
    origin,
    photoIds: listPhotoIds(listOperationMedia(entry.content)),
  };
}
