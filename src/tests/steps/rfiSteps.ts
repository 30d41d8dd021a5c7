import type { ProjectData } from '../../domain/projectData';
import { pressButton } from '../interactions';
import { buildRfi } from '../records/rfis';
import { buildSheet } from '../records/sheets';
import { LEAD } from '../records/users';
import { launchOnProjectTab } from '../TestPhone';

export function launchOnRfisTab(fields: Partial<ProjectData> = {}, user = LEAD) {
  const records = { sheets: [buildSheet()], rfis: [buildRfi()], ...fields };
  return launchOnProjectTab('RFIs', records, user);
}

export async function launchOnRfiDetail(...options: Parameters<typeof launchOnRfisTab>) {
  const phone = await launchOnRfisTab(...options);
  await pressButton(/^RFI 14/);
  return phone;
}
