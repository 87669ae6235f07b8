import { buildPurchase, buildSavedText, buildShipment } from '@test/support/factories';
import { getRecords, loadStore } from '@test/support/loadStore';
import { MemoryStorage } from '@test/support/MemoryStorage';

import type { LedgerActions } from './ledgerStore';

const SHIPMENT = buildShipment();

type NamedMutation = [description: string, run: (actions: LedgerActions) => Promise<unknown>];

const SHIPMENT_MUTATIONS: NamedMutation[] = [
  ['an addition', (actions) => actions.addRecord('shipments', buildShipment())],
  ['an edit', (actions) => actions.updateRecord('shipments', SHIPMENT.cid, { completed: true })],
  ['a deletion', (actions) => actions.deleteRecord('shipments', SHIPMENT.cid)],
];

describe('loading', () => {
  it('starts with three empty lists on a fresh install', async () => {
    const emptyList = { records: [], invalidEntries: [], loadFailure: null };

    const store = await loadStore(new MemoryStorage());

    expect(store.getState()).toMatchObject({
      loadPhase: 'done',
      lists: { shipments: emptyList, purchases: emptyList, texts: emptyList },
    });
  });

  it('sorts the records newest first', async () => {
    const older = buildPurchase({ time: '2024-03-05T19:00:00+08:00' });
    const newer = buildPurchase({ time: '2024-03-05T12:00:00Z' });

    const store = await loadStore(new MemoryStorage({ purchases: [older, newer] }));

    expect(getRecords(store).purchases).toEqual([newer, older]);
  });
});

describe('invalid entries', () => {
  const INVALID_ENTRIES = [
    null,
    7,
    'text',
    [SHIPMENT],
    { unknownField: { nested: [1] } },
    buildPurchase(),
    buildShipment({ quantity: 0 }),
    buildShipment({ time: '2024-02-30T00:00:00Z' }),
  ];

  it('are skipped and counted', async () => {
    const storage = new MemoryStorage({ shipments: [...INVALID_ENTRIES, SHIPMENT] });

    const { shipments } = (await loadStore(storage)).getState().lists;

    expect(shipments.records).toEqual([SHIPMENT]);
    expect(shipments.invalidEntries).toHaveLength(8);
  });

  it.each(SHIPMENT_MUTATIONS)('are carried unchanged through %s', async (_name, runMutation) => {
    const storage = new MemoryStorage({ shipments: [...INVALID_ENTRIES, SHIPMENT] });
    const store = await loadStore(storage);

    await runMutation(store.actions);

    expect(storage.readJson('shipments')).toEqual(expect.arrayContaining(INVALID_ENTRIES));
  });

  it('include a second record with the same ID', async () => {
    const duplicate = { ...SHIPMENT, name: 'Duplicate' };

    const store = await loadStore(new MemoryStorage({ shipments: [SHIPMENT, duplicate] }));

    expect(store.getState().lists.shipments).toMatchObject({
      records: [SHIPMENT],
      invalidEntries: [duplicate],
    });
  });

  it('do not replace an edited record with its duplicate after a restart', async () => {
    const storage = new MemoryStorage({ shipments: [SHIPMENT, SHIPMENT] });
    const store = await loadStore(storage);

    await store.actions.updateRecord('shipments', SHIPMENT.cid, { name: 'Edited' });

    expect(getRecords(await loadStore(storage)).shipments).toMatchObject([{ name: 'Edited' }]);
  });
});

describe('a value that is not a JSON array', () => {
  it.each(['[{"cid":"3f9a', 'not JSON', '', '{}', 'null', '7', '"[]"'])(
    'is reported as corrupt: %j',
    async (value) => {
      const store = await loadStore(new MemoryStorage({ shipments: value }));

      expect(store.getState().lists.shipments).toMatchObject({
        records: [],
        loadFailure: 'corrupt',
      });
    },
  );

  it.each(SHIPMENT_MUTATIONS)('is not overwritten by %s', async (_name, runMutation) => {
    const storage = new MemoryStorage({ shipments: '[{"cid":"3f9a' });
    const store = await loadStore(storage);

    await expect(runMutation(store.actions)).rejects.toMatchObject({ code: 'listUnreadable' });

    expect(storage.values.get('shipments')).toBe('[{"cid":"3f9a');
  });
});

