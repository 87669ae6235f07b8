import { createHash } from 'node:crypto';

import iosAsyncStorage from '@react-native-async-storage/async-storage/jest/async-storage-mock';
import { AndroidAsyncStorage } from '@test/support/AndroidAsyncStorage';

import { createAsyncStorageAdapter } from './asyncStorageAdapter';

/** Four chunks: 2,100,000 code units, or 6,300,000 bytes. */
const LARGE_VALUE = '茶'.repeat(2_100_000);

/** Keeps megabytes of text out of a failure message. */
function hashText(text: string | null | undefined): string {
  return createHash('sha256').update(String(text), 'utf16le').digest('hex');
}

async function createAndroidStorage(initialValue: string) {
  const database = new AndroidAsyncStorage();
  const storage = database.createAdapter();
  await storage.set('texts', initialValue);
  const writeSpies = {
    setItem: jest.spyOn(database, 'setItem'),
    multiSet: jest.spyOn(database, 'multiSet'),
    multiRemove: jest.spyOn(database, 'multiRemove'),
  };
  /** Returns the method name of each write since `initialValue` was stored. */
  const getWriteCalls = () =>
    Object.entries(writeSpies).flatMap(([name, spy]) => spy.mock.calls.map(() => name));
  return { database, storage, getWriteCalls };
}

describe('on Android, up to 1,800,000 bytes', () => {
  describe.each([
    ['an empty array', '[]'],
    ['1,800,000 ASCII bytes', 'a'.repeat(1_800_000)],
    ['1,800,000 Chinese bytes', '茶'.repeat(600_000)],
    ['1,800,000 emoji bytes', '🍵'.repeat(450_000)],
  ])('%s', (_description, value) => {
    it('is the only stored value', async () => {
      const { database } = await createAndroidStorage(value);

      expect([...database.values.values()].map(hashText)).toEqual([hashText(value)]);
    });

    it('is written with one setItem', async () => {
      const { storage, getWriteCalls } = await createAndroidStorage('[]');

      await storage.set('texts', value);

      expect(getWriteCalls()).toEqual(['setItem']);
    });
  });

  it('reads a missing key as null', async () => {
    expect(await new AndroidAsyncStorage().createAdapter().get('texts')).toBeNull();
  });
});

describe('on Android, above 1,800,000 bytes', () => {
  describe.each([
    ['1,800,001 ASCII bytes', 'a'.repeat(1_800_001)],
    ['1,800,001 Chinese bytes', `${'茶'.repeat(600_000)}a`],
    ['6,300,000 Chinese bytes', LARGE_VALUE],
    // Wherever a chunk ends, one of these two values has a surrogate pair there.
    ['emoji at even indexes', '🍵'.repeat(1_000_000)],
    ['emoji at odd indexes', `a${'🍵'.repeat(1_000_000)}`],
  ])('a value of %s', (_description, value) => {
    it('is read back whole after a restart', async () => {
      const { database } = await createAndroidStorage(value);

      expect(hashText(await database.createAdapter().get('texts'))).toBe(hashText(value));
    });

    it('is written with one multiSet', async () => {
      const { storage, getWriteCalls } = await createAndroidStorage('[]');

      await storage.set('texts', value);

      expect(getWriteCalls()).toEqual(['multiSet']);
    });
  });

  it('stores a small header under the key of the list', async () => {
    const { database } = await createAndroidStorage(LARGE_VALUE);

    expect(database.values.get('texts')?.slice(0, 100)).toBe('chunks=4;length=2100000');
  });

  it.each([
    ['grows into chunks', '["previous"]', LARGE_VALUE],
    ['stays in chunks', LARGE_VALUE, '水'.repeat(2_100_000)],
    ['shrinks to one value', LARGE_VALUE, '[]'],
  ])(
    'keeps the previous value after a failed write that %s',
    async (_description, previous, next) => {
      const { database, storage } = await createAndroidStorage(previous);
      database.failingKey = 'texts:chunk:2';

      await expect(storage.set('texts', next)).rejects.toThrow('disk is full');

      expect(hashText(await storage.get('texts'))).toBe(hashText(previous));
    },
  );

  it.each(['texts:chunk:0', 'texts:chunk:1', 'texts:chunk:3'])(
    'rejects a read when %s is missing',
    async (chunkKey) => {
      const { database, storage } = await createAndroidStorage(LARGE_VALUE);
      database.values.delete(chunkKey);

      await expect(storage.get('texts').then(hashText)).rejects.toThrow();
    },
  );

  it('leaves the chunks of another key alone', async () => {
    const { storage } = await createAndroidStorage(LARGE_VALUE);

    await storage.set('shipments', '[]');
    await storage.remove(['shipments']);

    expect(hashText(await storage.get('texts'))).toBe(hashText(LARGE_VALUE));
  });
});

