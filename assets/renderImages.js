/** Renders the SVG files in assets/source/ to the PNG files that app.json references. */
const path = require('node:path');
const { pathToFileURL } = require('node:url');

const { chromium } = require('@playwright/test');
const which = require('which');

const IMAGE_SIZE = 1024;
const IMAGE_NAMES = [
  'icon',
  'adaptive-background',
  'adaptive-foreground',
  'adaptive-monochrome',
  'splash',
];

/** @returns {Promise<void>} */
async function renderImages() {
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium');
  const browser = await chromium.launch({ executablePath });
  try {
    const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
    for (const name of IMAGE_NAMES) {
      await page.goto(pathToFileURL(path.join(__dirname, 'source', `${name}.svg`)).href);
      // The App Store rejects an icon that has an alpha channel.
      const omitBackground = name !== 'icon';
      await page.screenshot({ path: path.join(__dirname, `${name}.png`), omitBackground });
    }
  } finally {
    await browser.close();
  }
}

renderImages();
