import type { ProjectData } from '../../domain/projectData';
import { openProjectTab, pressButton } from '../interactions';
import { buildProject } from '../records/projects';
import { LEAD } from '../records/users';
import { buildWalk } from '../records/walks';
import { launchSignedIn } from '../TestPhone';

export async function openReport() {
  await openProjectTab('Walks');
  await pressButton(/^(Level 2 rough-in|Walk at 9:30 AM)/);
}

export async function launchOnReport({
  user = LEAD,
  walk = buildWalk(),
  project = {} as Partial<ProjectData>,
} = {}) {
  const phone = await launchSignedIn({
    user,
    projects: [buildProject({ ...project, walks: [walk] })],
  });
  await openReport();
  return phone;
}
