import { screen } from '@testing-library/react-native';

import { buildPurchase } from '@test/support/factories';
import { renderApp } from '@test/support/renderApp';
import {
  expectTextsShown,
  getRowLabels,
  getRowNames,
  queryButton,
} from '@test/support/screenQueries';
import {
  fillFields,
  openNewForm,
  pressAddButton,
  pressButton,
  pressRow,
  selectRadio,
  toggleSwitch,
} from '@test/support/userActions';

describe('purchases', () => {
  async function openPurchaseList(purchase = buildPurchase({ supplierName: 'West Lake' })) {
    const app = await renderApp({ purchases: [purchase] });
    await pressButton('Purchases');
    return app;
  }

  async function savePurchaseWithEveryField() {
    await renderApp();
    await openNewForm('Purchases');
    await fillFields({ 'Supplier name': 'West Lake', Goods: 'Cups', Quantity: '12' });
    await fillFields({ 'Total price': '240', 'Shipping fee': '15', 'Delivery method': 'Van' });
    await fillFields({ 'Receiving address': 'Dock 3', 'Receiver phone': '555 0100', Note: 'Ring' });
    await toggleSwitch('Received');
    await pressButton('Save');
  }

  it('shows the typed total in the row, without the shipping fee', async () => {
    await savePurchaseWithEveryField();

    expect(getRowLabels()).toEqual(['West Lake, Cups, 240.00, 14:30 · Qty 12, Received']);
  });

  it('shows every typed field in the detail', async () => {
    await savePurchaseWithEveryField();

    await pressRow('West Lake');

    expectTextsShown(['Cups', '12', '240.00', '15.00', 'Van', 'Dock 3', '555 0100', 'Ring']);
  });

  it('says in the form that the shipping fee is not added', async () => {
    await openPurchaseList();

    await pressAddButton();

    expectTextsShown(['Recorded only, not added to the total price.']);
  });

  it('explains a filter without rows', async () => {
    await openPurchaseList();

    await selectRadio('Received 0');

    expectTextsShown(['No received purchases']);
  });

  it('leaves a filter without rows through Show all', async () => {
    await openPurchaseList();
    await selectRadio('Received 0');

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
