import { act, fireEvent, userEvent } from '@testing-library/react-native';

import { buildPurchase, buildSavedText, buildShipment } from '@test/support/factories';
import { renderApp } from '@test/support/renderApp';
import {
  getButton,
  getField,
  getRowNames,
  getTitle,
  getToastText,
} from '@test/support/screenQueries';
import {
  doublePress,
  fillFields,
  openEditForm,
  openNewForm,
  performAction,
  pressButton,
} from '@test/support/userActions';

const DISCARD_TITLE = 'Discard your changes?';
const time = '2024-03-05T09:15:42.123+08:00';

interface FormCase {
  listName: string;
  listTitle: string;
  nameLabel: string;
  otherInputs: Record<string, string>;
  record: object;
}

describe.each<FormCase>([
  {
    listName: 'shipments',
    listTitle: 'Shipments',
    nameLabel: 'Name',
    otherInputs: {},
    record: buildShipment({
      name: 'Stored',
      time,
      unitPriceCents: 123_456,
      quantity: 1000,
      shippingFeeCents: 5,
    }),
  },
  {
    listName: 'purchases',
    listTitle: 'Purchases',
    nameLabel: 'Supplier name',
    otherInputs: { Goods: 'Cups' },
    record: buildPurchase({ supplierName: 'Stored', time, totalCents: 248_000, received: true }),
  },
  {
    listName: 'texts',
    listTitle: 'Saved texts',
    nameLabel: 'Tag',
    otherInputs: { Text: 'Thank you' },
    record: buildSavedText({ tag: 'Stored', time, text: '  Indented\n\nLast line\n' }),
  },
])('the form of $listName', ({ listName, listTitle, nameLabel, otherInputs, record }) => {
  async function fillNewForm() {
    const app = await renderApp();
    await openNewForm(listTitle);
    await fillFields({ [nameLabel]: 'Typed', ...otherInputs });
    return app;
  }

  it('makes one record from a double tap on Save during a slow write', async () => {
    const { storage } = await fillNewForm();
    const resumeWrite = storage.delayOperation('set');

    await doublePress(getButton('Save'));
    await pressButton('Saving…');
    await performAction(resumeWrite);

    expect(getRowNames()).toEqual(['Typed']);
  });

  it('makes one record from a second tap on Save just after the write', async () => {
    const { storage } = await fillNewForm();
    const saveButton = getButton('Save');

    // Nothing renders inside `act`, so the form is still open for the second tap.
    await act(async () => {
      await fireEvent.press(saveButton);
      await fireEvent.press(saveButton);
    });

    expect(storage.readJson(listName)).toHaveLength(1);
  });

  it('takes no typing during a slow write', async () => {
    const { storage } = await fillNewForm();
    storage.delayOperation('set');

    await pressButton('Save');
    await userEvent.type(getField(nameLabel), ' more');

    expect(getField(nameLabel)).toHaveDisplayValue('Typed');
  });

  it('stays open with its input after a failed write', async () => {
    const { storage } = await fillNewForm();
    storage.failOperation('set');

    await pressButton('Save');

    expect(getToastText()).toMatch(/^Could not save\./);
    expect(getField(nameLabel)).toHaveDisplayValue('Typed');
  });

  it('changes only updatedAt when a record is opened and saved', async () => {
    const { storage } = await renderApp({ [listName]: [record] });

    await openEditForm(listTitle, 'Stored');
    await pressButton('Save');

    expect(storage.readJson(listName)).toEqual([
      { ...record, updatedAt: new Date().toISOString() },
    ]);
  });

  it('returns to the list after an edit', async () => {
    await renderApp({ [listName]: [record] });

    await openEditForm(listTitle, 'Stored');
    await fillFields({ [nameLabel]: 'Edited' });
    await pressButton('Save');

    expect(getTitle()).toBe(listTitle);
    expect(getRowNames()).toEqual(['Edited']);
  });

  it('asks before Cancel discards changes', async () => {
    await fillNewForm();

    await pressButton('Cancel');

    expect(getTitle()).toBe(DISCARD_TITLE);
  });
});
