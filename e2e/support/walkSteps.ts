import { expect } from '@playwright/test';

import type { PreviewPhone } from './PreviewPhone';

/** Takes photos until the walk has `totalCount`, starting from `takenCount`. */
export async function takePhotos(phone: PreviewPhone, totalCount: number, takenCount = 0) {
  for (let count = takenCount + 1; count <= totalCount; count += 1) {
    await phone.pressButton('Take photo');
    await expect(phone.getText(`${count} of 200 photos`)).toBeVisible();
  }
}

export async function tagLocation(phone: PreviewPhone, locationTag: string) {
  await phone.pressButton(/^(Tag a location|Location: )/);
  await phone.page.getByLabel('Location of the next photos').fill(locationTag);
  await phone.pressButton('Use this location');
}
