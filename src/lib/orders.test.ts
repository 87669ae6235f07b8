import { buildPurchase, buildShipment } from '@test/support/factories';

import {
  formatAddressBlock,
  groupByStatus,
  insertDayHeaders,
  rankDeliveryMethods,
  sumOrders,
} from './orders';

describe('groupByStatus', () => {
  it.each([
    ['shipments', buildShipment({ completed: false }), buildShipment({ completed: true })],
    ['purchases', buildPurchase({ received: false }), buildPurchase({ received: true })],
  ])('separates open and closed %s', (_listName, openOrder, closedOrder) => {
    expect(groupByStatus([closedOrder, openOrder])).toEqual({
      all: [closedOrder, openOrder],
      open: [openOrder],
      closed: [closedOrder],
    });
  });
});

describe('sumOrders', () => {
  it('returns zeros for no orders', () => {
    expect(sumOrders([])).toEqual({ count: 0, totalCents: 0 });
  });

  it('sums an overridden total as it was entered', () => {
    const shipments = [
      buildShipment({ unitPriceCents: 1999, quantity: 3, shippingFeeCents: 29 }),
      buildShipment({ unitPriceCents: 9000, totalCents: 5000, totalOverridden: true }),
    ];

    expect(sumOrders(shipments)).toEqual({ count: 2, totalCents: 11026 });
  });

  it('does not add the shipping fee of a purchase', () => {
    const purchase = buildPurchase({ totalCents: 5000, shippingFeeCents: 800 });

    expect(sumOrders([purchase])).toEqual({ count: 1, totalCents: 5000 });
  });

  it('stays exact for 60,000 maximum totals', () => {
    const purchases = Array(60_000).fill(buildPurchase({ totalCents: 9_999_999_999 }));

    expect(sumOrders(purchases)).toEqual({ count: 60_000, totalCents: 599_999_999_940_000 });
  });
});

describe('insertDayHeaders', () => {
  it('returns no header for no orders', () => {
    expect(insertDayHeaders([])).toEqual([]);
  });

  describe.each([
    // The time zone, and the starts of the previous day, the tested day and the next day.
    ['UTC', '2024-02-28T00:00Z', '2024-02-29T00:00Z', '2024-03-01T00:00Z'],
    ['Asia/Shanghai', '2024-03-03T16:00Z', '2024-03-04T16:00Z', '2024-03-05T16:00Z'],
    ['America/New_York', '2024-03-09T05:00Z', '2024-03-10T05:00Z', '2024-03-11T04:00Z'],
    ['America/New_York', '2024-11-02T04:00Z', '2024-11-03T04:00Z', '2024-11-04T05:00Z'],
  ])('in %s, from %s', (timeZone, ...dayStarts) => {
    it('puts a header with the count and the sum before each local day', () => {
      setTimeZone(timeZone);
      const [previousDayStart, dayStart, nextDayStart] = dayStarts.map(Date.parse);
      const buildOrder = (timestamp: number, totalCents: number) =>
        buildPurchase({ time: new Date(timestamp).toISOString(), totalCents });
      const firstOfNextDay = buildOrder(nextDayStart, 1);
      const lastOfDay = buildOrder(nextDayStart - 1, 20);
      const firstOfDay = buildOrder(dayStart, 300);
      const lastOfPreviousDay = buildOrder(dayStart - 1, 4000);

      const items = insertDayHeaders([firstOfNextDay, lastOfDay, firstOfDay, lastOfPreviousDay]);

      expect(items).toEqual([
        { dayStart: nextDayStart, count: 1, totalCents: 1 },
        firstOfNextDay,
        { dayStart, count: 2, totalCents: 320 },
        lastOfDay,
        firstOfDay,
        { dayStart: previousDayStart, count: 1, totalCents: 4000 },
        lastOfPreviousDay,
      ]);
    });
  });
});

describe('rankDeliveryMethods', () => {
  it('returns the entered delivery methods, most used first', () => {
    const shipments = ['EMS', '', '顺丰', '顺丰'].map((deliveryMethod) =>
      buildShipment({ deliveryMethod }),
    );

    expect(rankDeliveryMethods(shipments).map(({ text }) => text)).toEqual(['顺丰', 'EMS']);
  });
});

describe('formatAddressBlock', () => {
  it.each([
    ['555 0100', '1 Lake Rd', 'Li Wei\n555 0100\n1 Lake Rd'],
    ['', '1 Lake Rd', 'Li Wei\n1 Lake Rd'],
    ['555 0100', '', 'Li Wei\n555 0100'],
    ['', '', 'Li Wei'],
    ['', '1 Lake Rd\r\n \r\nHangzhou', 'Li Wei\n1 Lake Rd\nHangzhou'],
  ])('has no label or blank line for phone %j and address %j', (phone, address, expectedBlock) => {
    const shipment = buildShipment({ name: 'Li Wei', phone, address });

    expect(formatAddressBlock(shipment)).toBe(expectedBlock);
  });

  it('omits the supplier name of a purchase', () => {
    const purchase = buildPurchase({ receiverPhone: '555 0100', receiveAddress: '1 Lake Rd' });

    expect(formatAddressBlock(purchase)).toBe('555 0100\n1 Lake Rd');
  });
});
