import { MemoryStorage } from '@test/support/MemoryStorage';

import { limitValueSize } from './sizeLimit';

const LIMIT_BYTES = 33_554_432;
const LIST_FULL = { name: 'StorageError', code: 'listFull' };

describe('a value within the limit', () => {
  it.each([
    ['ASCII', 'a', 33_554_432],
    ['Chinese', '茶', 11_184_810],
    ['emoji', '🍵', 8_388_608],
  ])('can grow to 32 MB of %s', async (_description, character, characterCount) => {
    const storage = limitValueSize(new MemoryStorage());

    await expect(storage.set('texts', character.repeat(characterCount))).resolves.toBeUndefined();
  });

  it.each([
    ['ASCII', 'a', 33_554_433],
    ['Chinese', '茶', 11_184_811],
    ['emoji', '🍵', 8_388_609],
  ])('cannot grow past 32 MB of %s', async (_description, character, characterCount) => {
    const storage = limitValueSize(new MemoryStorage({ texts: '[]' }));

    const write = storage.set('texts', character.repeat(characterCount));

    await expect(write).rejects.toMatchObject(LIST_FULL);
    expect(await storage.get('texts')).toHaveLength(2);
  });
});

describe('a value that is already over the limit', () => {
  async function readOversizedValue() {
    const storage = limitValueSize(new MemoryStorage({ texts: 'a'.repeat(LIMIT_BYTES + 100) }));
    await storage.get('texts');
    return storage;
  }

  it('can shrink while it stays over the limit', async () => {
    const storage = await readOversizedValue();

    await expect(storage.set('texts', 'a'.repeat(LIMIT_BYTES + 99))).resolves.toBeUndefined();
  });

  it('cannot grow', async () => {
    const storage = await readOversizedValue();

    const write = storage.set('texts', 'a'.repeat(LIMIT_BYTES + 101));

    await expect(write).rejects.toMatchObject(LIST_FULL);
  });

  it('cannot grow back after it has shrunk', async () => {
    const storage = await readOversizedValue();
    await storage.set('texts', 'a'.repeat(LIMIT_BYTES + 50));

    const write = storage.set('texts', 'a'.repeat(LIMIT_BYTES + 51));

    await expect(write).rejects.toMatchObject(LIST_FULL);
  });

  it('has the usual limit after it is removed', async () => {
    const storage = await readOversizedValue();
    await storage.remove(['texts']);

    const write = storage.set('texts', 'a'.repeat(LIMIT_BYTES + 1));

    await expect(write).rejects.toMatchObject(LIST_FULL);
  });
});
