import { screen } from '@testing-library/react-native';

import { buildPurchase, buildSavedText, buildShipment } from '@test/support/factories';
import { MemoryStorage } from '@test/support/MemoryStorage';
import { renderApp } from '@test/support/renderApp';
import {
  getButton,
  getRadio,
  getRowNames,
  getTitle,
  getToastText,
  queryButton,
} from '@test/support/screenQueries';
import {
  fillFields,
  openNewForm,
  performAction,
  pressButton,
  selectRadio,
} from '@test/support/userActions';

function expectNotice(pattern: RegExp): void {
  expect(screen.getByRole('alert')).toHaveTextContent(pattern);
}

describe('Home', () => {
  it('shows a loading state without controls until the lists have been read', async () => {
    const storage = new MemoryStorage({ shipments: [buildShipment()] });
    const resumeRead = storage.delayOperation('get', 'shipments');

    await renderApp(storage);
    expect(screen.getByRole('progressbar', { name: 'Loading your records…' })).toBeOnTheScreen();
    expect(screen.queryAllByRole('button')).toHaveLength(0);

    await performAction(resumeRead);
    expect(getButton(/^Shipments, 1,/)).toBeOnTheScreen();
  });

  it('shows the counts, the open counts and the open sums', async () => {
    await renderApp({
      shipments: [
        buildShipment({ unitPriceCents: 120_000 }),
        buildShipment({ unitPriceCents: 3450 }),
        buildShipment({ completed: true }),
      ],
      purchases: [buildPurchase({ totalCents: 999 }), buildPurchase({ received: true })],
      texts: [buildSavedText({ tag: 'Tea' })],
    });

    expect(getButton('Shipments, 3, 2 open, Open total 1,234.50')).toBeOnTheScreen();
    expect(getButton('Purchases, 2, 1 pending, Pending total 9.99')).toBeOnTheScreen();
    expect(getButton('Saved texts, 1, Tea')).toBeOnTheScreen();
  });
});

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

describe('the language', () => {
  it('follows the device on first launch', async () => {
    await renderApp({}, { deviceLanguage: 'zh' });

    expect(getTitle()).toBe('货账本');
  });

  it('changes the texts and dates of screens that are already open', async () => {
    await renderApp();
    await pressButton('Settings');

    await selectRadio('中文');
    await pressButton('返回');

    expect(getTitle()).toBe('货账本');
    expect(screen.getByText('6月18日 星期三')).toBeOnTheScreen();
  });

  it('is kept after a restart', async () => {
    const { restartApp } = await renderApp({}, { deviceLanguage: 'zh' });
    await pressButton('设置');
    await selectRadio('English');

    await restartApp();

    expect(getTitle()).toBe('Parcelbook');
  });

  it('stays and shows an error when it cannot be stored', async () => {
    const { storage } = await renderApp();
    storage.failOperation('set');
    await pressButton('Settings');

    await selectRadio('中文');

    expect(getRadio('English')).toBeChecked();
    expect(getToastText()).toBe('Could not save the change. Your phone may be out of space.');
  });

  it('applies to validation errors', async () => {
    await renderApp({ shipments: [buildShipment()] }, { deviceLanguage: 'zh' });

    await pressButton('出货', '新增出货', '保存');

    expect(screen.getByRole('alert')).toHaveTextContent('请填写买家姓名。');
  });
});
