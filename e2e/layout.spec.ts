import { expect, test } from '@playwright/test';

import { AppDriver, LANGUAGES } from './support/AppDriver';
import {
  findInaccessibleControls,
  findOverflowingTexts,
  findTruncatedAmounts,
} from './support/layoutChecks';
import { openScreenState, SCREEN_STATES } from './support/screenStates';

for (const { language, locale, strings } of LANGUAGES) {
  test.describe(`at 320 points wide, in ${language}`, () => {
    test.use({ locale, viewport: { width: 320, height: 568 } });

    for (const stateName of Object.keys(SCREEN_STATES)) {
      test(`${stateName} has no layout fault`, async ({ page }) => {
        await openScreenState(new AppDriver(page, strings), stateName);

        expect({
          overflowingTexts: await page.evaluate(findOverflowingTexts),
          truncatedAmounts: await page.evaluate(findTruncatedAmounts),
          inaccessibleControls: await page.evaluate(findInaccessibleControls),
        }).toEqual({ overflowingTexts: [], truncatedAmounts: [], inaccessibleControls: [] });
      });
    }
  });
}
