import type { ListName, RecordOf } from '@/lib/records';

export type RecordLists = { [Name in ListName]: RecordOf<Name>[] };
