import type { ComponentType, ReactNode } from 'react';

import ScreenFrame from './ScreenFrame';
import ScreenHeader from './ScreenHeader';
import ScrollContent from './ScrollContent';
import type { ProjectData } from '../../domain/projectData';
import { useProject } from '../../query/useProject';
import { useProjectList } from '../../query/useProjectList';
import EmptyState from '../placeholders/EmptyState';
import FirstPullState from '../placeholders/FirstPullState';

/** Wraps a screen whose route has a `projectId`, and renders it once the project is on the phone. */
export default function withProject<Params extends { projectId: string }>(
  Screen: ComponentType<{ project: ProjectData; params: Params }>,
): (props: { route: { params: Params } }) => ReactNode {
  return function ProjectScreen({ route: { params } }) {
    const { project, isReadingFile } = useProject(params.projectId);
    if (!project) {
      return <ProjectPlaceholder projectId={params.projectId} isReadingFile={isReadingFile} />;
    }
    return <Screen project={project} params={params} />;
  };
}

function ProjectPlaceholder({
  projectId,
  isReadingFile,
}: {
  projectId: string;
  isReadingFile: boolean;
}): ReactNode {
  const { data: projectList } = useProjectList();
  const summary = projectList?.projects.find(({ id }) => id === projectId);
  return (
    <ScreenFrame>
      <ScreenHeader title={summary?.name ?? 'Project'} subtitle={summary?.siteCity} />
      {projectList && !summary ? (
        <ScrollContent>
          <EmptyState
            icon="lock-closed-outline"
            title="Not available to your company."
            message="You are no longer on this project. Ask your office if you need it."
          />
        </ScrollContent>
      ) : (
        <FirstPullState isReadingFile={isReadingFile} />
      )}
    </ScreenFrame>
  );
}
