import { screen } from '@testing-library/react-native';

import { buildPurchase, buildSavedText, buildShipment } from '@test/support/factories';
import { renderApp } from '@test/support/renderApp';
import {
  getButton,
  getButtonLabels,
  getField,
  getFieldError,
  getRadio,
  getRowLabels,
  getRowNames,
  getTitle,
} from '@test/support/screenQueries';
import {
  fillFields,
  fireFieldEvent,
  pressButton,
  pressRow,
  selectRadio,
  swipeRow,
} from '@test/support/userActions';

const NAME_FIELD = 'Buyer name contains';

const LISTS = {
  shipments: [
    buildShipment({ name: 'Li Wei', quantity: 2, time: new Date(2025, 5, 18, 9).toISOString() }),
    buildShipment({ name: 'Li Na', quantity: 5, time: new Date(2024, 2, 5, 9).toISOString() }),
    buildShipment({ name: 'ÉMILE', quantity: 10, time: new Date(2024, 0, 1).toISOString() }),
  ],
  purchases: [buildPurchase({ supplierName: 'Lin Ceramics' })],
  texts: [buildSavedText({ tag: 'Tea' })],
};

async function searchBuyers(text: string): Promise<void> {
  await pressButton('Name');
  await fillFields({ [NAME_FIELD]: text });
  await pressButton('Search');
}

describe('the search form', () => {
  beforeEach(async () => {
    await renderApp(LISTS);
    await pressButton('Search');
  });

  it.each([
    ['Shipments', ['Name', 'Date', 'Quantity']],
    ['Purchases', ['Name', 'Date', 'Quantity']],
    ['Texts', ['Tag', 'Date']],
  ])('offers only the filters of %s', async (scope, expectedFilters) => {
    await selectRadio(scope);

    expect(getButtonLabels(/^(Name|Date|Quantity|Tag)$/)).toEqual(expectedFilters);
  });

  it.each([
    ['Date', 'Choose a From day, a To day or both.'],
    ['Quantity', 'Enter a minimum, a maximum or both.'],
  ])('is disabled with a hint while %s has no value', async (filter, expectedHint) => {
    await pressButton(filter);

    expect(getButton('Search')).toBeDisabled();
    expect(screen.getByText(expectedHint)).toBeOnTheScreen();
  });

  it('is disabled with a hint while the name is only spaces', async () => {
    await searchBuyers('   ');

    expect(getButton('Search')).toBeDisabled();
    expect(screen.getByText('Enter a name, or part of one.')).toBeOnTheScreen();
  });

  it('clears a filter that is invalid for the new scope', async () => {
    await searchBuyers('li');

    await selectRadio('Texts');

    expect(screen.getByText('Choose a filter to start searching.')).toBeOnTheScreen();
  });

  it('keeps a filter that is valid for the new scope', async () => {
    await searchBuyers('li');

    await selectRadio('Purchases');
    await pressButton('Search');

    expect(getRowNames()).toEqual(['Lin Ceramics']);
  });

  it('searches with the return key', async () => {
    await pressButton('Name');
    await fillFields({ [NAME_FIELD]: 'emi' });

    await fireFieldEvent(NAME_FIELD, 'submitEditing');

    expect(getRowNames()).toEqual(['ÉMILE']);
  });

  it('leaves the other side open when only a minimum is given', async () => {
    await pressButton('Quantity');
    await fillFields({ Minimum: '5' });

    await pressButton('Search');

    expect(getRowNames()).toEqual(['Li Na', 'ÉMILE']);
  });

  it('shows an error and blocks the search when the minimum is above the maximum', async () => {
    await pressButton('Quantity');
    await fillFields({ Minimum: '10', Maximum: '2' });

    await fireFieldEvent('Maximum', 'submitEditing');

    expect(getFieldError('Minimum')).toBe('The minimum cannot be more than the maximum.');
    expect(getButton('Search')).toBeDisabled();
    expect(getRowNames()).toEqual([]);
  });

  it('says when nothing matches', async () => {
    await searchBuyers('.*');

    expect(screen.getByText('No matching records')).toBeOnTheScreen();
  });
});

describe('search results', () => {
  beforeEach(async () => {
    await renderApp(LISTS);
    await pressButton('Search');
    await searchBuyers('li');
  });

  it('are list rows that also show their day', () => {
    expect(getRowLabels()).toEqual([
      'Li Wei, 20.00, Today, 09:00 · Qty 2, Open',
      'Li Na, 50.00, Mar 5, 2024, 09:00 · Qty 5, Open',
    ]);
  });

  it('stay when the selected scope is tapped again', async () => {
    await selectRadio('Shipments');

    expect(getRowNames()).toEqual(['Li Wei', 'Li Na']);
  });

  it('are hidden when the query changes', async () => {
    await fillFields({ [NAME_FIELD]: 'lix' });

    expect(getRowNames()).toEqual([]);
  });

  it('keep their query and show the edit after Save', async () => {
    await pressRow('Li Na');
    await pressButton('Edit');
    await fillFields({ Name: 'Li Ning' });

    await pressButton('Save');

    expect(getField(NAME_FIELD)).toHaveDisplayValue('li');
    expect(getRowNames()).toEqual(['Li Wei', 'Li Ning']);
  });

  it('drop a record that no longer matches after an edit', async () => {
    await pressRow('Li Na');
    await pressButton('Edit');
    await fillFields({ Name: 'Zhao' });

    await pressButton('Save');

    expect(getRowNames()).toEqual(['Li Wei']);
  });

  it('drop a record that is deleted from its detail', async () => {
    await pressRow('Li Na');

    await pressButton('Delete', 'Delete');

    expect(getRowNames()).toEqual(['Li Wei']);
  });

  it('update their count and sum when a row is swiped and deleted', async () => {
    await swipeRow('Li Na');

    await pressButton('Delete', 'Delete');

    expect(screen.getByRole('heading', { name: '1 result' })).toHaveTextContent(/Total 20\.00$/);
  });
});

describe('a search with 2,000 results', () => {
  beforeEach(async () => {
    await renderApp({ shipments: Array.from({ length: 2000 }, () => buildShipment()) });
    await pressButton('Search');
    await searchBuyers('li');
  });

  it('mounts fewer than 60 rows', () => {
    expect(getRowNames().length).toBeGreaterThan(5);
    expect(getRowNames().length).toBeLessThan(60);
  });

  it('sums the results that are not mounted too', () => {
    const heading = screen.getByRole('heading', { name: '2,000 results' });

    expect(heading).toHaveTextContent(/Total 20,000\.00$/);
  });
});

describe('a search that is opened from a list', () => {
  it.each([
    ['Shipments', 'Shipments'],
    ['Purchases', 'Purchases'],
    ['Saved texts', 'Texts'],
  ])('starts in the scope of %s', async (cardTitle, expectedScope) => {
    await renderApp(LISTS);

    await pressButton(cardTitle, 'Search');

    expect(getRadio(expectedScope)).toBeChecked();
  });

  it('is where Save returns to', async () => {
    await renderApp(LISTS);
    await pressButton('Saved texts', 'Search', 'Tag');
    await fillFields({ 'Tag contains': 'tea' });
    await pressButton('Search');

    await pressRow('Tea');
    await pressButton('Edit', 'Save');

    expect(getTitle()).toBe('Search');
  });
});
