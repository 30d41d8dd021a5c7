import { replaceEqualDeep } from '@tanstack/react-query';

import { ProjectBuilder, type ProjectData } from '../domain/projectData';
import { getDefinition, type Operation, type PendingOp } from './operations/operation';
import type { OperationAuthor } from './operations/operationDefinition';

interface MemoizedView {
  project: ProjectData;
  pendingOps: PendingOp[];
  operations: Operation[];
  view: ProjectData;
}

export type ProjectViewSelector = (project: ProjectData, pendingOps: PendingOp[]) => ProjectData;

function applyOperations(
  project: ProjectData,
  operations: Operation[],
  author: OperationAuthor,
): ProjectData {
  const builder = new ProjectBuilder(project);
  for (const operation of operations) {
    getDefinition(operation).applyChange(builder, operation.payload, author);
  }
  return builder.buildProject();
}

/**
 * A view is the server's records with the pending operations applied. Records and collections
 * that did not change keep their identity between views, so memoized components skip them.
 */
export function createProjectViewSelector(author: OperationAuthor): ProjectViewSelector {
  const memoizedViews = new Map<string, MemoizedView>();
  return (project, pendingOps) => {
    const previous = memoizedViews.get(project.id);
    if (previous?.project === project && previous.pendingOps === pendingOps) {
      return previous.view;
    }
    const operations = pendingOps
      .filter((item) => item.content.projectId === project.id && item.status !== 'refused')
      .map((item) => item.content);
    // A save appends an operation, so the earlier ones need not be applied again.
    const extendsPrevious =
      previous?.project === project &&
      previous.operations.every((operation, index) => operation === operations[index]);
    const changedView = extendsPrevious
      ? applyOperations(previous.view, operations.slice(previous.operations.length), author)
      : applyOperations(project, operations, author);
    const view = replaceEqualDeep(previous?.view, changedView);
    memoizedViews.set(project.id, { project, pendingOps, operations, view });
    return view;
  };
}
