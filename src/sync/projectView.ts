import { replaceEqualDeep } from '@tanstack/react-query';
import { shallow } from 'zustand/vanilla/shallow';

import { ProjectBuilder, type ProjectData } from '../domain/projectData';
import { getDefinition, type Operation, type PendingOp } from './operations/operation';
import type { OperationAuthor } from './operations/operationDefinition';

interface MemoizedView {
  project: ProjectData;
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
    const operations = pendingOps
      .filter((item) => item.content.projectId === project.id && item.status !== 'refused')
      .map((item) => item.content);
    const previous = memoizedViews.get(project.id);
    if (previous?.project === project && shallow(previous.operations, operations)) {
      return previous.view;
    }
    const view = replaceEqualDeep(previous?.view, applyOperations(project, operations, author));
    memoizedViews.set(project.id, { project, operations, view });
    return view;
  };
}
