import dayjs from 'dayjs';

import type { Purchase, SavedText, Shipment } from '@/lib/records';

import { buildPurchase, buildSavedText, buildShipment } from '../../test/support/factories';
import type { RecordLists } from './RecordLists';

function getPastTime(dayCount: number, time: string): string {
  const day = dayjs().subtract(dayCount, 'day').format('YYYY-MM-DD');
  return new Date(`${day}T${time}`).toISOString();
}

function createShipments(): Shipment[] {
  const paid = { completed: true, deliveryMethod: 'SF Express' };
  return [
    {
      name: 'Li Wei',
      time: getPastTime(0, '14:32'),
      phone: '138 0000 0000',
      address: '18 Longjing Road, Xihu District, Hangzhou',
      unitPriceCents: 1250,
      quantity: 4,
      shippingFeeCents: 800,
      deliveryMethod: 'SF Express',
      note: 'Gift wrap, no price on the box.',
    },
    {
      name: 'Maria Santos',
      time: getPastTime(0, '11:05'),
      unitPriceCents: 6800,
      quantity: 2,
      totalOverridden: true,
      totalCents: 13250,
      deliveryMethod: 'China Post',
    },
    { ...paid, name: '陈晓雨', time: getPastTime(0, '09:18'), unitPriceCents: 3100, quantity: 8 },
    {
      ...paid,
      name: 'Harbour Street Tea Room and Bakery',
      time: getPastTime(1, '17:40'),
      unitPriceCents: 2550,
      quantity: 40,
    },
    { ...paid, name: 'Tom Becker', time: getPastTime(1, '10:12'), unitPriceCents: 7600 },
    {
      name: 'Aiko Mori',
      time: getPastTime(2, '19:03'),
      unitPriceCents: 3200,
      quantity: 3,
      deliveryMethod: 'Pickup',
    },
    { ...paid, name: '王建国', time: getPastTime(2, '08:47'), unitPriceCents: 20800, quantity: 2 },
    { ...paid, name: 'Émile Roux', time: getPastTime(380, '15:20'), unitPriceCents: 4500 },
  ].map(buildShipment);
}

function createPurchases(): Purchase[] {
  return [
    {
      supplierName: '西湖茶业',
      goods: '明前龙井 250g 罐装',
      time: getPastTime(0, '10:20'),
      quantity: 20,
      totalCents: 186000,
      shippingFeeCents: 2400,
      receiverPhone: '139 0000 0000',
      receiveAddress: '杭州市西湖区文三路 90 号 2 幢 101',
      deliveryMethod: 'China Post',
      note: '要求附检测报告。',
    },
    {
      supplierName: 'Yiwu Packaging Works',
      goods: 'Kraft gift boxes, medium',
      time: getPastTime(3, '16:45'),
      quantity: 300,
      totalCents: 45000,
    },
    {
      supplierName: '景德镇青瓷坊',
      goods: '青瓷品茗杯',
      time: getPastTime(3, '09:02'),
      quantity: 12,
      totalCents: 16800,
      received: true,
    },
    {
      supplierName: 'Wuyi Rock Tea Cooperative',
      goods: 'Da Hong Pao 100 g',
      time: getPastTime(13, '13:30'),
      quantity: 30,
      totalCents: 240000,
      received: true,
    },
  ].map(buildPurchase);
}

function createTexts(): SavedText[] {
  return [
    {
      tag: 'Tea',
      time: getPastTime(0, '09:40'),
      text: 'Spring Longjing, picked before the rains. Brew 3 g at 80 °C for two minutes; the leaves are good for three more cups.\n\nKeep the tin closed, away from light, and drink within a year.',
    },
    {
      tag: 'Tea',
      time: getPastTime(5, '11:26'),
      text: '大红袍：岩韵明显，回甘持久。建议沸水冲泡，可泡七次以上。',
    },
    {
      tag: 'Shipping',
      time: getPastTime(2, '18:12'),
      text: 'Your parcel is on its way! It usually arrives in two to three days. Message me if anything looks wrong.',
    },
    {
      tag: 'Returns',
      time: getPastTime(11, '20:05'),
      text: 'Unopened tins can come back within seven days for a full refund.',
    },
  ].map(buildSavedText);
}

/** A small tea shop's invented records, dated relative to today. */
export function createSampleLists(): RecordLists {
  return { shipments: createShipments(), purchases: createPurchases(), texts: createTexts() };
}
