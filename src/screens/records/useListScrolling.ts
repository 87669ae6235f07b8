import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';

import type { LastSave } from '@/navigation/routes';

import { getItemKey, type ListItem } from './RecordList';

export interface ListScrollingOptions {
  items: ListItem[];
  /** Identifies the selected filter. */
  filterKey: string | null;
  lastSave: LastSave | undefined;
  onShowAll: () => void;
}

function isIndexVisible(list: FlashListRef<ListItem>, index: number): boolean {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  return index >= startIndex && index <= endIndex;
}

/**
 * Returns the ref for a list that starts at the top under each filter and shows the record that a
 * form has just saved, calling `onShowAll` first if the filter hides that record.
 */
export function useListScrolling({
  items,
  filterKey,
  lastSave,
  onShowAll,
}: ListScrollingOptions): RefObject<FlashListRef<ListItem> | null> {
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const handledSaveRef = useRef(lastSave);
  const hiddenSaveRef = useRef<LastSave>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  useEffect(() => {
    if (!lastSave || lastSave === handledSaveRef.current) return;
    const index = items.findIndex((item) => getItemKey(item) === lastSave.id);
    if (index === -1) {
      // This effect runs again with the unfiltered items.
      hiddenSaveRef.current = lastSave;
      onShowAll();
      return;
    }

    handledSaveRef.current = lastSave;
    const list = listRef.current;
    // After a filter reset, the visible range still describes the previous items.
    if (list && (lastSave === hiddenSaveRef.current || !isIndexVisible(list, index))) {
      // scrollToIndex stops short of the bottom padding that clears the add button.
      if (index === items.length - 1) list.scrollToEnd({ animated: false });
      else void list.scrollToIndex({ index, viewPosition: 0.5, animated: false });
    }
  }, [items, lastSave, onShowAll]);

  return listRef;
}
