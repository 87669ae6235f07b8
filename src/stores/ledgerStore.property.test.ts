import { buildPurchase, buildSavedText, buildShipment } from '@test/support/factories';
import { getRecords, loadStore } from '@test/support/loadStore';
import { MemoryStorage } from '@test/support/MemoryStorage';
import * as fc from 'fast-check';

import type { ListName } from '@/lib/records';

import type { LedgerStore } from './ledgerStore';

const LISTS = {
  shipments: { idField: 'cid', textField: 'note', buildRecord: buildShipment },
  purchases: { idField: 'jid', textField: 'note', buildRecord: buildPurchase },
  texts: { idField: 'wid', textField: 'text', buildRecord: buildSavedText },
};
const FLAG_FIELDS = { shipments: 'completed', purchases: 'received' };
const LIST_NAMES = ['shipments', 'purchases', 'texts'] as const;

type ModelRecord = Record<string, unknown>;

interface Model {
  /** The records of each list, in the order of their creation. */
  lists: Record<ListName, ModelRecord[]>;
  isStorageFailing: boolean;
}

interface System {
  storage: MemoryStorage;
  store: LedgerStore;
}

type Command = fc.AsyncCommand<Model, System>;

/** Later creation wins between equal times, because the sort is stable. */
function sortModelRecords(records: ModelRecord[]): ModelRecord[] {
  return [...records]
    .reverse()
    .sort((left, right) => `${right.time}`.localeCompare(`${left.time}`));
}

function expectSystemToMatch(model: Model, { storage, store }: System): void {
  for (const listName of LIST_NAMES) {
    const expectedRecords = sortModelRecords(model.lists[listName]);
    const storedRecords = storage.readJson(listName) ?? [];
    expect(getRecords(store)[listName]).toEqual(expectedRecords);
    expect(storedRecords).toHaveLength(expectedRecords.length);
    expect(storedRecords).toEqual(expect.arrayContaining(expectedRecords));
  }
}

/** Each command runs one second after the previous one, and ends with a full comparison. */
function createCommand(
  description: string,
  run: (model: Model, system: System) => Promise<void>,
  check: (model: Model) => boolean = () => true,
): Command {
  return {
    check,
    toString: () => description,
    async run(model, system) {
      jest.advanceTimersByTime(1000);
      await run(model, system);
      expectSystemToMatch(model, system);
    },
  };
}

/** Calls `updateModel` if storage works, and otherwise expects `mutation` to fail. */
async function settleMutation<Result>(
  model: Model,
  mutation: Promise<Result>,
  updateModel: (result: Result) => void,
): Promise<void> {
  if (model.isStorageFailing) await expect(mutation).rejects.toMatchObject({ code: 'writeFailed' });
  else updateModel(await mutation);
}

function createAddCommand(listName: ListName, time: string, text: string): Command {
  const { idField, textField, buildRecord } = LISTS[listName];
  return createCommand(`add(${listName}, ${time}, ${JSON.stringify(text)})`, (model, { store }) => {
    const fields = buildRecord({ time, [textField]: text });
    const now = new Date().toISOString();
    return settleMutation(model, store.actions.addRecord(listName, fields), (id) => {
      model.lists[listName].push({ ...fields, [idField]: id, createdAt: now, updatedAt: now });
    });
  });
}

function createUpdateCommand(
  description: string,
  listName: ListName,
  index: number,
  createChanges: (record: ModelRecord) => ModelRecord,
): Command {
  return createCommand(
    `${description}(${listName}, ${index})`,
    (model, { store }) => {
      const record = model.lists[listName][index];
      const changes = createChanges(record);
      const id = record[LISTS[listName].idField] as string;
      return settleMutation(model, store.actions.updateRecord(listName, id, changes), () => {
        Object.assign(record, changes, { updatedAt: new Date().toISOString() });
      });
    },
    (model) => index < model.lists[listName].length,
  );
}

