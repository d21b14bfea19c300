import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';
import { expect } from './fixtures';

/** As a phone held upright saves it: 12 megapixels lying on their side, with a note to turn them. */
const phonePhoto = () =>
  sharp({
    create: {
      width: 4000,
      height: 3000,
      channels: 3,
      background: 'grey',
      noise: { type: 'gaussian', sigma: 40 },
    },
  })
    .withMetadata({ orientation: 6 })
    .jpeg({ quality: 98 })
    .toBuffer();

export async function addPhoto(page: Page, buffer?: Buffer) {
  const file = { name: 'IMG_0001.jpg', mimeType: 'image/jpeg', buffer: buffer ?? (await phonePhoto()) };
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add a photo' }).click();
  await (await chooser).setFiles(file);
}

export async function expectUprightAndSmall(photo: Locator) {
  await photo.scrollIntoViewIfNeeded();
  const size = () => photo.evaluate((image: HTMLImageElement) => [image.naturalWidth, image.naturalHeight]);
  await expect.poll(size).toEqual([960, 1280]);
}
