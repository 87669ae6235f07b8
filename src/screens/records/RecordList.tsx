import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useState, type ReactElement, type Ref } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { RowControls } from '@/components/SwipeableRow';
import type { DayHeader } from '@/lib/orders';
import { getRecordId, type LedgerRecord, type ListName } from '@/lib/records';
import { RECORD_ROUTES, useAppNavigation } from '@/navigation/routes';
import { sizes, spacing } from '@/theme/tokens';

import { DayHeaderRow } from '../orders/DayHeaderRow';
import { OrderRow } from '../orders/OrderRow';
import { TextRow } from '../texts/TextRow';
import { DeleteRecordDialog } from './DeleteRecordDialog';

export type ListItem = LedgerRecord | DayHeader;

export function getItemKey(item: ListItem): string {
  return 'dayStart' in item ? String(item.dayStart) : getRecordId(item);
}

function getItemType(item: ListItem): string {
  return 'dayStart' in item ? 'dayHeader' : 'record';
}

/** FlashList would otherwise keep a record that is added at the top out of view. */
const NO_SCROLL_ANCHORING = { disabled: true };

interface RecordListProps extends Pick<
  FlashListProps<ListItem>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'renderScrollComponent'
> {
  listName: ListName;
  items: ListItem[];
  /** False when `items` has no day headers, so that each order shows its own day. */
  hasDayHeaders?: boolean;
  ref?: Ref<FlashListRef<ListItem>>;
}

/** The virtualized rows of a list or of search results: tap to open, swipe to delete. */
export function RecordList({
  listName,
  items,
  hasDayHeaders = true,
  ...listProps
}: RecordListProps): ReactElement {
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const [openRowId, setOpenRowId] = useState<string | null>(null);
  const [recordToDelete, setRecordToDelete] = useState<LedgerRecord | null>(null);

  function createRowControls(record: LedgerRecord): RowControls {
    const id = getRecordId(record);
    return {
      isOpen: openRowId === id,
      onSwipeStart: () => setOpenRowId(id),
      onSwipeClose: () => setOpenRowId((currentId) => (currentId === id ? null : currentId)),
      onPress: () => {
        setOpenRowId(null);
        navigation.navigate(RECORD_ROUTES[listName].detail, { id });
      },
      onDelete: () => {
        setOpenRowId(null);
        setRecordToDelete(record);
      },
    };
  }

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if ('dayStart' in item) return <DayHeaderRow header={item} />;
    if ('wid' in item) return <TextRow savedText={item} {...createRowControls(item)} />;
    return <OrderRow order={item} isDayShown={!hasDayHeaders} {...createRowControls(item)} />;
  }

  return (
    <>
      <FlashList
        {...listProps}
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        indicatorStyle="white"
        onScrollBeginDrag={() => setOpenRowId(null)}
        contentContainerStyle={{
          paddingHorizontal: spacing.lg,
          paddingBottom: insets.bottom + sizes.bottomActions,
        }}
      />
      {recordToDelete && (
        <DeleteRecordDialog
          listName={listName}
          record={recordToDelete}
          onCancel={() => setRecordToDelete(null)}
          onDeleted={() => setRecordToDelete(null)}
        />
      )}
    </>
  );
}
