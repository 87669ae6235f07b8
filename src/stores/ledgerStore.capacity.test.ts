import iosAsyncStorage from '@react-native-async-storage/async-storage/jest/async-storage-mock';
import { AndroidAsyncStorage } from '@test/support/AndroidAsyncStorage';
import { buildSavedText, buildShipment } from '@test/support/factories';
import { getRecords, loadStore } from '@test/support/loadStore';

import { createAsyncStorageAdapter } from '@/storage/asyncStorageAdapter';
import { createChunkedStorage } from '@/storage/chunkedStorage';

/** Each of these texts takes 15,181 bytes of its list. */
function buildLongTexts(count: number) {
  return Array.from({ length: count }, () => buildSavedText({ text: '茶'.repeat(5000) }));
}

/** Stores `records` without the size limit, so that a list can start above it. */
async function createDatabase(listName: string, records: unknown[]) {
  const database = new AndroidAsyncStorage();
  await createChunkedStorage(database as never).set(listName, JSON.stringify(records));
  return database;
}

describe('a large list on Android', () => {
  it('keeps 20,000 shipments and a new one across a restart', async () => {
    const shipments = Array.from({ length: 20_000 }, (_, index) =>
      buildShipment({ name: `李伟 🍵 ${index}`, address: '浙江省杭州市西湖区龙井路 1 号' }),
    );
    const database = await createDatabase('shipments', shipments);
    const store = await loadStore(database.createAdapter());

    await store.actions.addRecord('shipments', buildShipment());

    const restartedStore = await loadStore(database.createAdapter());
    expect(getRecords(restartedStore).shipments.length).toBe(20_001);
    expect(getRecords(restartedStore).shipments.slice(1)).toEqual(shipments);
  });

  it('keeps 1,000 full-length Chinese texts across a restart', async () => {
    const database = await createDatabase('texts', buildLongTexts(999));
    const store = await loadStore(database.createAdapter());

    await store.actions.addRecord('texts', buildLongTexts(1)[0]);

    const { texts } = getRecords(await loadStore(database.createAdapter()));
    expect(texts.filter(({ text }) => text === '茶'.repeat(5000)).length).toBe(1000);
  });

  it('becomes chunked when a new text takes it over the threshold', async () => {
    const database = await createDatabase('texts', buildLongTexts(118));
    const store = await loadStore(database.createAdapter());
    const keysBefore = await database.getAllKeys();

    await store.actions.addRecord('texts', buildLongTexts(1)[0]);

    expect(keysBefore).toEqual(['texts']);
    expect(await database.getAllKeys()).toEqual(['texts', 'texts:chunk:0', 'texts:chunk:1']);
  });

  it('becomes one JSON array without the deleted text when it returns under the threshold', async () => {
    const deletedText = buildSavedText({ text: '密'.repeat(5000) });
    const database = await createDatabase('texts', [...buildLongTexts(118), deletedText]);
    const store = await loadStore(database.createAdapter());

    await store.actions.deleteRecord('texts', deletedText.wid);

    expect(JSON.parse(database.values.get('texts')!).length).toBe(118);
    expect([...database.values.values()].join().indexOf('密')).toBe(-1);
  });

  it('is unreadable, not shorter, when a chunk is missing', async () => {
    const database = await createDatabase('texts', buildLongTexts(300));
    database.values.delete('texts:chunk:1');

    const { records, loadFailure } = (await loadStore(database.createAdapter())).getState().lists
      .texts;

    expect(records.length).toBe(0);
    expect(loadFailure).not.toBeNull();
  });

  it('leaves no key after Delete all, although its header is corrupt', async () => {
    const database = await createDatabase('texts', buildLongTexts(300));
    database.values.set('texts', 'corrupt');
    const store = await loadStore(database.createAdapter());

    await store.actions.deleteAllRecords();

    expect(await database.getAllKeys()).toEqual([]);
  });

  it('keeps a text with a lone surrogate across a restart', async () => {
    const database = new AndroidAsyncStorage();
    const store = await loadStore(database.createAdapter());

    await store.actions.addRecord('texts', buildSavedText({ text: 'Cut emoji \ud83c' }));

    const { texts } = getRecords(await loadStore(database.createAdapter()));
    expect(texts).toMatchObject([{ text: 'Cut emoji \ud83c' }]);
  });
});

describe('the 32 MB limit', () => {
  const FULL_LIST_LENGTH = 2210;

  async function createFullAndroidStorage() {
    return (await createDatabase('texts', buildLongTexts(FULL_LIST_LENGTH))).createAdapter();
  }

  async function createFullIosStorage() {
    await iosAsyncStorage.setItem('texts', JSON.stringify(buildLongTexts(FULL_LIST_LENGTH)));
    return createAsyncStorageAdapter(iosAsyncStorage, 'ios');
  }

  it.each([
    ['Android', createFullAndroidStorage],
    ['iOS', createFullIosStorage],
  ])('refuses a new record with its own error code on %s', async (_platform, createStorage) => {
    const store = await loadStore(await createStorage());

    const addition = store.actions.addRecord('texts', buildLongTexts(1)[0]);

    await expect(addition).rejects.toMatchObject({ name: 'StorageError', code: 'listFull' });
    expect(getRecords(store).texts.length).toBe(2210);
  });

  it('does not block a delete from a list that stays over the limit', async () => {
    const texts = buildLongTexts(2220);
    const database = await createDatabase('texts', texts);
    const store = await loadStore(database.createAdapter());

    await store.actions.deleteRecord('texts', texts[0].wid);

    expect(getRecords(await loadStore(database.createAdapter())).texts.length).toBe(2219);
  });
});
