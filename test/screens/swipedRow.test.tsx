import { describeOnPlatform, pressAndroidBack } from '@test/support/device';
import { buildSavedText, buildShipment } from '@test/support/factories';
import { renderApp } from '@test/support/renderApp';
import { getRow, getTitle, queryButton } from '@test/support/screenQueries';
import {
  fillFields,
  pressButton,
  pressOutsideDialog,
  pressRow,
  selectRadio,
  swipeRow,
} from '@test/support/userActions';

describe('a swiped row', () => {
  beforeEach(async () => {
    await renderApp({ shipments: [buildShipment({ name: 'Target' }), buildShipment()] });
    await pressButton('Shipments');
    await swipeRow('Target');
  });

  it('does not open its detail on a tap', async () => {
    await pressRow('Target');

    expect(getTitle()).toBe('Shipments');
  });

  it('closes after Cancel', async () => {
    await pressButton('Delete', 'Cancel');

    expect(queryButton('Delete')).toBeNull();
  });

  it('closes after a tap outside the confirmation', async () => {
    await pressButton('Delete');
    await pressOutsideDialog();

    expect(queryButton('Delete')).toBeNull();
  });

  describeOnPlatform('android', () => {
    it('closes after back dismisses the confirmation', async () => {
      await pressButton('Delete');
      await pressAndroidBack();

      expect(queryButton('Delete')).toBeNull();
    });
  });

  it('closes when another row is swiped', async () => {
    await swipeRow('Li Wei');

    expect(getRow('Target')).toBeEnabled();
  });

  it('does not pass its open state to the row that replaces it', async () => {
    await pressButton('Delete', 'Delete');

    expect(queryButton('Delete')).toBeNull();
  });
});

describe('a swiped row that is hidden and shown again', () => {
  it('can be opened after a status filter hid it', async () => {
    await renderApp({ shipments: [buildShipment({ name: 'Li Wei' })] });
    await pressButton('Shipments');
    await swipeRow('Li Wei');

    await selectRadio('Completed 0');
    await selectRadio('All 1');
    await pressRow('Li Wei');

    expect(getTitle()).toBe('Shipment');
  });

  it('can be opened after a tag filter hid it', async () => {
    await renderApp({ texts: [buildSavedText({ tag: 'Tea' }), buildSavedText({ tag: 'Cups' })] });
    await pressButton('Saved texts');
    await swipeRow('Tea');

    await pressButton('Cups 1', 'All 2');
    await pressRow('Tea');

    expect(getTitle()).toBe('Saved text');
  });

  it('can be opened after a new search', async () => {
    await renderApp({ shipments: [buildShipment({ name: 'Li Wei' })] });
    await pressButton('Search', 'Name');
    await fillFields({ 'Buyer name contains': 'li' });
    await pressButton('Search');
    await swipeRow('Li Wei');

    await fillFields({ 'Buyer name contains': 'wei' });
    await pressButton('Search');
    await pressRow('Li Wei');

    expect(getTitle()).toBe('Shipment');
  });
});
