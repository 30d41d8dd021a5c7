import type { ShareSheet } from '../../src/services/shareSheet';

/** Downloads the file. */
export const browserShareSheet: ShareSheet = {
  async sharePdf(uri, title) {
    Object.assign(document.createElement('a'), { href: uri, download: `${title}.pdf` }).click();
  },
};