describe.each([
  ['fewer chunks', '水'.repeat(700_000)],
  ['one value', '["水"]'],
])('on Android, a chunked value that shrinks to %s', (_description, value) => {
  it('is read back whole', async () => {
    const { storage } = await createAndroidStorage(LARGE_VALUE);

    await storage.set('texts', value);

    expect(hashText(await storage.get('texts'))).toBe(hashText(value));
  });

  it('is written with one multiSet', async () => {
    const { storage, getWriteCalls } = await createAndroidStorage(LARGE_VALUE);

    await storage.set('texts', value);

    expect(getWriteCalls()).toEqual(['multiSet']);
  });

  it('leaves none of the previous text, even after a restart', async () => {
    const { database } = await createAndroidStorage(LARGE_VALUE);

    await database.createAdapter().set('texts', value);

    expect([...database.values.values()].join().indexOf('茶')).toBe(-1);
  });

  it('can grow again', async () => {
    const { storage } = await createAndroidStorage(LARGE_VALUE);
    await storage.set('texts', value);

    await storage.set('texts', LARGE_VALUE);

    expect(hashText(await storage.get('texts'))).toBe(hashText(LARGE_VALUE));
  });
});

describe('on Android, after a chunked value has shrunk to one value', () => {
  it('writes with one setItem again', async () => {
    const { storage, getWriteCalls } = await createAndroidStorage(LARGE_VALUE);

    await storage.set('texts', '[1]');
    await storage.set('texts', '[2]');

    expect(getWriteCalls()).toEqual(['setItem', 'multiSet']);
  });
});

describe('on Android, removal', () => {
  it.each([
    ['intact', 'chunks=4;length=2100000'],
    ['corrupt', 'chu\u0000'],
    ['short of chunks', 'chunks=1;length=600000'],
    ['too large to read', LARGE_VALUE],
  ])('removes every chunk when the header is %s', async (_description, header) => {
    const { database } = await createAndroidStorage(LARGE_VALUE);
    database.values.set('texts', header).set('settings', '{}').set('texts-draft', 'unrelated');

    await database.createAdapter().remove(['shipments', 'purchases', 'texts']);

    expect(await database.getAllKeys()).toEqual(['settings', 'texts-draft']);
  });

  it('is one multiRemove', async () => {
    const { storage, getWriteCalls } = await createAndroidStorage(LARGE_VALUE);

    await storage.remove(['shipments', 'purchases', 'texts']);

    expect(getWriteCalls()).toEqual(['multiRemove']);
  });
});

describe('on iOS', () => {
  const storage = createAsyncStorageAdapter(iosAsyncStorage, 'ios');

  beforeEach(async () => {
    await iosAsyncStorage.clear();
    jest.clearAllMocks();
  });

  it.each([
    ['a small', '[]'],
    ['a large', LARGE_VALUE],
  ])('writes %s value with one setItem', async (_description, value) => {
    await storage.set('texts', value);

    const { calls } = jest.mocked(iosAsyncStorage.setItem).mock;
    expect(calls.map(([key, text]) => [key, hashText(text)])).toEqual([['texts', hashText(value)]]);
  });

  it('reads a large value back whole', async () => {
    await storage.set('texts', LARGE_VALUE);

    expect(hashText(await storage.get('texts'))).toBe(hashText(LARGE_VALUE));
  });

  it('removes keys with one multiRemove', async () => {
    await storage.remove(['shipments', 'purchases', 'texts']);

    expect(jest.mocked(iosAsyncStorage.multiRemove).mock.calls).toEqual([
      [['shipments', 'purchases', 'texts']],
    ]);
  });
});
