import type { ProjectData } from '../../domain/projectData';
import { openProjectTab, pressButton } from '../interactions';
import { buildProject } from '../records/projects';
import { buildRfi } from '../records/rfis';
import { buildSheet } from '../records/sheets';
import { LEAD } from '../records/users';
import { launchSignedIn } from '../TestPhone';

export async function launchOnRfisTab(fields: Partial<ProjectData> = {}, user = LEAD) {
  const project = buildProject({ sheets: [buildSheet()], rfis: [buildRfi()], ...fields });
  const phone = await launchSignedIn({ user, projects: [project] });
  await openProjectTab('RFIs');
  return phone;
}

export async function launchOnRfiDetail(...options: Parameters<typeof launchOnRfisTab>) {
  const phone = await launchOnRfisTab(...options);
  await pressButton(/^RFI 14/);
  return phone;
}