describe('a list whose read rejects', () => {
  async function loadWithRejectedRead() {
    const storage = new MemoryStorage({ shipments: [SHIPMENT], texts: [buildSavedText()] });
    storage.failOperation('get', 'shipments');
    const store = await loadStore(storage);
    storage.restoreOperation('get');
    return { storage, store };
  }

  it('is reported as rejected, not as empty or corrupt', async () => {
    const { store } = await loadWithRejectedRead();

    expect(store.getState().lists.shipments.loadFailure).toBe('readRejected');
  });

  it.each(SHIPMENT_MUTATIONS)('is not overwritten by %s', async (_name, runMutation) => {
    const { storage, store } = await loadWithRejectedRead();

    await expect(runMutation(store.actions)).rejects.toMatchObject({ code: 'listUnreadable' });

    expect(storage.readJson('shipments')).toEqual([SHIPMENT]);
  });

  it('leaves the other lists working', async () => {
    const { store } = await loadWithRejectedRead();

    await store.actions.addRecord('texts', buildSavedText());

    expect(getRecords(store).texts).toHaveLength(2);
  });

  it.each<NamedMutation>([
    ['a second load', (actions) => actions.loadLedger()],
    ['a failed Delete all', (actions) => actions.deleteAllRecords()],
  ])('is not read again by %s', async (_name, runAction) => {
    const { storage, store } = await loadWithRejectedRead();
    const getSpy = jest.spyOn(storage, 'get');
    storage.failOperation('remove');

    await Promise.allSettled([runAction(store.actions)]);

    expect(getSpy).not.toHaveBeenCalledWith('shipments');
  });

  it('loads after a restart', async () => {
    const { storage } = await loadWithRejectedRead();

    expect(getRecords(await loadStore(storage)).shipments).toEqual([SHIPMENT]);
  });
});

describe('settings', () => {
  it.each(['zh', 'en'] as const)('follow the device language %s at first', async (language) => {
    expect((await loadStore(new MemoryStorage(), language)).getState().language).toBe(language);
  });

  it('keep the chosen language across a restart', async () => {
    const storage = new MemoryStorage();
    const store = await loadStore(storage, 'en');

    await store.actions.setLanguage('zh');

    expect((await loadStore(storage, 'en')).getState().language).toBe('zh');
  });

  describe.each(['{"lang', 'null', '[]', '{"language":"fr","schemaVersion":"x"}'])(
    'with the corrupt value %j',
    (settings) => {
      it('fall back to the device language', async () => {
        const store = await loadStore(new MemoryStorage({ settings }), 'zh');

        expect(store.getState()).toMatchObject({ language: 'zh', isUpdateRequired: false });
      });

      it('touch no list', async () => {
        const storage = new MemoryStorage({ settings, shipments: [SHIPMENT] });

        const store = await loadStore(storage);

        expect(getRecords(store).shipments).toEqual([SHIPMENT]);
        expect(storage.readJson('shipments')).toEqual([SHIPMENT]);
      });
    },
  );

  it('fall back to the device language when their read rejects', async () => {
    const storage = new MemoryStorage({ settings: { language: 'en', schemaVersion: 1 } });
    storage.failOperation('get', 'settings');

    const store = await loadStore(storage, 'zh');

    expect(store.getState()).toMatchObject({ loadPhase: 'done', language: 'zh' });
  });
});

describe('a newer schemaVersion', () => {
  it.each(['en', 'fr'])('requires an update when the language is %s', async (language) => {
    const store = await loadStore(new MemoryStorage({ settings: { language, schemaVersion: 2 } }));

    expect(store.getState().isUpdateRequired).toBe(true);
  });

  it.each<NamedMutation>([
    ...SHIPMENT_MUTATIONS,
    ['Delete all', (actions) => actions.deleteAllRecords()],
    ['a language change', (actions) => actions.setLanguage('zh')],
  ])('blocks %s', async (_name, runMutation) => {
    const initialValues = { settings: { language: 'en', schemaVersion: 2 }, shipments: [SHIPMENT] };
    const storage = new MemoryStorage(initialValues);
    const store = await loadStore(storage);

    await expect(runMutation(store.actions)).rejects.toMatchObject({ code: 'updateRequired' });

    expect(storage.values).toEqual(new MemoryStorage(initialValues).values);
  });
});
