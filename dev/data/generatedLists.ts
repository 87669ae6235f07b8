import { buildPurchase, buildSavedText, buildShipment } from '../../test/support/factories';
import type { RecordLists } from './RecordLists';

const RECORDS_PER_DAY = 20;
const DAY_MS = 86_400_000;

const SURNAMES = [...'王李张刘陈杨黄赵吴周徐孙马朱胡郭何林罗高'];
const GIVEN_NAME_CHARACTERS = [...'伟芳娜敏静丽强磊军洋勇艳杰娟涛明超秀霞平晓雨建国欣怡子轩'];
const FIRST_NAMES = 'Maria Tom Aiko Émile Noah Zoë Liam José Priya Omar Anna Björn'.split(' ');
const LAST_NAMES = 'Santos Becker Mori Roux Smith Müller O’Brien García Patel Khan Lee'.split(' ');
const STREETS = ['杭州市西湖区文三路', '上海市徐汇区漕溪北路', 'Harbour Street, Wellington, No.'];
const CARRIERS = ['顺丰', '中通', '圆通', '韵达', 'China Post', 'DHL', 'Pickup', ''];
const GOODS = ['明前龙井 250g', '大红袍 100g', '青瓷品茗杯', 'Kraft gift boxes', 'Jasmine pearls'];
const TOPICS = ['Tea', 'tea', 'Shipping', 'Returns', '龙井', '售后', '发货', '活动'];
const SENTENCES = [
  '礼盒包装，不要放价格单。',
  '亲，您的包裹已发出，预计两到三天送达。',
  'Leave it with the neighbour if nobody is home. ',
  'Thank you for your order! 🍵 ',
];

/** Returns a seeded generator of integers from 0 up to, but not including, `limit`. */
function createRandom(seed: number): (limit: number) => number {
  let state = seed;
  return (limit) => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return Math.floor((state / 2 ** 32) * limit);
  };
}

/** Returns `recordCount` Chinese and English records in each list, newest first. */
export function generateLists(recordCount: number, seed = 1): RecordLists {
  const getRandom = createRandom(seed);
  const pickValue = (values: string[]): string => values[getRandom(values.length)] ?? '';
  const joinValues = (values: string[], count: number): string =>
    Array.from({ length: count }, () => pickValue(values)).join('');
  const generateName = (): string =>
    getRandom(3) > 0
      ? pickValue(SURNAMES) + joinValues(GIVEN_NAME_CHARACTERS, 1 + getRandom(2))
      : `${pickValue(FIRST_NAMES)} ${String.fromCharCode(65 + getRandom(26))}. ${pickValue(LAST_NAMES)}`;
  const generatePhone = (): string => `13${100_000_000 + getRandom(900_000_000)}`;
  const generateAddress = (): string => `${pickValue(STREETS)} ${1 + getRandom(999)}`;

  const lists: RecordLists = { shipments: [], purchases: [], texts: [] };
  let timestamp = Date.now();
  for (let index = 0; index < recordCount; index += 1) {
    timestamp -= getRandom((2 * DAY_MS) / RECORDS_PER_DAY);
    const time = new Date(timestamp).toISOString();
    const orderFields = {
      time,
      quantity: 1 + getRandom(40),
      shippingFeeCents: 100 * getRandom(20),
      deliveryMethod: pickValue(CARRIERS),
      note: joinValues(SENTENCES, getRandom(2)),
    };
    lists.shipments.push(
      buildShipment({
        ...orderFields,
        name: generateName(),
        phone: generatePhone(),
        address: generateAddress(),
        unitPriceCents: 50 * getRandom(400),
        completed: getRandom(10) > 0,
      }),
    );
    lists.purchases.push(
      buildPurchase({
        ...orderFields,
        supplierName: generateName(),
        receiverPhone: generatePhone(),
        receiveAddress: generateAddress(),
        goods: pickValue(GOODS),
        totalCents: getRandom(500_000),
        received: getRandom(10) > 0,
      }),
    );
    lists.texts.push(
      buildSavedText({
        time,
        tag: `${pickValue(TOPICS)} ${getRandom(25)}`,
        text: joinValues(SENTENCES, 1 + getRandom(8)),
      }),
    );
  }
  return lists;
}
