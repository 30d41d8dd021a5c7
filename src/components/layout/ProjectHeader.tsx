import { type ReactNode, useMemo } from 'react';

import ScreenHeader from './ScreenHeader';
import { calculateProgressPercent, countPhases } from '../../domain/markers/progress';
import type { ProjectData } from '../../domain/projectData';
import { joinDetails } from '../../domain/text';
import SyncChip from '../status/SyncChip';

interface Props {
  project: ProjectData;
}

/** The header of a project's tabs. */
export default function ProjectHeader({ project }: Props): ReactNode {
  const percent = useMemo(
    () => calculateProgressPercent(countPhases(project.markers)),
    [project.markers],
  );
  return (
    <ScreenHeader title={project.name} subtitle={joinDetails(project.siteCity, `${percent}% done`)}>
      <SyncChip />
    </ScreenHeader>
  );
}
