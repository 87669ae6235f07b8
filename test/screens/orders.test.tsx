import { screen } from '@testing-library/react-native';

import { buildPurchase, buildShipment } from '@test/support/factories';
import { renderApp } from '@test/support/renderApp';
import {
  getRadio,
  getRowLabels,
  getRowNames,
  getToastText,
  queryButton,
} from '@test/support/screenQueries';
import {
  fillFields,
  openDetail,
  openNewForm,
  pressAddButton,
  pressButton,
  pressRow,
  selectRadio,
  toggleSwitch,
} from '@test/support/userActions';

function getJuneTime(day: number, hour: number): string {
  return new Date(2025, 5, day, hour).toISOString();
}

function expectTextsShown(texts: string[]): void {
  expect(texts.filter((text) => screen.queryAllByText(text).length === 0)).toEqual([]);
}

describe('the shipment list', () => {
  beforeEach(async () => {
    await renderApp({
      shipments: [
        buildShipment({ name: 'Ana', time: getJuneTime(17, 9), unitPriceCents: 100_000 }),
        buildShipment({ name: 'Bo', time: getJuneTime(18, 11), completed: true }),
        buildShipment({ name: 'Cai', time: getJuneTime(18, 8), unitPriceCents: 250 }),
      ],
    });
    await pressButton('Shipments');
  });

  it('shows the rows newest first', () => {
    expect(getRowLabels()).toEqual([
      'Bo, 10.00, 11:00 · Qty 1, Completed',
      'Cai, 2.50, 08:00 · Qty 1, Open',
      'Ana, 1,000.00, 09:00 · Qty 1, Open',
    ]);
  });

  it('heads each day with its count and sum', () => {
    expect(screen.getByRole('heading', { name: 'Today' })).toHaveTextContent(/2 · 12\.50$/);
    expect(screen.getByRole('heading', { name: 'Yesterday' })).toHaveTextContent(/1 · 1,000\.00$/);
  });

  it.each([
    ['Open 2', ['Cai', 'Ana'], '2 records · 1,002.50'],
    ['Completed 1', ['Bo'], '1 record · 10.00'],
  ])('shows and sums only the rows under %s', async (filter, expectedNames, expectedSummary) => {
    await selectRadio(filter);

    expect(getRowNames()).toEqual(expectedNames);
    expect(screen.getByText(expectedSummary)).toBeOnTheScreen();
  });

  it.each([
    ['resets a filter that hides', 'Completed 1', 'All 4'],
    ['keeps a filter that shows', 'Open 2', 'Open 3'],
  ])('%s a new record', async (_behavior, filter, expectedFilter) => {
    await selectRadio(filter);

    await pressAddButton();
    await fillFields({ Name: 'Dee' });
    await pressButton('Save');

    expect(getRadio(expectedFilter)).toBeChecked();
    expect(getRowNames()[0]).toBe('Dee');
  });

  it('resets a filter that hides an edited record, and lets it be chosen again', async () => {
    await selectRadio('Open 2');
    await pressRow('Ana');
    await pressButton('Edit');
    await toggleSwitch('Completed');

    await pressButton('Save');
    expect(getRadio('All 3')).toBeChecked();

    await selectRadio('Open 1');
    expect(getRowNames()).toEqual(['Cai']);
  });
});

describe('a list of 2,000 shipments', () => {
  beforeEach(async () => {
    const time = getJuneTime(18, 8);
    await renderApp({ shipments: Array.from({ length: 2000 }, () => buildShipment({ time })) });
    await pressButton('Shipments');
  });

  it('mounts fewer than 60 rows', () => {
    expect(getRowNames().length).toBeGreaterThan(5);
    expect(getRowNames().length).toBeLessThan(60);
  });

  it('sums the records that are not mounted too', () => {
    expectTextsShown(['2,000 records · 20,000.00', '2,000 · 20,000.00']);
  });
});

