import { screen } from '@testing-library/react-native';

import { describeOnPlatform, pressAndroidBack } from '@test/support/device';
import { buildPurchase, buildSavedText, buildShipment } from '@test/support/factories';
import { renderApp } from '@test/support/renderApp';
import {
  getButton,
  getRow,
  getRowNames,
  getTitle,
  getToastText,
} from '@test/support/screenQueries';
import {
  doublePress,
  fireRowAction,
  openDetail,
  performAction,
  pressButton,
  pressOutsideDialog,
  pressRow,
  swipeRow,
} from '@test/support/userActions';

const time = new Date(2025, 2, 5, 9, 15).toISOString();

const RECORD_TYPES = [
  {
    listName: 'shipments',
    listTitle: 'Shipments',
    detailTitle: 'Shipment',
    dialogTitle: 'Delete this shipment?',
    otherRecord: buildShipment({ name: 'Other' }),
    targetRecord: buildShipment({ name: 'Target', time, unitPriceCents: 1250, quantity: 4 }),
    summaryTexts: ['Target', '50.00', 'Mar 5, 09:15 · Qty 4'],
  },
  {
    listName: 'purchases',
    listTitle: 'Purchases',
    detailTitle: 'Purchase',
    dialogTitle: 'Delete this purchase?',
    otherRecord: buildPurchase({ supplierName: 'Other' }),
    targetRecord: buildPurchase({ supplierName: 'Target', time, totalCents: 248050 }),
    summaryTexts: ['Target', '2,480.50', 'Mar 5, 09:15 · Qty 1'],
  },
  {
    listName: 'texts',
    listTitle: 'Saved texts',
    detailTitle: 'Saved text',
    dialogTitle: 'Delete this text?',
    otherRecord: buildSavedText({ tag: 'Other' }),
    targetRecord: buildSavedText({ tag: 'Target', time, text: 'First line\nSecond line' }),
    summaryTexts: ['Target', /^First line…?$/],
  },
];

async function requestFromSwipe(): Promise<void> {
  await swipeRow('Target');
  await pressButton('Delete');
}

function requestFromRowAction(): Promise<void> {
  return performAction(() => fireRowAction(getRow('Target'), 'Delete'));
}

async function requestFromDetail(): Promise<void> {
  await pressRow('Target');
  await pressButton('Delete');
}

describe.each(RECORD_TYPES)('deleting from $listName', (recordType) => {
  const { listName, listTitle, detailTitle, dialogTitle, otherRecord, targetRecord } = recordType;
  const records = [targetRecord, otherRecord];

  async function openConfirmation(requestDelete: () => Promise<void>) {
    const app = await renderApp({ [listName]: records });
    await pressButton(listTitle);
    await requestDelete();
    return app;
  }

  it.each([
    ['a swiped row', requestFromSwipe],
    ['the accessibility action', requestFromRowAction],
    ['detail', requestFromDetail],
  ])('deletes only the record confirmed from %s', async (_origin, requestDelete) => {
    const { storage } = await openConfirmation(requestDelete);

    await pressButton('Delete');

    expect(getRowNames()).toEqual(['Other']);
    expect(storage.readJson(listName)).toEqual([otherRecord]);
  });

  it('names the record and warns that it cannot be recovered', async () => {
    await openConfirmation(requestFromRowAction);

    expect(getTitle()).toBe(dialogTitle);
    for (const text of recordType.summaryTexts) expect(screen.getByText(text)).toBeOnTheScreen();
    expect(screen.getByText('It cannot be recovered.')).toBeOnTheScreen();
  });

  describe.each([
    { origin: 'a swiped row', requestDelete: requestFromSwipe, originTitle: listTitle },
    { origin: 'detail', requestDelete: requestFromDetail, originTitle: detailTitle },
  ])('from $origin', ({ requestDelete, originTitle }) => {
    async function expectRecordKeptAfter(dismissDialog: () => Promise<void>): Promise<void> {
      const { storage } = await openConfirmation(requestDelete);

      await dismissDialog();

      expect(getTitle()).toBe(originTitle);
      expect(storage.readJson(listName)).toEqual(records);
    }

    it('keeps the record on Cancel', () => expectRecordKeptAfter(() => pressButton('Cancel')));

    it('keeps the record on a tap outside', () => expectRecordKeptAfter(pressOutsideDialog));

    describeOnPlatform('android', () => {
      it('keeps the record on back', () => expectRecordKeptAfter(pressAndroidBack));
    });

    it('writes once and ends on the list after a double tap on Delete', async () => {
      const { storage } = await openConfirmation(requestDelete);
      const writeValue = jest.spyOn(storage, 'set');

      await doublePress(getButton('Delete'));

      expect(writeValue).toHaveBeenCalledTimes(1);
      expect(getRowNames()).toEqual(['Other']);
    });

    it('keeps the record and shows an error when the write fails', async () => {
      const { storage } = await openConfirmation(requestDelete);
      storage.failOperation('set');

      await pressButton('Delete', 'Cancel');

      expect(getToastText()).toBe('Could not delete. The record is still here. Please try again.');
      expect(screen.getByText('Target')).toBeOnTheScreen();
      expect(storage.readJson(listName)).toEqual(records);
    });
  });
});

test('deleting the last row shows the empty state', async () => {
  await renderApp({ shipments: [buildShipment({ name: 'Target' })] });
  await pressButton('Shipments');
  await requestFromSwipe();

  await pressButton('Delete');

  expect(screen.getByText('No shipments yet')).toBeOnTheScreen();
});

describe('the confirmation', () => {
  async function openConfirmation() {
    const app = await renderApp({ shipments: [buildShipment({ name: 'Target' })] });
    await openDetail('Shipments', 'Target');
    await pressButton('Delete');
    return app;
  }

  it('cannot be dismissed while the write is pending', async () => {
    const { storage } = await openConfirmation();
    storage.delayOperation('set');

    await pressButton('Delete', 'Cancel');
    await pressOutsideDialog();

    expect(getTitle()).toBe('Delete this shipment?');
  });

  it('deletes on a second attempt after a failed write', async () => {
    const { storage } = await openConfirmation();
    storage.failOperation('set');
    await pressButton('Delete');
    storage.restoreOperation('set');

    await pressButton('Delete');

    expect(storage.readJson('shipments')).toEqual([]);
  });
});
