import { AndroidAsyncStorage } from '@test/support/AndroidAsyncStorage';
import { getRecords, loadStore } from '@test/support/loadStore';

/**
 * Values as schemaVersion 1 stores them. Every later release must load them, so never edit them:
 * add a new fixture for a new version.
 */
const VERSION_1_VALUES = {
  settings: '{"language":"zh","schemaVersion":1}',
  shipments: String.raw`[{"time":"2024-03-06T02:15:00.000Z","createdAt":"2024-03-06T02:16:07.412Z","updatedAt":"2024-03-07T09:00:31.005Z","quantity":4,"totalCents":5800,"shippingFeeCents":800,"deliveryMethod":"顺丰","note":"礼盒 🍵\n\"易碎\"","cid":"3f9a2c1e-7b4d-4e8a-9c21-5d6e7f8a9b0c","name":"李伟","address":"杭州市西湖区龙井路 1 号","phone":"+86 138-0000-0000","unitPriceCents":1250,"totalOverridden":false,"completed":true},{"time":"2024-03-05T00:30:00+08:00","createdAt":"2024-03-05T01:00:00.000Z","updatedAt":"2024-03-05T01:00:00.000Z","quantity":3,"totalCents":5000,"shippingFeeCents":0,"deliveryMethod":"","note":"","cid":"b81d04f7-52c3-4a6e-8f10-2a7c9e3d4b65","name":"Émile","address":"","phone":"","unitPriceCents":1999,"totalOverridden":true,"completed":false}]`,
  purchases: String.raw`[{"time":"2024-02-29T08:00:00.000Z","createdAt":"2024-02-29T08:01:00.000Z","updatedAt":"2024-03-02T03:00:00.000Z","quantity":1000,"totalCents":248050,"shippingFeeCents":3500,"deliveryMethod":"Freight","note":"Spring harvest","jid":"6c0e9a44-1f2b-4d73-a5c8-90b1e2f3a4d7","supplierName":"West Lake Tea Co.","receiveAddress":"1 Lake Rd\nHangzhou","receiverPhone":"555 0100","goods":"Longjing 250 g","received":true}]`,
  texts: String.raw`[{"time":"2024-03-01T12:00:00.000Z","createdAt":"2024-03-01T12:00:05.000Z","updatedAt":"2024-03-01T12:00:05.000Z","wid":"e47b5d20-9a18-4c3f-b6e2-7d8c1a0f5e93","tag":"绿茶","text":"  冲泡：\n\n\t80 °C，两分钟 🍵\n"}]`,
};

function createDatabase(values: Record<string, string>): AndroidAsyncStorage {
  const database = new AndroidAsyncStorage();
  database.values = new Map(Object.entries(values));
  return database;
}

describe('data stored by schemaVersion 1', () => {
  it('loads every field of every record', async () => {
    const store = await loadStore(createDatabase(VERSION_1_VALUES).createAdapter());

    expect(getRecords(store)).toEqual({
      shipments: JSON.parse(VERSION_1_VALUES.shipments),
      purchases: JSON.parse(VERSION_1_VALUES.purchases),
      texts: JSON.parse(VERSION_1_VALUES.texts),
    });
  });

  it('loads the settings', async () => {
    const store = await loadStore(createDatabase(VERSION_1_VALUES).createAdapter(), 'en');

    expect(store.getState()).toMatchObject({ language: 'zh', isUpdateRequired: false });
  });

  it('loads a list from the chunks of Android', async () => {
    const database = createDatabase({
      texts: 'chunks=2;length=206',
      'texts:chunk:0': VERSION_1_VALUES.texts.slice(0, 100),
      'texts:chunk:1': VERSION_1_VALUES.texts.slice(100),
      'texts:chunk:2': '',
    });

    const store = await loadStore(database.createAdapter());

    expect(getRecords(store).texts).toEqual(JSON.parse(VERSION_1_VALUES.texts));
  });
});
