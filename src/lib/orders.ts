import dayjs from 'dayjs';

import { rankLabels, type Label } from './labels';
import type { Cents } from './money';
import type { LedgerRecord, Purchase, Shipment } from './records';
import { splitNonBlankLines } from './text';

/** A shipment or a purchase: a record with a counterparty, a quantity, a total and a status. */
export type Order = Shipment | Purchase;
export type OrderListName = 'shipments' | 'purchases';

/** `closed` is a completed shipment or a received purchase. */
type OrderStatus = 'open' | 'closed';
export type StatusFilter = 'all' | OrderStatus;

interface OrderTotals {
  count: number;
  totalCents: Cents;
}

export interface DayHeader extends OrderTotals {
  /** The timestamp at which the local day starts. */
  dayStart: number;
}

export function isOrder(record: LedgerRecord): record is Order {
  return 'totalCents' in record;
}

export function getOrderListName(order: Order): OrderListName {
  return 'cid' in order ? 'shipments' : 'purchases';
}

export function getCounterpartyName(order: Order): string {
  return 'cid' in order ? order.name : order.supplierName;
}

export function getOrderStatus(order: Order): OrderStatus {
  const isClosed = 'cid' in order ? order.completed : order.received;
  return isClosed ? 'closed' : 'open';
}

export function groupByStatus(orders: Order[]): Record<StatusFilter, Order[]> {
  const groups: Record<StatusFilter, Order[]> = { all: orders, open: [], closed: [] };
  for (const order of orders) groups[getOrderStatus(order)].push(order);
  return groups;
}

export function sumOrders(orders: Order[]): OrderTotals {
  let totalCents = 0;
  for (const order of orders) totalCents += order.totalCents;
  return { count: orders.length, totalCents };
}

/** Returns `sortedOrders`, which are newest first, with a header before each local day. */
export function insertDayHeaders(sortedOrders: Order[]): (DayHeader | Order)[] {
  const items: (DayHeader | Order)[] = [];
  let header: DayHeader | undefined;
  for (const order of sortedOrders) {
    const timestamp = Date.parse(order.time);
    if (!header || timestamp < header.dayStart) {
      header = { dayStart: dayjs(timestamp).startOf('day').valueOf(), count: 0, totalCents: 0 };
      items.push(header);
    }
    header.count += 1;
    header.totalCents += order.totalCents;
    items.push(order);
  }
  return items;
}

export function rankDeliveryMethods(orders: Order[]): Label[] {
  return rankLabels(orders.map((order) => order.deliveryMethod));
}

/** A purchase is sent to the seller, so its recipient has no name. */
export function getRecipient(order: Order): { name: string; phone: string; address: string } {
  if ('cid' in order) return order;
  return { name: '', phone: order.receiverPhone, address: order.receiveAddress };
}

/** Returns the recipient's details, one to a line, ready to paste into a shipping label. */
export function formatAddressBlock(order: Order): string {
  const { name, phone, address } = getRecipient(order);
  return [name, phone, address].flatMap(splitNonBlankLines).join('\n');
}
