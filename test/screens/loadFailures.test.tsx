import { screen } from '@testing-library/react-native';

import { buildShipment } from '@test/support/factories';
import { MemoryStorage } from '@test/support/MemoryStorage';
import { renderApp } from '@test/support/renderApp';
import { getRowNames, getToastText, queryButton } from '@test/support/screenQueries';
import { fillFields, openNewForm, pressButton } from '@test/support/userActions';

function expectNotice(pattern: RegExp): void {
  expect(screen.getByRole('alert')).toHaveTextContent(pattern);
}

describe('the load notice', () => {
  it('is absent when every record is valid', async () => {
    await renderApp({ shipments: [buildShipment()] });

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('counts the invalid records of each list', async () => {
    await renderApp({ shipments: [buildShipment(), null, { cid: 1 }], texts: [42] });

    expectNotice(/2 shipments could not be read.*1 saved text could not be read.*Delete all data/);
  });

  it('suggests Delete all for a corrupt list', async () => {
    await renderApp({ purchases: '{' });

    expectNotice(/Purchases could not be read.*damaged.*Settings → Delete all data/);
  });

  it('suggests a restart first when a read was rejected, even beside a corrupt list', async () => {
    const storage = new MemoryStorage({ shipments: '{' });
    storage.failOperation('get', 'texts');

    await renderApp(storage);

    expectNotice(/Saved texts could not be read.*open it again.*Delete all data/);
  });
});

describe('data from a newer version', () => {
  const settings = { language: 'en', schemaVersion: 2 };

  it('makes Home ask for an update instead of suggesting Delete all', async () => {
    await renderApp({ settings, shipments: [{ newFormat: true }] });

    expectNotice(/^Parcelbook needs an update/);
    expect(queryButton('Go to Settings')).toBeNull();
  });

  it('makes Save store nothing and ask for an update', async () => {
    const { storage } = await renderApp({ settings });
    await openNewForm('Shipments');
    await fillFields({ Name: 'Li Wei' });

    await pressButton('Save');

    expect(getToastText()).toBe('Nothing was changed. Update Parcelbook first.');
    expect(storage.readJson('shipments')).toBeNull();
  });
});

describe('an unreadable list', () => {
  it.each([
    ['shipments', 'Shipments'],
    ['purchases', 'Purchases'],
    ['texts', 'Saved texts'],
  ])('of %s says so and offers no Add', async (listName, title) => {
    await renderApp({ [listName]: '{' });

    await pressButton(`${title}, Could not be read`);

    expect(screen.getByText(`${title} could not be read`)).toBeOnTheScreen();
    expect(queryButton(/^Add /)).toBeNull();
  });

  it('is reported by Search', async () => {
    await renderApp({ shipments: '{' });

    await pressButton('Search');

    expect(screen.getByText('Shipments could not be read')).toBeOnTheScreen();
  });

  it('has no count in Settings', async () => {
    await renderApp({ shipments: '{' });

    await pressButton('Go to Settings');

    expect(screen.getByLabelText('Shipments, Could not be read')).toBeOnTheScreen();
  });

  it('leaves the other lists working', async () => {
    await renderApp({ purchases: '{' });

    await openNewForm('Shipments');
    await fillFields({ Name: 'Li Wei' });
    await pressButton('Save');

    expect(getRowNames()).toEqual(['Li Wei']);
  });
});
