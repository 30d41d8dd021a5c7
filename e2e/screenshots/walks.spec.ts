import { expect, type Page } from '@playwright/test';

import { WAIT_TIMEOUT_MS } from '../../dev/topology/waitUntil';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { TECH_EMAIL } from '../support/PreviewPhone';
import { tagLocation, takePhotos } from '../support/walkSteps';

function setFreeByteCount(page: Page, freeByteCount: number) {
  return page.evaluate((quota) => {
    navigator.storage.estimate = async () => ({ quota, usage: 0 });
  }, freeByteCount);
}

test('walk list and capture', async ({ phone, page }) => {
  test.slow();
  await phone.signIn();
  await phone.openProjectTab('Walks');
  await phone.waitUntilSynced();
  await captureScreen(page, 'walks');
  await phone.setOnline(false);
  await phone.pressButton('Start walk');
  await tagLocation(phone, 'Level 2, north corridor');
  await takePhotos(phone, 3);
  await captureScreen(page, 'walk-capture');
  await phone.pressButton(/^Location: /);
  await captureScreen(page, 'walk-capture-location');
  await phone.pressButton('Close');
  await phone.pressButton('Review photo 3');
  await captureScreen(page, 'walk-capture-photo');
  await phone.pressButton('Close');
  await phone.pressButton('Close camera');
  await captureScreen(page, 'walk-capture-leave');
  await phone.pressButton(/^Save for later/);
  await expect(phone.getButton('Resume')).toBeVisible();
  await captureScreen(page, 'walks-unfinished');
  await phone.pressButton('Finish');
  await expect(phone.getText('Uploading')).toBeVisible();
  await captureScreen(page, 'walks-offline');

  await phone.pressButton(/^Sync status/);
  await captureScreen(page, 'sync-uploads');
});

test('no walks, denied permissions and storage trouble', async ({ phone, page }) => {
  test.slow();
  await phone.signIn();
  await phone.openProjectTab('Walks', 'Municipal Hangar 4');
  await expect(phone.getText('No walks yet')).toBeVisible();
  await captureScreen(page, 'walks-empty');

  await phone.denyPermission('microphone');
  await phone.pressButton('Start walk');
  await expect(phone.getButton('Open settings')).toBeVisible();
  await captureScreen(page, 'walk-capture-microphone-denied');
  await phone.pressButton('Close camera');
  await phone.denyPermission('camera');
  await phone.pressButton('Start walk');
  await expect(phone.getText('Camera access is off')).toBeVisible();
  await captureScreen(page, 'walk-capture-camera-denied');
  await phone.pressButton('Open settings');

  await setFreeByteCount(page, 400e6);
  await expect(phone.getText(/low on storage/)).toBeVisible();
  await page.getByRole('switch', { name: 'Flashlight' }).click();
  await tagLocation(phone, 'Mezzanine above the paint booth, between columns C4 and C5');
  await captureScreen(page, 'walk-capture-storage-low');
  await page.evaluate(() => {
    Cache.prototype.put = () => Promise.reject(new Error('Simulated storage failure'));
  });
  await phone.pressButton('Take photo');
  await expect(phone.getText(/not saved$/)).toBeVisible();
  await captureScreen(page, 'walk-capture-not-saved');
  await setFreeByteCount(page, 50e6);
  await expect(phone.getText('This phone is full')).toBeVisible();
  await expect(phone.getText('2 items not saved')).toBeVisible();
  await phone.pressButton('Discard');
  await phone.pressButton(/^Discard \d/);
  await expect(phone.getButton('Cancel')).toBeHidden();
  await captureScreen(page, 'walk-capture-storage-full');
});

test('camera failure, denied location and busy microphone', async ({ phone, page }) => {
  await phone.signIn();
  await phone.openProjectTab('Walks', 'Harbor Point Garage');
  await phone.denyPermission('location');
  await page.route('**/samples/photos/*', (route) => route.abort());
  await phone.pressButton('Start walk');
  await expect(phone.getButton('Restart camera')).toBeVisible();
  await captureScreen(page, 'walk-capture-camera-failed');

  await page.unrouteAll();
  await phone.pressButton('Restart camera');
  await expect(phone.getText(/^Location access is off/)).toBeVisible();
  await captureScreen(page, 'walk-capture-location-denied');

  const narrationSwitch = page.getByRole('switch', { name: 'Narration' });
  await narrationSwitch.click();
  await page.evaluate(() => localStorage.setItem('preview.isMicrophoneBusy', 'true'));
  await narrationSwitch.click();
  await expect(phone.getText(/^The microphone is busy/)).toBeVisible();
  await captureScreen(page, 'walk-capture-interrupted');
});

test('walk that was finished on another phone', async ({ phone, otherPhone, page }) => {
  await phone.signIn(TECH_EMAIL);
  await phone.openProjectTab('Walks');
  await phone.pressButton('Start walk');
  await takePhotos(phone, 1);
  await page.reload();
  await phone.openProjectTab('Walks');
  await phone.waitUntilSynced();
  await phone.pressButton('Resume');

  await otherPhone.signIn(TECH_EMAIL);
  await otherPhone.openProjectTab('Walks');
  await otherPhone.pressButton('Finish');
  await expect(phone.getText('This walk is closed')).toBeVisible({ timeout: WAIT_TIMEOUT_MS });
  await captureScreen(page, 'walk-capture-closed');
});
