import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { openMarker, openMarkerList, searchMarkers } from './support/markerSteps';
import { type PreviewPhone, TECH_EMAIL } from './support/PreviewPhone';

const READING_TILE_WIDTH = 576;

function getTimeline(phone: PreviewPhone) {
  return phone.page.getByRole('list', { name: 'Timeline' }).getByRole('listitem');
}

/** The on-screen width of a tile that has loaded. */
function getTileWidth(phone: PreviewPhone) {
  return phone.page
    .getByRole('img', { name: /^Plan FA/ })
    .locator('img')
    .evaluateAll((images: HTMLImageElement[]) => {
      const tile = images.find((image) => image.naturalWidth === 1024);
      return tile && Math.round(tile.getBoundingClientRect().width);
    });
}

test('two users who advance one marker, one offline, end with the same timeline', async ({
  phone,
  otherPhone,
}) => {
  await openMarkerList(phone, TECH_EMAIL);
  await openMarker(phone, 'L2D003');
  await phone.setOnline(false);
  await phone.pressButton('Note');
  await phone.page.getByLabel('Your note').fill('Base is on.');
  await phone.pressButton('Take a photo');
  await expect(phone.getButton('Remove photo 1')).toBeEnabled();
  await phone.pressButton('Save and advance');
  await openMarkerList(otherPhone);
  await openMarker(otherPhone, 'L2D003');
  await otherPhone.pressButton('Advance phase');
  await otherPhone.page.waitForResponse(/marker-events/);

  await phone.setOnline(true);

  for (const user of [phone, otherPhone]) {
    const newestEvent = getTimeline(user).first();
    // The other phone learns of it from its periodic pull.
    await expect(newestEvent).toHaveText(/Trimmed.*Superseded.*Sam Kerr.*Base is on/, {
      timeout: 60_000,
    });
    await expect(newestEvent.locator('img')).not.toHaveJSProperty('naturalWidth', 0);
    await expect(user.page.getByRole('img', { name: 'Phase: Trimmed' })).toBeVisible();
  }
  await expect(getTimeline(phone)).toHaveText(await getTimeline(otherPhone).allTextContents());
});

test('the server applies a whole circuit from one request', async ({ phone, page }) => {
  await openMarkerList(phone);
  await searchMarkers(phone, 'slc 3');
  await phone.pressButton('Select');
  await phone.pressButton('Select all');
  await phone.pressButton('Advance 68 markers');

  await phone.pressButton('Advance 68');

  const { results } = await (await page.waitForResponse(/marker-events/)).json();
  expect(results).toEqual(Array(68).fill(expect.objectContaining({ isSuperseded: false })));
});

test('a double tap magnifies the tiles while a pin keeps its size', async ({ phone, page }) => {
  await openMarkerList(phone);
  await openMarker(phone, 'L2D004');
  await phone.pressButton('Open plan FA-102');
  await expect.poll(() => getTileWidth(phone)).toBe(READING_TILE_WIDTH);
  const pin = phone.getButton(/^L2D004,/);
  const { x, y, width } = (await pin.boundingBox())!;

  await page.mouse.dblclick(x - 20, y - 20, { delay: 30 });

  await expect.poll(() => getTileWidth(phone)).toBe(1536);
  await expect.poll(async () => (await pin.boundingBox())?.width).toBeCloseTo(width, 0);
});

test('a pin moves to the spot that is dragged under the picker', async ({ phone, page }) => {
  await openMarkerList(phone);
  await openMarker(phone, 'L2D017');
  const savePosition = async () => {
    const [request] = await Promise.all([
      page.waitForRequest(/position$/),
      phone.pressButton('Put pin here'),
    ]);
    return request.postDataJSON();
  };
  await phone.pressButton('Move pin');
  const original = await savePosition();
  await phone.pressButton('Move pin');
  await expect.poll(() => getTileWidth(phone)).toBe(READING_TILE_WIDTH);

  await page.mouse.move(300, 300);
  await page.mouse.down();
  await page.mouse.move(100, 300, { steps: 10 });
  await page.mouse.up();

  const moved = await savePosition();
  expect(moved.x).toBeGreaterThan(original.x);
  expect(moved.y).toBeCloseTo(original.y, 4);
});

test('a cold start without signal opens a timeline and a sheet that were never viewed', async ({
  phone,
  page,
}) => {
  await phone.signIn();
  await expect(phone.getButton(/^Cedar Ridge Medical/)).toContainText('On this phone');
  await phone.setOnline(false);

  await page.reload();

  await phone.openProjectTab('Markers');
  await openMarker(phone, 'L1D001');
  await expect(getTimeline(phone).first()).toContainText('Tested with canned smoke');
  await phone.pressButton('Open plan FA-101');
  await expect.poll(() => getTileWidth(phone)).toBe(READING_TILE_WIDTH);
});
