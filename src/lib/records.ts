import { z } from 'zod';

import { purchaseSchema, savedTextSchema, shipmentSchema } from './recordSchemas';

export type Shipment = z.infer<typeof shipmentSchema>;
export type Purchase = z.infer<typeof purchaseSchema>;
export type SavedText = z.infer<typeof savedTextSchema>;

/** The name of each list, which is also its storage key. */
export const LIST_NAMES = ['shipments', 'purchases', 'texts'] as const;
export type ListName = (typeof LIST_NAMES)[number];

interface RecordTypes {
  shipments: Shipment;
  purchases: Purchase;
  texts: SavedText;
}
export type RecordOf<Name extends ListName> = RecordTypes[Name];
export type LedgerRecord = RecordOf<ListName>;

export const ID_FIELDS = { shipments: 'cid', purchases: 'jid', texts: 'wid' } as const;

/** The fields that a user edits; the store assigns the others. */
export type RecordFields<Name extends ListName> = Omit<
  RecordOf<Name>,
  'cid' | 'jid' | 'wid' | 'createdAt' | 'updatedAt'
>;

export const RECORD_SCHEMAS: { [Name in ListName]: z.ZodType<RecordOf<Name>, RecordOf<Name>> } = {
  shipments: z.compile(shipmentSchema),
  purchases: z.compile(purchaseSchema),
  texts: z.compile(savedTextSchema),
};

export function getRecordId(record: LedgerRecord): string {
  if ('cid' in record) return record.cid;
  return 'jid' in record ? record.jid : record.wid;
}

export function formatShortCode(id: string): string {
  return `#${id.slice(0, 8).toUpperCase()}`;
}
