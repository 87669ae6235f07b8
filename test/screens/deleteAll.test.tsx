import { screen } from '@testing-library/react-native';

import { describeOnPlatform, pressAndroidBack } from '@test/support/device';
import { buildPurchase, buildSavedText, buildShipment } from '@test/support/factories';
import { MemoryStorage } from '@test/support/MemoryStorage';
import { renderApp } from '@test/support/renderApp';
import {
  getButton,
  getField,
  getRowNames,
  getTitle,
  getToastText,
  queryButton,
} from '@test/support/screenQueries';
import {
  doublePress,
  fillFields,
  openNewForm,
  pressButton,
  pressOutsideDialog,
  selectRadio,
} from '@test/support/userActions';

const CONFIRMATION_FIELD = 'Type DELETE to confirm';

const LISTS = {
  shipments: [buildShipment({ deliveryMethod: 'SF Express' }), buildShipment()],
  purchases: [buildPurchase()],
  texts: [buildSavedText({ tag: 'Tea' }), buildSavedText(), buildSavedText()],
};

function typeConfirmation(text: string): Promise<void> {
  return fillFields({ [CONFIRMATION_FIELD]: text });
}

/** Starts on Settings. */
async function confirmDeleteAll(): Promise<void> {
  await pressButton('Delete all data');
  await typeConfirmation('DELETE');
  await pressButton('Delete all');
}

describe('the Delete all dialog', () => {
  let storage: MemoryStorage;

  beforeEach(async () => {
    ({ storage } = await renderApp(LISTS));
    await pressButton('Settings', 'Delete all data');
  });

  it('shows the three counts and the warning', () => {
    const expectedMessage =
      '2 shipments, 1 purchase and 3 saved texts will be erased. They cannot be recovered.';

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it.each(['DELETE', ' DELETE ', 'ＤＥＬＥＴＥ'])('enables its button for %j', async (text) => {
    await typeConfirmation(text);

    expect(getButton('Delete all')).toBeEnabled();
  });

  it.each(['', 'delete', 'DELET'])('deletes nothing for %j', async (text) => {
    await typeConfirmation(text);
    await pressButton('Delete all');

    expect(getButton('Delete all')).toBeDisabled();
    expect(storage.values.size).toBe(3);
  });

  it('has a field that capitalizes and does not autocorrect', () => {
    expect(getField(CONFIRMATION_FIELD)).toHaveProp('autoCapitalize', 'characters');
    expect(getField(CONFIRMATION_FIELD)).toHaveProp('autoCorrect', false);
  });

  it('is empty when it opens again', async () => {
    await typeConfirmation('DELETE');

    await pressButton('Cancel', 'Delete all data');

    expect(getField(CONFIRMATION_FIELD)).toHaveDisplayValue('');
  });

  async function expectListsKeptAfter(dismissDialog: () => Promise<void>): Promise<void> {
    await typeConfirmation('DELETE');

    await dismissDialog();

    expect(getTitle()).toBe('Settings');
    expect(storage.values).toEqual(new MemoryStorage(LISTS).values);
  }

  it('deletes nothing on Cancel', () => expectListsKeptAfter(() => pressButton('Cancel')));

  it('deletes nothing on a tap outside', () => expectListsKeptAfter(pressOutsideDialog));

  describeOnPlatform('android', () => {
    it('deletes nothing on back', () => expectListsKeptAfter(pressAndroidBack));
  });

  it('removes the lists once after a double tap', async () => {
    const removeKeys = jest.spyOn(storage, 'remove');
    await typeConfirmation('DELETE');

    await doublePress(getButton('Delete all'));

    expect(removeKeys).toHaveBeenCalledTimes(1);
    expect(getTitle()).toBe('Parcelbook');
  });
});

describe('after Delete all', () => {
  beforeEach(async () => {
    await renderApp(LISTS);
    await pressButton('Settings');
    await confirmDeleteAll();
  });

  it('shows Home without the old counts, sums and tags', () => {
    expect(getButton('Shipments, 0, 0 open, Open total 0.00')).toBeOnTheScreen();
    expect(getButton('Purchases, 0, 0 pending, Pending total 0.00')).toBeOnTheScreen();
    expect(getButton('Saved texts, 0')).toBeOnTheScreen();
  });

  it.each([
    ['Shipments', 'SF Express'],
    ['Saved texts', 'Tea'],
  ])('does not suggest an old value in the form of %s', async (cardTitle, oldValue) => {
    await openNewForm(cardTitle);

    expect(queryButton(oldValue)).toBeNull();
  });
});

describe('after Delete all with a search still open', () => {
  beforeEach(async () => {
    await renderApp({ ...LISTS, purchases: '{' });
    await pressButton('Shipments', 'Search', 'Name');
    await fillFields({ 'Buyer name contains': 'Li' });
    await pressButton('Search');
    await selectRadio('Purchases');
    await pressButton('Go to Settings');
    await confirmDeleteAll();
  });

  it('leaves Home as the only mounted screen', () => {
    expect(getTitle()).toBe('Parcelbook');
    expect(screen.queryAllByLabelText('Back', { includeHiddenElements: true })).toHaveLength(0);
  });

  it('opens Search without the old query or results', async () => {
    await pressButton('Search', 'Name');

    expect(getField('Buyer name contains')).toHaveDisplayValue('');
    expect(getRowNames()).toEqual([]);
  });
});

describe('Delete all with damaged data', () => {
  const CORRUPT_LISTS = { shipments: '{', texts: [{ wid: 1 }] };

  it('says that the unreadable data is erased too', async () => {
    await renderApp(CORRUPT_LISTS);

    await pressButton('Go to Settings', 'Delete all data');

    expect(screen.getByText('Data that could not be read will be erased too.')).toBeOnTheScreen();
  });

  it('clears the data and the Home notice although every count is 0', async () => {
    const { storage } = await renderApp(CORRUPT_LISTS);

    await pressButton('Go to Settings');
    await confirmDeleteAll();

    expect(getTitle()).toBe('Parcelbook');
    expect(screen.queryByRole('alert')).toBeNull();
    expect(storage.values.size).toBe(0);
  });
});

describe('Delete all that fails part-way', () => {
  beforeEach(async () => {
    const { storage } = await renderApp(LISTS);
    storage.failOperation('remove', 'purchases');
    await pressButton('Settings');
    await confirmDeleteAll();
  });

  it('reports the failure', () => {
    expect(getToastText()).toBe(
      'Could not delete everything. The counts show what is left. Please try again.',
    );
  });

  it('shows the counts that are still stored', async () => {
    await pressButton('Cancel');

    expect(screen.getByLabelText('Shipments, 0')).toBeOnTheScreen();
    expect(screen.getByLabelText('Purchases, 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Saved texts, 3')).toBeOnTheScreen();
  });
});
