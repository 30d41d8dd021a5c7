import { type ComponentType, type ReactNode, useMemo } from 'react';

import NarrationProvider from './NarrationProvider';
import type { WalkRecord } from '../../../api/generated/schema';
import withProject from '../../../components/layout/withProject';
import RemovedRecordScreen from '../../../components/placeholders/RemovedRecordScreen';
import type { ProjectData } from '../../../domain/projectData';
import { listWalkMedia } from '../../../domain/walks/walks';
import type { ProjectScreenProps, RootRoutes } from '../../../navigation/routes';

export interface WalkScreenProps {
  project: ProjectData;
  walk: WalkRecord;
}

/** Wraps a screen whose route has a `walkId`, and lets it play that walk's narration. */
export default function withWalk(
  Screen: ComponentType<WalkScreenProps>,
): (props: { route: { params: RootRoutes['WalkReport'] } }) => ReactNode {
  return withProject(function WalkScreen({ project, params }: ProjectScreenProps<'WalkReport'>) {
    const { walks, walkMedia } = project;
    const { walkId } = params;
    const media = useMemo(() => listWalkMedia({ walkMedia }, walkId), [walkId, walkMedia]);
    const walk = walks.find(({ id }) => id === walkId);
    if (!walk) {
      return <RemovedRecordScreen title="Walk report" />;
    }
    return (
      <NarrationProvider media={media}>
        <Screen project={project} walk={walk} />
      </NarrationProvider>
    );
  });
}
