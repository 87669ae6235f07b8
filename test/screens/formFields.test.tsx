import { screen } from '@testing-library/react-native';

import { getAnnouncements, getFocusedFieldLabel } from '@test/support/device';
import { buildPurchase, buildShipment } from '@test/support/factories';
import { renderApp } from '@test/support/renderApp';
import { getButtonLabels, getField, getFieldError } from '@test/support/screenQueries';
import {
  fillFields,
  fireFieldEvent,
  openEditForm,
  openNewForm,
  pressButton,
} from '@test/support/userActions';

describe('validation', () => {
  async function openShipmentForm() {
    const app = await renderApp();
    await openNewForm('Shipments');
    return app;
  }

  it.each([
    ['Name', '\u3000 ', 'Enter the buyer’s name.'],
    ['Phone', 'call me', 'Use 5 to 20 characters: digits, spaces, + or - signs.'],
    ['Unit price', '2,480', 'The comma is ambiguous. Write 2480 or 2.48.'],
    ['Unit price', '100000000', 'The maximum is 99,999,999.99.'],
    ['Quantity', '0', 'Enter a whole number from 1 to 1,000,000.'],
    ['Shipping fee', '12.345', 'Use at most 2 decimals.'],
  ])('shows an error under %s when it is left with %j', async (label, text, expectedError) => {
    await openShipmentForm();

    await fillFields({ [label]: text });
    await fireFieldEvent(label, 'blur');

    expect(getFieldError(label)).toBe(expectedError);
  });

  it('reports pasted text that is too long instead of cutting it', async () => {
    await openShipmentForm();

    await fillFields({ Note: '🍵'.repeat(501) });
    await pressButton('Save');

    expect(getField('Note')).toHaveDisplayValue('🍵'.repeat(501));
    expect(getField('Note')).not.toHaveProp('maxLength');
    expect(getFieldError('Note')).toBe('Too long: 501 characters. The limit is 500.');
  });

  it('shows no error when the focus passes through an empty field', async () => {
    await openShipmentForm();

    await fireFieldEvent('Name', 'blur');

    expect(getFieldError('Name')).toBeNull();
  });

  it('stores nothing while a field has an error', async () => {
    const { storage } = await openShipmentForm();

    await fillFields({ Name: 'Li Wei', Quantity: '0' });
    await pressButton('Save');

    expect(storage.readJson('shipments')).toBeNull();
  });

  it('focuses the first error on Save', async () => {
    await openShipmentForm();

    await fillFields({ Name: 'Li Wei', Quantity: '0', Phone: '1234', 'Shipping fee': 'abc' });
    await pressButton('Save');

    expect(getFocusedFieldLabel()).toBe('Phone');
  });

  it('announces an error', async () => {
    await openShipmentForm();

    await pressButton('Save');

    expect(getAnnouncements()).toEqual(['Enter the buyer’s name.']);
  });

  it('clears an error as soon as it is fixed', async () => {
    await openShipmentForm();
    await pressButton('Save');

    await fillFields({ Name: 'L' });

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe.each([
  {
    cardTitle: 'Shipments',
    labels: [
      'Name',
      'Phone',
      'Address',
      'Unit price',
      'Quantity',
      'Shipping fee',
      'Delivery method',
      'Note',
    ],
  },
  {
    cardTitle: 'Purchases',
    labels: [
      'Supplier name',
      'Goods',
      'Quantity',
      'Total price',
      'Receiving address',
      'Receiver phone',
      'Delivery method',
      'Shipping fee',
      'Note',
    ],
  },
  { cardTitle: 'Saved texts', labels: ['Tag', 'Text'] },
])('the focus in a new form of $cardTitle', ({ cardTitle, labels }) => {
  beforeEach(async () => {
    await renderApp();
    await openNewForm(cardTitle);
  });

  it('starts in the first field', () => {
    expect(getField(labels[0]!)).toHaveProp('autoFocus', true);
  });

  it('moves to the next field with the return key', async () => {
    const focusedLabels = [];
    for (const label of labels.slice(0, -1)) {
      await fireFieldEvent(label, 'submitEditing');
      focusedLabels.push(getFocusedFieldLabel());
    }

    expect(focusedLabels).toEqual(labels.slice(1));
  });
});

test('an edit form does not open the keyboard', async () => {
  await renderApp({ shipments: [buildShipment()] });

  await openEditForm('Shipments', 'Li Wei');

  expect(getField('Name')).not.toHaveProp('autoFocus', true);
});

describe('delivery suggestions', () => {
  const SUGGESTION = /express|pickup/i;

  beforeEach(async () => {
    await renderApp({
      shipments: ['Pickup', 'SF Express'].map((deliveryMethod) =>
        buildShipment({ deliveryMethod }),
      ),
      purchases: ['SF Express', 'sf express'].map((deliveryMethod) =>
        buildPurchase({ deliveryMethod }),
      ),
    });
    await openNewForm('Shipments');
  });

  it('are the distinct past values, most used first', () => {
    expect(getButtonLabels(SUGGESTION)).toEqual(['SF Express', 'Pickup']);
  });

  it('narrow as the user types', async () => {
    await fillFields({ 'Delivery method': 'pi' });

    expect(getButtonLabels(SUGGESTION)).toEqual(['Pickup']);
  });

  it('fill the field when one is pressed', async () => {
    await pressButton('SF Express');

    expect(getField('Delivery method')).toHaveDisplayValue('SF Express');
  });
});
