import { useMemo } from 'react';

import type { Label } from '@/lib/labels';
import { rankTags } from '@/lib/tags';
import { useList } from '@/stores/ledgerContext';

/** Returns the tags of the saved texts, most used first. */
export function useRankedTags(): Label[] {
  const { records } = useList('texts');
  return useMemo(() => rankTags(records), [records]);
}
