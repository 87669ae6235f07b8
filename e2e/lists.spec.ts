import { expect, test } from '@playwright/test';

import { AppDriver } from './support/AppDriver';

test.describe('a list of 20,000 records', () => {
  let app: AppDriver;

  test.beforeEach(async ({ page }) => {
    app = new AppDriver(page);
    await app.setFixedDay();
    await app.openApp('large');
    await app.getHomeCard('shipments').click();
  });

  async function scrollList(distance: number) {
    await app.page.mouse.move(200, 400);
    await app.page.mouse.wheel(0, distance);
    await expect(app.page.getByText('Today', { exact: true })).toBeHidden();
  }

  test('mounts fewer than 60 rows after scrolling and opening a form', async ({ page }) => {
    await scrollList(50_000);
    await app.tapButton('Add shipment');
    await app.tapButton('Cancel');

    expect(await page.getByTestId('record-row').count()).toBeLessThan(60);
  });

  test('scrolls to a record that was just added', async () => {
    await scrollList(50_000);
    await app.tapButton('Add shipment');
    await app.fillFields({ Name: 'New buyer' });
    await app.tapButton('Save');

    await expect(app.getRows().filter({ hasText: 'New buyer' })).toBeInViewport();
  });

  test('shows an edited record after its filter is reset', async () => {
    await app.selectSegment('Open');
    await scrollList(5000);
    await app.getRows().first().click();
    await app.tapButton('Edit');
    await app.fillFields({ Name: 'Edited buyer' });
    await app.page.getByRole('switch', { name: 'Completed' }).click();
    await app.tapButton('Save');

    await expect(app.getRows().filter({ hasText: 'Edited buyer' })).toBeInViewport();
  });

  test('does not pass a swiped row on to another record', async () => {
    await app.swipeRowLeft(app.getRows().nth(1));

    await scrollList(5000);

    const getRowOffsets = () =>
      app
        .getRows()
        .evaluateAll((rows) => [
          ...new Set(rows.map((row) => Math.round(row.getBoundingClientRect().left))),
        ]);
    await expect.poll(getRowOffsets).toEqual([16]);
  });
});

test('swiping a second row closes the first', async ({ page }) => {
  const app = new AppDriver(page);
  await app.openApp('sample');
  await app.getHomeCard('shipments').click();
  const firstRow = app.getRows().first();

  await app.swipeRowLeft(firstRow);
  await app.swipeRowLeft(app.getRows().nth(1));

  await expect.poll(async () => Math.round((await firstRow.boundingBox())!.x)).toBe(16);
});

test('holding a saved text puts it on the clipboard', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const app = new AppDriver(page);
  await app.openApp('sample');
  await app.getHomeCard('texts').click();

  await app.longPressRow(app.getRows().filter({ hasText: 'Returns' }));

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('Unopened tins can come back within seven days for a full refund.');
});
