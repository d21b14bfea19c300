import { type Locator, expect } from '@playwright/test';

export const WIDE = { width: 1440, height: 900 };

/** Drags a block by its lower end, on a wide screen, where a minute is a pixel. */
export async function drag(block: Locator, { columns = 0, minutes = 0 }) {
  const page = block.page();
  await block.hover();
  const box = (await block.boundingBox())!;
  const [x, y] = [box.x + box.width / 2, box.y + box.height - 10];
  await page.mouse.move(x, y);
  await page.mouse.down();
  // The places to drop it appear a moment after the drag starts.
  await expect(async () => {
    for (const short of [4, 0]) await page.mouse.move(x + columns * (box.width + 5) - short, y + minutes);
    await expect(page.getByText('Move here')).toBeVisible({ timeout: 500 });
  }).toPass();
  await page.mouse.up();
}
