import { screen } from '@testing-library/react-native';

import { getFocusedFieldLabel } from '@test/support/device';
import { buildShipment } from '@test/support/factories';
import type { MemoryStorage } from '@test/support/MemoryStorage';
import { renderApp } from '@test/support/renderApp';
import { getField, getFieldError, getRowLabels } from '@test/support/screenQueries';
import {
  fillFields,
  fireFieldEvent,
  openDetail,
  openEditForm,
  openNewForm,
  pressButton,
  toggleSwitch,
} from '@test/support/userActions';

const OVERRIDE_SWITCH = 'Enter total manually';
const OVERFLOW_ERROR = 'The total cannot exceed 99,999,999.99. Lower the price or the quantity.';

describe('the total of a new shipment', () => {
  let storage: MemoryStorage;

  beforeEach(async () => {
    ({ storage } = await renderApp());
    await openNewForm('Shipments');
    await fillFields({ Name: 'Li Wei', 'Unit price': '19.99' });
  });

  it('starts with a quantity of 1', () => {
    expect(screen.getByLabelText('Total, 19.99')).toBeOnTheScreen();
  });

  it('follows the inputs as they change', async () => {
    await fillFields({ Quantity: '3', 'Shipping fee': '0.29' });

    expect(screen.getByLabelText('Total, 60.26')).toBeOnTheScreen();
  });

  it.each([
    ['Unit price', 'abc'],
    ['Quantity', ''],
    ['Shipping fee', '1.234'],
  ])('is a dash while %s is %j', async (label, text) => {
    await fillFields({ [label]: text });

    expect(screen.getByLabelText('Total, —')).toBeOnTheScreen();
  });

  it('is shown with grouping and without a currency sign', async () => {
    await fillFields({ 'Unit price': '¥1234.5' });
    await pressButton('Save');

    expect(getRowLabels()).toEqual(['Li Wei, 1,234.50, 14:30 · Qty 1, Open']);
  });

  describe('above the maximum', () => {
    beforeEach(() => fillFields({ 'Unit price': '99,999,999.99', Quantity: '2' }));

    it('shows an error before Save', () => {
      expect(screen.getByRole('alert', { name: OVERFLOW_ERROR })).toBeOnTheScreen();
    });

    it('makes Save store nothing', async () => {
      await pressButton('Save');

      expect(storage.readJson('shipments')).toBeNull();
    });

    it('makes Save focus the unit price', async () => {
      await pressButton('Save');

      expect(getFocusedFieldLabel()).toBe('Unit price');
    });

    it('can be saved once the quantity is lowered', async () => {
      await pressButton('Save');
      await fillFields({ Quantity: '1' });
      await pressButton('Save');

      expect(storage.readJson('shipments')).toMatchObject([{ totalCents: 9_999_999_999 }]);
    });
  });

  it('is not saved as zero when the override starts without a calculated total', async () => {
    await fillFields({ 'Unit price': '2,480' });
    await toggleSwitch(OVERRIDE_SWITCH);
    await fillFields({ 'Unit price': '2480' });

    await pressButton('Save');

    expect(storage.readJson('shipments')).toBeNull();
  });

  describe('with the override on', () => {
    beforeEach(() => toggleSwitch(OVERRIDE_SWITCH));

    it('starts from the calculated total', () => {
      expect(getField('Total')).toHaveDisplayValue('19.99');
    });

    it('no longer follows the inputs', async () => {
      await fillFields({ Total: '15', Quantity: '3' });
      await pressButton('Save');

      expect(storage.readJson('shipments')).toMatchObject([
        { totalCents: 1500, totalOverridden: true },
      ]);
    });

    it('shows an error when it is not an amount', async () => {
      await fillFields({ Total: 'abc' });
      await pressButton('Save');

      expect(getFieldError('Total')).toBe('Enter an amount, such as 12.50.');
    });

    it('takes the focus on Save when it is not an amount', async () => {
      await fillFields({ Total: 'abc' });
      await pressButton('Save');

      expect(getFocusedFieldLabel()).toBe('Total');
    });

    it('is recalculated when the override is turned off', async () => {
      await fillFields({ Total: 'abc', Quantity: '2' });
      await toggleSwitch(OVERRIDE_SWITCH);
      await pressButton('Save');

      expect(storage.readJson('shipments')).toMatchObject([
        { totalCents: 3998, totalOverridden: false },
      ]);
    });

    it('is reached by the return key of the shipping fee', async () => {
      await fireFieldEvent('Shipping fee', 'submitEditing');

      expect(getFocusedFieldLabel()).toBe('Total');
    });
  });
});

describe('the total of a stored shipment', () => {
  const overriddenShipment = buildShipment({ totalCents: 750, totalOverridden: true });

  it('is marked on detail when it is overridden', async () => {
    await renderApp({ shipments: [overriddenShipment] });

    await openDetail('Shipments', 'Li Wei');

    expect(screen.getByText('Entered manually')).toBeOnTheScreen();
  });

  it('is not marked on detail when it is calculated', async () => {
    await renderApp({ shipments: [buildShipment()] });

    await openDetail('Shipments', 'Li Wei');

    expect(screen.queryByText('Entered manually')).toBeNull();
  });

  it('opens in the form with its override', async () => {
    await renderApp({ shipments: [overriddenShipment] });

    await openEditForm('Shipments', 'Li Wei');

    expect(screen.getByRole('switch', { name: OVERRIDE_SWITCH })).toBeChecked();
    expect(getField('Total')).toHaveDisplayValue('7.50');
  });
});
