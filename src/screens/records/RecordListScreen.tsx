import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton } from '@/components/AddButton';
import { IconButton } from '@/components/IconButton';
import { Screen, ScrollScreen } from '@/components/layout/Screen';
import { MessageCard } from '@/components/Message';
import type { ListName } from '@/lib/records';
import { RECORD_ROUTES, useAppNavigation } from '@/navigation/routes';
import { useList } from '@/stores/ledgerContext';

import { LIST_ICONS } from './listIcons';
import { RecordList } from './RecordList';
import { ScreenHeader } from './ScreenHeader';
import { UnreadableListCard } from './UnreadableListCard';
import { useListScrolling, type ListScrollingOptions } from './useListScrolling';

interface RecordListScreenProps extends ListScrollingOptions {
  listName: ListName;
  subtitle: string;
  filterControl: ReactElement;
  /** Shown when the list has records but the filter hides them all. */
  filterEmptyState?: ReactElement;
}

/** What the three lists share: the header, the unreadable and empty states, rows and Add. */
export function RecordListScreen({
  listName,
  subtitle,
  filterControl,
  filterEmptyState,
  ...scrollingOptions
}: RecordListScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { records, loadFailure } = useList(listName);
  const listRef = useListScrolling(scrollingOptions);

  const title = t(`${listName}.title`);
  const addAction = {
    label: t(`${listName}.add`),
    onPress: () => navigation.navigate(RECORD_ROUTES[listName].form, {}),
  };

  if (loadFailure) {
    return (
      <ScrollScreen isCentered header={<ScreenHeader title={title} />}>
        <UnreadableListCard listName={listName} loadFailure={loadFailure} />
      </ScrollScreen>
    );
  }

  return (
    <>
      {records.length === 0 ? (
        <ScrollScreen
          isCentered
          header={<ScreenHeader title={title} subtitle={t('records.count', { count: 0 })} />}
        >
          <MessageCard
            icon={LIST_ICONS[listName]}
            title={t(`${listName}.emptyTitle`)}
            message={t(`${listName}.emptyMessage`)}
            action={{ ...addAction, icon: 'plus' }}
          />
        </ScrollScreen>
      ) : (
        <Screen>
          <ScreenHeader title={title} subtitle={subtitle}>
            <IconButton
              icon="search"
              label={t('search.title')}
              onPress={() => navigation.navigate('Search', { scope: listName })}
            />
          </ScreenHeader>
          {filterControl}
          <RecordList
            ref={listRef}
            listName={listName}
            items={scrollingOptions.items}
            ListEmptyComponent={filterEmptyState}
          />
        </Screen>
      )}
      <AddButton {...addAction} />
    </>
  );
}
