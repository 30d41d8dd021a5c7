import { expect } from '@playwright/test';

import type { ProjectChanges } from '../../src/api/generated/schema';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { openMarker, openMarkerList, searchMarkers } from '../support/markerSteps';
import { PM_EMAIL, TECH_EMAIL } from '../support/PreviewPhone';

test('marker list', async ({ phone, page }) => {
  await openMarkerList(phone);
  await page
    .getByRole('combobox', { name: 'Sheet' })
    .selectOption('FA-102 · Level 2 fire alarm plan');
  await page.getByRole('checkbox', { name: /^Wire run/ }).click();
  await captureScreen(page, 'markers');
  await searchMarkers(phone, 'boiler');
  await captureScreen(page, 'markers-no-match');
  await phone.pressButton('Show all markers');
  await searchMarkers(phone, 'slc 2');
  await phone.pressButton('Select');
  await phone.pressButton('Select all');
  await captureScreen(page, 'markers-selecting');
  await phone.pressButton(/^Advance \d+ markers/);
  await captureScreen(page, 'markers-mixed-phases');
  await page.reload();
  await phone.openProjectTab('Markers', 'Municipal Hangar 4');
  await captureScreen(page, 'markers-empty');
  await phone.pressButton('View plans');
  await captureScreen(page, 'plan-empty');
});

test('plan', async ({ phone, page }) => {
  await openMarkerList(phone);
  await searchMarkers(phone, 'slc 2');
  await phone.pressButton('Plan');
  await expect(page.getByRole('img', { name: 'Plan FA-102' }).locator('img')).toBeVisible();
  await captureScreen(page, 'plan');
  await phone.pressButton('Back');
  await searchMarkers(phone, 'L2D016');
  await phone.pressButton('Plan');
  await phone.pressButton('Zoom out');
  await captureScreen(page, 'plan-pins');
  await phone.pressButton('Back');
  await openMarker(phone, 'L2D004');
  await phone.pressButton('Open plan FA-102');
  await captureScreen(page, 'plan-zoomed');
  await phone.pressButton('Zoom out');
  await phone.pressButton('Select');
  await phone.pressButton('Select all in view');
  await captureScreen(page, 'plan-selecting');
  await phone.pressButton('Clear');
  await phone.pressButton('Add device');
  await captureScreen(page, 'plan-spot-picker');
  await phone.pressButton('Add device here');
  await phone.pressButton('Save device');
  await captureScreen(page, 'plan-new-device-error');
});

test('marker detail', async ({ phone, page }) => {
  await openMarkerList(phone);
  await openMarker(phone, 'L2D004');
  await expect(phone.getButton('Open photo 2 of 2').locator('img')).toBeVisible();
  await captureScreen(page, 'marker-detail');
  await phone.pressButton('Open photo 1 of 2');
  await captureScreen(page, 'photo-viewer');
  await phone.pressButton('Back');
  await phone.pressButton('Note');
  await captureScreen(page, 'marker-note');
  await phone.pressButton('Close');
  await phone.pressButton('Step back to Box set');
  await phone.pressButton('Save and step back');
  await captureScreen(page, 'marker-step-back-error');
  await phone.pressButton('Close');
  await phone.pressButton('Back');
  await openMarker(phone, 'L1D001');
  await captureScreen(page, 'marker-done');
  await phone.pressButton('Back');
  await openMarker(phone, 'L2D005');
  await phone.setOnline(false);
  await phone.pressButton('Advance phase');
  await expect(phone.getButton('Undo')).toBeVisible();
  await captureScreen(page, 'marker-waiting');
});

test('images that are not on the phone', async ({ phone, page }) => {
  await page.route(/\/(media|sheet-revisions)\//, (route) => route.abort());
  await openMarkerList(phone, TECH_EMAIL);
  await openMarker(phone, 'L2D004');
  await expect(phone.getText('Plan not on this phone yet')).toBeVisible();
  await captureScreen(page, 'marker-images-missing');

  await phone.pressButton('Open photo 1 of 2');
  await expect(phone.getText('Photo not here yet')).toBeVisible();
  await captureScreen(page, 'photo-viewer-missing');
  await phone.pressButton('Back');

  await phone.pressButton('Open plan FA-102');
  await expect(phone.getText('Plan not on this phone yet')).toBeVisible();
  await captureScreen(page, 'plan-missing');
});

test('marker without a position', async ({ phone, page }) => {
  await page.route('**/changes', async (route) => {
    const json: ProjectChanges = await (await route.fetch()).json();
    for (const marker of json.collections.markers) {
      Object.assign(marker, { sheetId: null, x: null, y: null, phase: null });
    }
    json.collections.markerEvents = [];
    await route.fulfill({ json });
  });
  await openMarkerList(phone, PM_EMAIL);
  await phone.waitUntilSynced();
  await openMarker(phone, 'L2D004');
  await expect(phone.getButton('Place on a plan')).toBeVisible();
  await captureScreen(page, 'marker-unplaced');
});

test('markers at one position', async ({ phone, page }) => {
  await page.route('**/changes', async (route) => {
    const json: ProjectChanges = await (await route.fetch()).json();
    for (const marker of json.collections.markers.filter(({ label }) =>
      /^L2D00[1-3]/.test(label),
    )) {
      Object.assign(marker, { x: 0.5, y: 0.05 });
    }
    await route.fulfill({ json });
  });
  await openMarkerList(phone);
  await openMarker(phone, 'L2D001');
  await phone.pressButton('Open plan FA-102');
  // A tap zooms in until the scale is at its maximum.
  await expect(async () => {
    await phone.pressButton(/^Group of 3 markers/);
    await expect(phone.getText('3 markers here')).toBeVisible({ timeout: 2000 });
  }).toPass();
  await captureScreen(page, 'plan-cluster');
});
