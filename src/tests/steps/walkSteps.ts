import { openProjectTab, pressButton, waitForStatusPoll } from '../interactions';

export async function startWalk() {
  await openProjectTab('Walks');
  await pressButton('Start walk');
}

export async function takePhotos(photoCount: number) {
  for (let index = 0; index < photoCount; index += 1) {
    await pressButton('Take photo');
  }
}

/** The in-memory server's report is ready on the second poll. */
export async function waitForReport() {
  await waitForStatusPoll();
  await waitForStatusPoll();
}
