import { screen } from '@testing-library/react-native';

import { pickDay } from '@test/support/datePickers';
import { buildPurchase, buildSavedText, buildShipment } from '@test/support/factories';
import { renderApp } from '@test/support/renderApp';
import {
  getButton,
  getFieldError,
  getRowLabels,
  getRowNames,
  getToastText,
} from '@test/support/screenQueries';
import {
  fillFields,
  longPressRow,
  openNewForm,
  pressButton,
  pressRow,
  selectRadio,
  toggleSwitch,
} from '@test/support/userActions';

describe('1. Empty start', () => {
  it('shows 0 on all cards', async () => {
    await renderApp();

    expect(getButton('Shipments, 0, 0 open, Open total 0.00')).toBeOnTheScreen();
    expect(getButton('Purchases, 0, 0 pending, Pending total 0.00')).toBeOnTheScreen();
    expect(getButton('Saved texts, 0')).toBeOnTheScreen();
  });

  it.each([
    ['Shipments', 'No shipments yet'],
    ['Purchases', 'No purchases yet'],
    ['Saved texts', 'No saved texts'],
  ])('shows the empty state of %s', async (card, expectedTitle) => {
    await renderApp();

    await pressButton(card);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });
});

test('2. Add shipment with calculated total', async () => {
  await renderApp();

  await openNewForm('Shipments');
  await fillFields({ Name: 'Li Wei', 'Unit price': '12.50', Quantity: '4', 'Shipping fee': '8' });
  await pressButton('Save');

  expect(getRowLabels()).toEqual(['Li Wei, 58.00, 14:30 · Qty 4, Open']);
});

test('3. Total override', async () => {
  const shipment = buildShipment({ name: 'Li Wei', unitPriceCents: 5800 });
  const { storage } = await renderApp({ shipments: [shipment] });

  await pressButton('Shipments');
  await pressRow('Li Wei');
  await pressButton('Edit');
  await toggleSwitch('Enter total manually');
  await fillFields({ Total: '50' });
  await pressButton('Save');
  await pressRow('Li Wei');

  expect(screen.getAllByText('50.00')).not.toHaveLength(0);
  expect(storage.readJson('shipments')).toMatchObject([
    { cid: shipment.cid, createdAt: shipment.createdAt, totalCents: 5000 },
  ]);
});

test('4. Mark completed', async () => {
  await renderApp({ shipments: [buildShipment({ name: 'Li Wei', completed: false })] });

  await pressButton(/^Shipments, 1, 1 open/);
  await pressRow('Li Wei');
  await pressButton('Mark completed');
  expect(screen.getByText('Completed')).toBeOnTheScreen();

  await pressButton('Back', 'Back');
  expect(getButton(/^Shipments, 1, 0 open/)).toBeOnTheScreen();
});

test('5. Purchase validation', async () => {
  const { storage } = await renderApp();

  await openNewForm('Purchases');
  await fillFields({ 'Supplier name': 'West Lake Tea Co.' });
  await pressButton('Save');

  expect(getFieldError('Goods')).toBe('Enter the goods you bought.');
  expect(storage.readJson('purchases')).toBeNull();
});

test('6. Saved text copy', async () => {
  const texts = [buildSavedText({ tag: 'Tea', text: 'Brew for two minutes.' })];
  const { clipboard } = await renderApp({ texts });

  await pressButton('Saved texts');
  await longPressRow('Tea');

  expect(getToastText()).toBe('Text copied');
  expect(clipboard.text).toBe('Brew for two minutes.');
});

test('7. Search requires a filter', async () => {
  await renderApp({ texts: [buildSavedText({ tag: 'Tea' }), buildSavedText({ tag: 'Cups' })] });

  await pressButton('Search');
  await selectRadio('Texts');
  expect(getButton('Search')).toBeDisabled();

  await pressButton('Tag');
  await fillFields({ 'Tag contains': 'tea' });
  await pressButton('Search');
  expect(getRowNames()).toEqual(['Tea']);
});

test('8. Quantity range', async () => {
  await renderApp({
    shipments: [
      buildShipment({ name: 'Two', quantity: 2 }),
      buildShipment({ name: 'Five', quantity: 5 }),
      buildShipment({ name: 'Ten', quantity: 10 }),
    ],
  });

  await pressButton('Search', 'Quantity');
  await fillFields({ Minimum: '3', Maximum: '10' });
  await pressButton('Search');

  expect(getRowNames().sort()).toEqual(['Five', 'Ten']);
});

test('9. Date range swap', async () => {
  const time = new Date(2024, 2, 5, 12).toISOString();
  await renderApp({ purchases: [buildPurchase({ supplierName: 'West Lake', time })] });

  await pressButton('Search');
  await selectRadio('Purchases');
  await pressButton('Date');
  await pickDay('From', '2025', '2024', 'Jun', 'Mar', '10');
  await pickDay('To', '1');
  await pressButton('Search');

  expect(getButton('From, Mar 1, 2024')).toBeOnTheScreen();
  expect(getButton('To, Mar 10, 2024')).toBeOnTheScreen();
  expect(getRowNames()).toEqual(['West Lake']);
});

test('10. Permanent delete', async () => {
  const { restartApp } = await renderApp({ shipments: [buildShipment({ name: 'Li Wei' })] });

  await pressButton('Shipments');
  await pressRow('Li Wei');
  await pressButton('Delete', 'Delete');
  await restartApp();
  await pressButton('Shipments');

  expect(screen.getByText('No shipments yet')).toBeOnTheScreen();
});

test('11. Delete all', async () => {
  const { restartApp } = await renderApp({
    shipments: [buildShipment()],
    purchases: [buildPurchase()],
    texts: [buildSavedText()],
    settings: { language: 'zh', schemaVersion: 1 },
  });

  await pressButton('设置', '删除全部数据');
  await fillFields({ '输入 DELETE 以确认': 'DELETE' });
  await pressButton('全部删除');
  expect(screen.getAllByRole('button', { name: /^(出货|进货|常用文本), 0/ })).toHaveLength(3);

  await restartApp();
  expect(screen.getAllByRole('button', { name: /^(出货|进货|常用文本), 0/ })).toHaveLength(3);
});

describe('12. Offline use', () => {
  const requestNetwork = jest.fn(() => {
    throw new TypeError('Network request failed');
  });

  beforeAll(() => {
    for (const name of ['fetch', 'XMLHttpRequest', 'WebSocket']) {
      Object.defineProperty(globalThis, name, { configurable: true, value: requestNetwork });
    }
  });

  it('adds, edits and finds a record without a network request', async () => {
    await renderApp();

    await openNewForm('Shipments');
    await fillFields({ Name: 'Li Wei' });
    await pressButton('Save');
    await pressRow('Li Wei');
    await pressButton('Edit');
    await fillFields({ Name: 'Li Na' });
    await pressButton('Save', 'Search', 'Name');
    await fillFields({ 'Buyer name contains': 'na' });
    await pressButton('Search');

    expect(getRowNames()).toEqual(['Li Na']);
    expect(requestNetwork).not.toHaveBeenCalled();
  });
});
