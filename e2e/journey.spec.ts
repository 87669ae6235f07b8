import { expect, test } from '@playwright/test';

import { AppDriver } from './support/AppDriver';

async function addShipment(app: AppDriver, name: string, quantity: string) {
  await app.tapButton('Add shipment');
  await app.fillFields({
    Name: name,
    'Unit price': '12.50',
    Quantity: quantity,
    'Shipping fee': '8',
  });
  await app.tapButton('Save');
  await expect(app.getRows().filter({ hasText: name })).toBeVisible();
}

async function searchByName(app: AppDriver, name: string) {
  await app.tapButton('Search');
  await app.tapButton('Name');
  await app.fillFields({ 'Buyer name contains': name });
  await app.tapButton('Search');
}

async function editQuantity(app: AppDriver, quantity: string) {
  await app.getRows().first().click();
  await app.tapButton('Edit');
  await app.fillFields({ Quantity: quantity });
  await app.tapButton('Save');
}

test('a seller adds, finds, keeps and permanently deletes shipments', async ({ page }) => {
  const app = new AppDriver(page);
  await app.openApp();

  await test.step('add', async () => {
    await app.getHomeCard('shipments').click();
    await addShipment(app, 'Li Wei', '4');
    await addShipment(app, 'Aiko Mori', '1');
    await expect(page.getByText('2 records · 78.50')).toBeVisible();
  });

  await test.step('search', async () => {
    await searchByName(app, 'wei');
    await expect(app.getRows()).toHaveText([/Li Wei58\.00/]);
  });

  await test.step('reload', async () => {
    await page.reload();
    await app.getHomeCard('shipments').click();
    await expect(app.getRows()).toHaveCount(2);
  });

  await test.step('swipe to delete', async () => {
    await app.swipeRowLeft(app.getRows().filter({ hasText: 'Li Wei' }));
    await app.tapButton('Delete');
    await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
    await expect(app.getRows()).toHaveText([/Aiko Mori/]);
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Li Wei');
  });

  await test.step('delete all', async () => {
    await app.tapButton('Back');
    await app.tapButton('Settings');
    await app.confirmDeleteAll();
    await expect(app.getHomeCard('shipments')).toHaveAccessibleName(/^Shipments, 0,/);
    expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
  });
});

test('add, edit and search work while the browser is offline', async ({ page, context }) => {
  const app = new AppDriver(page);
  await app.openApp();
  await context.setOffline(true);

  await app.getHomeCard('shipments').click();
  await addShipment(app, 'Li Wei', '4');
  await editQuantity(app, '2');
  await searchByName(app, 'li');

  await expect(app.getRows()).toHaveText([/Li Wei33\.00/]);
});

test('the app requests nothing but its own page, script and font', async ({ page, baseURL }) => {
  const app = new AppDriver(page);
  const requests: string[] = [];
  page.on('request', (request) =>
    requests.push(`${request.resourceType()} ${new URL(request.url()).origin}`),
  );

  await app.openApp();
  await app.getHomeCard('shipments').click();
  await addShipment(app, 'Li Wei', '4');
  await editQuantity(app, '2');
  await searchByName(app, 'li');

  expect(requests).toEqual([`document ${baseURL}`, `script ${baseURL}`, `font ${baseURL}`]);
});