function createEditCommand(listName: ListName, index: number, time: string, text: string): Command {
  const changes = { time, [LISTS[listName].textField]: text };
  return createUpdateCommand(`edit${JSON.stringify(changes)}`, listName, index, () => changes);
}

function createToggleCommand(listName: keyof typeof FLAG_FIELDS, index: number): Command {
  const flagField = FLAG_FIELDS[listName];
  return createUpdateCommand('toggle', listName, index, (record) => ({
    [flagField]: !record[flagField],
  }));
}

function createDeleteCommand(listName: ListName, index: number): Command {
  return createCommand(
    `delete(${listName}, ${index})`,
    (model, { store }) => {
      const id = model.lists[listName][index][LISTS[listName].idField] as string;
      return settleMutation(model, store.actions.deleteRecord(listName, id), () => {
        model.lists[listName].splice(index, 1);
      });
    },
    (model) => index < model.lists[listName].length,
  );
}

const deleteAllCommand = createCommand('deleteAll', (model, { store }) =>
  settleMutation(model, store.actions.deleteAllRecords(), () => {
    model.lists = { shipments: [], purchases: [], texts: [] };
  }),
);

const restartCommand = createCommand('restart', async (_model, system) => {
  system.store = await loadStore(system.storage);
});

const failStorageCommand = createCommand('failStorage', async (model, { storage }) => {
  model.isStorageFailing = true;
  storage.failOperation('set');
  storage.failOperation('remove');
});

const restoreStorageCommand = createCommand('restoreStorage', async (model, { storage }) => {
  model.isStorageFailing = false;
  storage.restoreOperation('set');
  storage.restoreOperation('remove');
});

const listArbitrary = fc.constantFrom(...LIST_NAMES);
const orderListArbitrary = fc.constantFrom('shipments', 'purchases');
const indexArbitrary = fc.nat(2);
const timeArbitrary = fc.nat(3).map((day) => `2024-03-0${day + 1}T12:00:00.000Z`);
const textArbitrary = fc.string({ unit: 'binary' }).map((text) => `茶${text}`);

const commandArbitrary = fc.oneof(
  {
    weight: 8,
    arbitrary: fc
      .tuple(listArbitrary, timeArbitrary, textArbitrary)
      .map((parameters) => createAddCommand(...parameters)),
  },
  {
    weight: 4,
    arbitrary: fc
      .tuple(listArbitrary, indexArbitrary, timeArbitrary, textArbitrary)
      .map((parameters) => createEditCommand(...parameters)),
  },
  {
    weight: 4,
    arbitrary: fc
      .tuple(orderListArbitrary, indexArbitrary)
      .map((parameters) => createToggleCommand(...parameters)),
  },
  {
    weight: 4,
    arbitrary: fc
      .tuple(listArbitrary, indexArbitrary)
      .map((parameters) => createDeleteCommand(...parameters)),
  },
  { weight: 3, arbitrary: fc.constant(restoreStorageCommand) },
  { weight: 2, arbitrary: fc.constant(restartCommand) },
  { weight: 1, arbitrary: fc.constant(failStorageCommand) },
  { weight: 1, arbitrary: fc.constant(deleteAllCommand) },
);

afterEach(() => jest.useRealTimers());

it('keeps the store and the stored values equal to a model after every operation', async () => {
  jest.useFakeTimers({ now: new Date('2024-04-01T00:00:00Z') });
  const commandsArbitrary = fc.commands([commandArbitrary], { maxCommands: 60, size: 'max' });

  await fc.assert(
    fc.asyncProperty(commandsArbitrary, async (commands) => {
      const storage = new MemoryStorage();
      const real = { storage, store: await loadStore(storage) };
      const model = { lists: { shipments: [], purchases: [], texts: [] }, isStorageFailing: false };

      await fc.asyncModelRun(() => ({ model, real }), commands);
    }),
    { seed: 1, numRuns: 200 },
  );
});
