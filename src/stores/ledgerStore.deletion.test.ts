import { buildPurchase, buildSavedText, buildShipment } from '@test/support/factories';
import { flushPromises, getRecords, loadStore } from '@test/support/loadStore';
import { MemoryStorage } from '@test/support/MemoryStorage';

import { getRecordId } from '@/lib/records';

const RECORDS = {
  shipments: [buildShipment({ name: 'Secret buyer' }), buildShipment()],
  purchases: [buildPurchase({ goods: 'Secret goods' }), buildPurchase()],
  texts: [buildSavedText({ text: 'Secret reply' }), buildSavedText()],
};
const NO_RECORDS = { shipments: [], purchases: [], texts: [] };

async function createStore(initialValues: Record<string, unknown> = {}) {
  const storage = new MemoryStorage({ ...RECORDS, ...initialValues });
  return { storage, store: await loadStore(storage) };
}

describe.each([
  ['shipments', 'Secret buyer'],
  ['purchases', 'Secret goods'],
  ['texts', 'Secret reply'],
] as const)('deleting one of the %s', (listName, deletedText) => {
  const [deletedRecord, otherRecord] = RECORDS[listName];
  const id = getRecordId(deletedRecord);
  const expectedRecords = { ...RECORDS, [listName]: [otherRecord] };

  it('removes only that record', async () => {
    const { store } = await createStore();

    await store.actions.deleteRecord(listName, id);

    expect(getRecords(store)).toEqual(expectedRecords);
  });

  it('leaves its text in no stored value', async () => {
    const { storage, store } = await createStore();

    await store.actions.deleteRecord(listName, id);

    expect([...storage.values.values()].join()).not.toContain(deletedText);
  });

  it('lasts across a restart', async () => {
    const { storage, store } = await createStore();

    await store.actions.deleteRecord(listName, id);

    expect(getRecords(await loadStore(storage))).toEqual(expectedRecords);
  });

  it('also removes the duplicate and invalid entries with its ID', async () => {
    const invalidCopy = { ...deletedRecord, time: 'invalid' };
    const { storage, store } = await createStore({
      [listName]: [invalidCopy, deletedRecord, otherRecord, deletedRecord, null],
    });

    await store.actions.deleteRecord(listName, id);

    expect(storage.readJson(listName)).toEqual([otherRecord, null]);
  });

  it('is harmless when it is requested twice', async () => {
    const { store } = await createStore();

    await Promise.all([
      store.actions.deleteRecord(listName, id),
      store.actions.deleteRecord(listName, id),
    ]);

    expect(getRecords(store)).toEqual(expectedRecords);
  });

  it('makes a queued edit fail instead of re-creating the record', async () => {
    const { storage, store } = await createStore();

    void store.actions.deleteRecord(listName, id);
    const update = store.actions.updateRecord(listName, id, deletedRecord);

    await expect(update).rejects.toMatchObject({ name: 'StorageError', code: 'recordMissing' });
    expect(storage.readJson(listName)).toEqual([otherRecord]);
  });
});

