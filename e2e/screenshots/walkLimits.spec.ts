import { expect } from '@playwright/test';

import type { ProjectChanges, WalkMediaRecord } from '../../src/api/generated/schema';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import type { PreviewPhone } from '../support/PreviewPhone';

/** Resumes the seeded walk of five photos, with each of its media records replaced. */
async function resumeSeededWalk(
  phone: PreviewPhone,
  replaceMedia: (media: WalkMediaRecord) => WalkMediaRecord | WalkMediaRecord[],
) {
  await phone.page.route('**/changes', async (route) => {
    const json: ProjectChanges = await (await route.fetch()).json();
    json.collections.walks.forEach((walk) => (walk.status = 'capturing'));
    json.collections.walkMedia = json.collections.walkMedia.flatMap(replaceMedia);
    await route.fulfill({ json });
  });
  await phone.signIn();
  await phone.waitUntilSynced();
  await phone.openProjectTab('Walks');
  await phone.pressButton('Resume');
}

test('photo limit', async ({ phone, page }) => {
  await resumeSeededWalk(phone, (media) => [
    media,
    // The copies have no files, so they sort first and stay out of the thumbnails.
    ...Array.from({ length: 39 }, (_, index) => ({
      ...media,
      id: `${media.id}-${index}`,
      takenAt: new Date(0).toISOString(),
    })),
  ]);
  await expect(phone.getText('200 of 200 photos')).toBeVisible();
  await captureScreen(page, 'walk-capture-photo-limit');
});

test('narration limit', async ({ phone, page }) => {
  await resumeSeededWalk(phone, (media) =>
    media.kind === 'audio' ? { ...media, durationSeconds: 3_600 } : media,
  );
  await expect(phone.getText(/^Narration stopped/)).toBeVisible();
  await captureScreen(page, 'walk-capture-narration-limit');
});
