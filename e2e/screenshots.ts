import { writeFile, mkdir } from 'node:fs/promises';

import { expect, test, type Page } from '@playwright/test';

import { AppDriver, LANGUAGES } from './support/AppDriver';
import { openScreenState, SCREEN_STATES } from './support/screenStates';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

/** Captures until two images in a row are the same, which means that every animation has ended. */
async function captureSettledImage(page: Page) {
  let image = Buffer.alloc(0);
  await expect
    .poll(
      async () => {
        const previousImage = image;
        image = await page.screenshot({ animations: 'disabled' });
        return image.equals(previousImage);
      },
      { intervals: [150] },
    )
    .toBe(true);
  return image;
}

for (const { language, locale, strings } of LANGUAGES) {
  for (const viewport of VIEWPORTS) {
    const outputDirectory = `screenshots/${language}-${viewport.width}`;

    test.describe(outputDirectory, () => {
      test.use({ locale, viewport, deviceScaleFactor: 2 });

      for (const stateName of Object.keys(SCREEN_STATES)) {
        test(stateName, async ({ page }) => {
          await openScreenState(new AppDriver(page, strings), stateName);
          await page.mouse.move(0, 0);
          await mkdir(outputDirectory, { recursive: true });
          await writeFile(`${outputDirectory}/${stateName}.png`, await captureSettledImage(page));
        });
      }
    });
  }
}
