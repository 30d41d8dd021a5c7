import { screen, within } from '@testing-library/react-native';

import type { MarkerEventBatch } from '../../api/generated/schema';
import type { ProjectData } from '../../domain/projectData';
import { advanceTime, enterText, pressButton } from '../interactions';
import { buildMarker } from '../records/markers';
import { buildSheet } from '../records/sheets';
import { LEAD } from '../records/users';
import { launchOnProjectTab, type TestPhone } from '../TestPhone';

export const UNDO_DELAY_MS = 5_000;

export function launchOnMarkersTab(fields: Partial<ProjectData> = {}, user = LEAD) {
  const records = { sheets: [buildSheet()], markers: [buildMarker()], ...fields };
  return launchOnProjectTab('Markers', records, user);
}

export async function launchOnMarkerDetail(...options: Parameters<typeof launchOnMarkersTab>) {
  const phone = await launchOnMarkersTab(...options);
  await pressButton(/^L2D004,/);
  return phone;
}

export async function launchOnPlan(...options: Parameters<typeof launchOnMarkersTab>) {
  const phone = await launchOnMarkersTab(...options);
  await pressButton('Plan');
  return phone;
}

export function searchMarkers(query: string) {
  return enterText('Label, room or circuit', query);
}

export async function pressAndAnimate(name: string | RegExp, pressCount = 1) {
  for (let index = 0; index < pressCount; index += 1) {
    await pressButton(name);
    await advanceTime(500);
  }
}

export function showWholeSheet() {
  return pressAndAnimate('Zoom out', 2);
}

/** Waits out the undo delay, and returns the events of each request that reached the server. */
export async function waitForEventBatches({ server }: TestPhone) {
  await advanceTime(UNDO_DELAY_MS);
  const bodies = server.listRequestBodies('POST /projects/project-1/marker-events');
  return (bodies as MarkerEventBatch[]).map(({ events }) => events);
}

/** The local URIs of the plan's mounted images. */
export function listPlanImageUris(): string[] {
  return within(screen.getByLabelText('Plan FA-102'))
    .UNSAFE_queryAllByProps({ contentFit: 'fill' })
    .filter((element) => typeof element.type === 'string')
    .map(({ props }) => props.source[0].uri);
}