describe('shipment detail', () => {
  const shipment = buildShipment({
    cid: 'abcdef12-0000-4000-8000-000000000000',
    phone: '555 0100',
    address: '8 Lake Road',
    time: getJuneTime(2, 9),
    unitPriceCents: 1250,
    quantity: 4,
    shippingFeeCents: 800,
    deliveryMethod: 'SF Express',
    note: 'Gift wrap',
  });

  async function openShipment() {
    const app = await renderApp({ shipments: [shipment] });
    await openDetail('Shipments', 'Li Wei');
    return app;
  }

  it('shows every field and the short code', async () => {
    await openShipment();

    expectTextsShown(['#ABCDEF12', 'Li Wei', 'Open', 'Mon, Jun 2, 2025 · 09:00']);
    expectTextsShown(['12.50', '× 4', '8.00', '58.00']);
    expectTextsShown(['555 0100', '8 Lake Road', 'SF Express', 'Gift wrap']);
  });

  it('copies the address block', async () => {
    const { clipboard } = await openShipment();

    await pressButton('Copy address block');

    expect(clipboard.text).toBe('Li Wei\n555 0100\n8 Lake Road');
  });

  it('keeps the status and shows an error when the toggle fails', async () => {
    const { storage } = await openShipment();
    storage.failOperation('set');

    await pressButton('Mark completed');

    expect(getToastText()).toBe('Could not save the change. Your phone may be out of space.');
    expectTextsShown(['Open']);
  });
});

describe('purchases', () => {
  async function openPurchaseList(purchase = buildPurchase({ supplierName: 'West Lake' })) {
    const app = await renderApp({ purchases: [purchase] });
    await pressButton('Purchases');
    return app;
  }

  it('shows every typed field, without adding the shipping fee to the total', async () => {
    await renderApp();
    await openNewForm('Purchases');

    await fillFields({ 'Supplier name': 'West Lake', Goods: 'Cups', Quantity: '12' });
    await fillFields({ 'Total price': '240', 'Shipping fee': '15', 'Delivery method': 'Van' });
    await fillFields({ 'Receiving address': 'Dock 3', 'Receiver phone': '555 0100', Note: 'Ring' });
    await toggleSwitch('Received');
    await pressButton('Save');
    expect(getRowLabels()).toEqual(['West Lake, Cups, 240.00, 14:30 · Qty 12, Received']);

    await pressRow('West Lake');
    expectTextsShown(['Cups', '12', '240.00', '15.00', 'Van', 'Dock 3', '555 0100', 'Ring']);
  });

  it('says in the form that the shipping fee is not added', async () => {
    await openPurchaseList();

    await pressAddButton();

    expectTextsShown(['Recorded only, not added to the total price.']);
  });

  it('explains a filter without rows and offers all of them', async () => {
    await openPurchaseList();

    await selectRadio('Received 0');
    expectTextsShown(['No received purchases']);

    await pressButton('Show all');
    expect(getRowNames()).toEqual(['West Lake']);
  });

  it('shows the toggled status in the list', async () => {
    await openPurchaseList();

    await pressRow('West Lake');
    await pressButton('Mark received', 'Back');

    expect(getRowLabels()).toEqual([expect.stringMatching(/, Received$/)]);
  });

  it('copies the receiving phone and address', async () => {
    const fields = { supplierName: 'West Lake', receiverPhone: '555 0100', receiveAddress: 'Dock' };
    const { clipboard } = await openPurchaseList(buildPurchase(fields));

    await pressRow('West Lake');
    await pressButton('Copy phone and address');

    expect(clipboard.text).toBe('555 0100\nDock');
  });

  it('offers no copy without a phone or an address', async () => {
    await openPurchaseList();

    await pressRow('West Lake');

    expect(queryButton('Copy phone and address')).toBeNull();
  });
});

test('markup and placeholders in a name are literal in the row, detail and dialog', async () => {
  const name = 'A & B <b> {{count}} $t(x)';
  await renderApp();
  await openNewForm('Shipments');
  await fillFields({ Name: name });
  await pressButton('Save');

  await pressRow(name);
  expect(screen.getByText(name)).toBeOnTheScreen();

  await pressButton('Delete');
  expect(screen.getByText(name)).toBeOnTheScreen();
});
