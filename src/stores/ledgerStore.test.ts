import { buildSavedText, buildShipment } from '@test/support/factories';
import { flushPromises, getRecords, loadStore } from '@test/support/loadStore';
import { MemoryStorage } from '@test/support/MemoryStorage';

import { StorageError } from '@/storage/StorageError';

import type { LedgerActions } from './ledgerStore';

const TEXT_FIELDS = { tag: 'Tea', text: 'Thank you', time: '2024-03-06T12:00:00.000Z' };
const SHIPMENT = buildShipment();

afterEach(() => jest.useRealTimers());

describe('adding and editing', () => {
  it('stores a new record with its ID and creation time, as a JSON array', async () => {
    jest.useFakeTimers({ now: new Date('2024-04-01T08:00:00Z') });
    const storage = new MemoryStorage();
    const store = await loadStore(storage);

    const id = await store.actions.addRecord('texts', TEXT_FIELDS);

    expect(storage.readJson('texts')).toEqual([
      {
        ...TEXT_FIELDS,
        wid: id,
        createdAt: '2024-04-01T08:00:00.000Z',
        updatedAt: '2024-04-01T08:00:00.000Z',
      },
    ]);
  });

  it.each([{ name: 'Zhou Min' }, { completed: true }])(
    'keeps the ID and createdAt, and sets updatedAt, for the edit %j',
    async (changes) => {
      jest.useFakeTimers({ now: new Date('2024-04-01T08:00:00Z') });
      const storage = new MemoryStorage({ shipments: [SHIPMENT] });
      const store = await loadStore(storage);

      await store.actions.updateRecord('shipments', SHIPMENT.cid, changes);

      expect(storage.readJson('shipments')).toEqual([
        { ...SHIPMENT, ...changes, updatedAt: '2024-04-01T08:00:00.000Z' },
      ]);
    },
  );

  it('never stores a record that the next load would reject', async () => {
    const storage = new MemoryStorage({ shipments: [SHIPMENT] });
    const store = await loadStore(storage);

    const update = store.actions.updateRecord('shipments', SHIPMENT.cid, { quantity: 0 });

    await expect(update).rejects.toBeDefined();
    expect(storage.readJson('shipments')).toEqual([SHIPMENT]);
  });
});

describe('the mutation queue', () => {
  it('starts no write while an earlier one is pending', async () => {
    const storage = new MemoryStorage();
    const { actions } = await loadStore(storage);
    storage.delayOperation('set', 'texts');

    void actions.addRecord('texts', TEXT_FIELDS);
    void actions.addRecord('shipments', SHIPMENT);
    void actions.setLanguage('zh');
    await flushPromises();

    expect(storage.values).toEqual(new Map());
  });

  it('keeps both of two concurrent additions', async () => {
    const storage = new MemoryStorage();
    const { actions } = await loadStore(storage);

    await Promise.all([
      actions.addRecord('texts', TEXT_FIELDS),
      actions.addRecord('texts', TEXT_FIELDS),
    ]);

    expect(storage.readJson('texts')).toHaveLength(2);
  });

  it('applies each edit to the result of the previous one', async () => {
    const storage = new MemoryStorage({ shipments: [SHIPMENT] });
    const { actions } = await loadStore(storage);

    await Promise.all([
      actions.updateRecord('shipments', SHIPMENT.cid, { note: 'Fragile' }),
      actions.updateRecord('shipments', SHIPMENT.cid, { completed: true }),
    ]);

    expect(storage.readJson('shipments')).toMatchObject([{ note: 'Fragile', completed: true }]);
  });

  it('adds to the stored list when the addition is requested during a slow load', async () => {
    const storage = new MemoryStorage();
    const { actions } = await loadStore(storage);
    storage.values.set('texts', JSON.stringify([buildSavedText()]));
    const resumeRead = storage.delayOperation('get', 'texts');

    const tasks = [actions.loadLedger(), actions.addRecord('texts', TEXT_FIELDS)];
    await flushPromises();
    resumeRead();
    await Promise.all(tasks);

    expect(storage.readJson('texts')).toHaveLength(2);
  });
});

describe.each<[string, (actions: LedgerActions) => Promise<unknown>]>([
  ['an addition', (actions) => actions.addRecord('texts', TEXT_FIELDS)],
  ['an edit', (actions) => actions.updateRecord('shipments', SHIPMENT.cid, { completed: true })],
  ['a deletion', (actions) => actions.deleteRecord('shipments', SHIPMENT.cid)],
  ['a language change', (actions) => actions.setLanguage('zh')],
])('the write of %s', (_description, runMutation) => {
  async function createStore() {
    const storage = new MemoryStorage({ shipments: [SHIPMENT] });
    const store = await loadStore(storage);
    return { storage, store, initialState: store.getState() };
  }

  it('changes no state while it is pending', async () => {
    const { storage, store, initialState } = await createStore();
    storage.delayOperation('set');

    void runMutation(store.actions);
    await flushPromises();

    expect(store.getState()).toBe(initialState);
  });

  it('throws StorageError when it is rejected', async () => {
    const { storage, store } = await createStore();
    storage.failOperation('set');

    const mutation = runMutation(store.actions);

    await expect(mutation).rejects.toThrow(StorageError);
    await expect(mutation).rejects.toMatchObject({ code: 'writeFailed' });
  });

  it('changes no state when it is rejected', async () => {
    const { storage, store, initialState } = await createStore();
    storage.failOperation('set');

    await expect(runMutation(store.actions)).rejects.toThrow();

    expect(store.getState()).toBe(initialState);
    expect(getRecords(store)).toEqual({ shipments: [SHIPMENT], purchases: [], texts: [] });
  });
});

describe('after a rejected write', () => {
  it('runs the next queued write', async () => {
    const storage = new MemoryStorage();
    const { actions } = await loadStore(storage);
    storage.failOperation('set', 'shipments');

    await Promise.allSettled([
      actions.addRecord('shipments', SHIPMENT),
      actions.addRecord('texts', TEXT_FIELDS),
    ]);

    expect(storage.readJson('texts')).toMatchObject([TEXT_FIELDS]);
  });

  it('stores one record when the save is repeated', async () => {
    const storage = new MemoryStorage();
    const { actions } = await loadStore(storage);
    storage.failOperation('set');
    await expect(actions.addRecord('texts', TEXT_FIELDS)).rejects.toThrow();
    storage.restoreOperation('set');

    await actions.addRecord('texts', TEXT_FIELDS);

    expect(storage.readJson('texts')).toMatchObject([TEXT_FIELDS]);
  });
});