describe('Delete all', () => {
  it('empties the three lists', async () => {
    const { store } = await createStore();

    await store.actions.deleteAllRecords();

    expect(getRecords(store)).toEqual(NO_RECORDS);
  });

  it('leaves only the settings and an unrelated key, byte for byte', async () => {
    const keptValues = { settings: '{ "schemaVersion": 1,  "language": "zh" }', other: ' 茶\n' };
    const { storage, store } = await createStore(keptValues);

    await store.actions.deleteAllRecords();

    expect(Object.fromEntries(storage.values)).toEqual(keptValues);
  });

  it('keeps the language', async () => {
    const { store } = await createStore({ settings: { language: 'zh', schemaVersion: 1 } });

    await store.actions.deleteAllRecords();

    expect(store.getState().language).toBe('zh');
  });

  it('is one removal of the three keys', async () => {
    const { storage, store } = await createStore();
    const removeSpy = jest.spyOn(storage, 'remove');

    await store.actions.deleteAllRecords();

    expect(removeSpy.mock.calls).toEqual([[['shipments', 'purchases', 'texts']]]);
  });

  it('keeps the records in memory until the removal succeeds', async () => {
    const { storage, store } = await createStore();
    storage.delayOperation('remove');

    void store.actions.deleteAllRecords();
    await flushPromises();

    expect(getRecords(store)).toEqual(RECORDS);
  });

  it('is not undone by a slow save that was queued before it', async () => {
    const { storage, store } = await createStore();
    const resumeWrite = storage.delayOperation('set');

    const tasks = [
      store.actions.addRecord('shipments', buildShipment()),
      store.actions.deleteAllRecords(),
    ];
    await flushPromises();
    resumeWrite();
    await Promise.all(tasks);

    expect(storage.values).toEqual(new Map());
    expect(getRecords(store)).toEqual(NO_RECORDS);
  });

  it('is not undone by a save that was queued after it', async () => {
    const { storage, store } = await createStore();

    await Promise.all([
      store.actions.deleteAllRecords(),
      store.actions.addRecord('shipments', buildShipment({ name: 'New buyer' })),
    ]);

    expect(storage.readJson('shipments')).toMatchObject([{ name: 'New buyer' }]);
  });
});

describe('Delete all with invalid, corrupt and unreadable lists', () => {
  async function createCorruptStore() {
    const storage = new MemoryStorage({ ...RECORDS, shipments: [{ cid: 7 }], purchases: '[{' });
    storage.failOperation('get', 'texts');
    return { storage, store: await loadStore(storage) };
  }

  it('removes their stored values', async () => {
    const { storage, store } = await createCorruptStore();

    await store.actions.deleteAllRecords();

    expect(storage.values).toEqual(new Map());
  });

  it('resets the invalid counts and the load failures', async () => {
    const { store } = await createCorruptStore();
    const emptyList = { records: [], invalidEntries: [], loadFailure: null };

    await store.actions.deleteAllRecords();

    expect(store.getState().lists).toMatchObject({
      shipments: emptyList,
      purchases: emptyList,
      texts: emptyList,
    });
  });

  it.each(['shipments', 'purchases', 'texts'] as const)(
    'lets the next save start the %s afresh',
    async (listName) => {
      const { storage, store } = await createCorruptStore();
      await store.actions.deleteAllRecords();

      await store.actions.addRecord(listName, RECORDS[listName][1]);

      expect(storage.readJson(listName)).toHaveLength(1);
    },
  );
});

describe('Delete all that fails part-way', () => {
  it.each([
    ['shipments', RECORDS],
    ['purchases', { ...RECORDS, shipments: [] }],
    ['texts', { ...RECORDS, shipments: [], purchases: [] }],
  ])('reports a failure at %s and shows what is still stored', async (key, expectedRecords) => {
    const { storage, store } = await createStore();
    storage.failOperation('remove', key);

    const deletion = store.actions.deleteAllRecords();

    await expect(deletion).rejects.toMatchObject({ name: 'StorageError', code: 'writeFailed' });
    expect(getRecords(store)).toEqual(expectedRecords);
  });

  it('does not let the next save restore a removed list', async () => {
    const { storage, store } = await createStore();
    storage.failOperation('remove', 'texts');

    await Promise.allSettled([
      store.actions.deleteAllRecords(),
      store.actions.addRecord('shipments', buildShipment({ name: 'New buyer' })),
    ]);

    expect(storage.readJson('shipments')).toMatchObject([{ name: 'New buyer' }]);
  });

  it('marks a remaining list as unreadable when its reload rejects', async () => {
    const { storage, store } = await createStore();
    storage.failOperation('remove', 'texts');
    storage.failOperation('get', 'texts');

    await expect(store.actions.deleteAllRecords()).rejects.toThrow();

    expect(store.getState().lists.texts.loadFailure).toBe('readRejected');
  });

  it('removes the rest when it is repeated', async () => {
    const { storage, store } = await createStore();
    storage.failOperation('remove', 'purchases');
    await expect(store.actions.deleteAllRecords()).rejects.toThrow();
    storage.restoreOperation('remove');

    await store.actions.deleteAllRecords();

    expect(storage.values).toEqual(new Map());
  });
});
