import { screen } from '@testing-library/react-native';

import { buildShipment } from '@test/support/factories';
import { renderApp } from '@test/support/renderApp';
import {
  expectTextsShown,
  getRadio,
  getRowLabels,
  getRowNames,
  getToastText,
} from '@test/support/screenQueries';
import {
  fillFields,
  openDetail,
  pressAddButton,
  pressButton,
  pressRow,
  selectRadio,
  toggleSwitch,
} from '@test/support/userActions';

function getJuneTime(day: number, hour: number): string {
  return new Date(2025, 5, day, hour).toISOString();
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

  describe('after an edit that its filter would hide', () => {
    beforeEach(async () => {
      await selectRadio('Open 2');
      await pressRow('Ana');
      await pressButton('Edit');
      await toggleSwitch('Completed');
      await pressButton('Save');
    });

    it('resets the filter', () => {
      expect(getRadio('All 3')).toBeChecked();
    });

    it('lets the filter be chosen again', async () => {
      await selectRadio('Open 1');

      expect(getRowNames()).toEqual(['Cai']);
    });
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
