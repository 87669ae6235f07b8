import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { shallow } from 'zustand/shallow';

import { GroupHeader } from '@/components/layout/GroupHeader';
import { Screen } from '@/components/layout/Screen';
import { formatMoney } from '@/lib/money';
import { isOrder, sumOrders } from '@/lib/orders';
import type { LedgerRecord, ListName } from '@/lib/records';
import { searchRecords } from '@/lib/search';
import {
  createSearchDraft,
  normalizeDateRange,
  validateSearchDraft,
  type SearchDraft,
  type SearchQuery,
} from '@/lib/searchQuery';
import type { ScreenProps } from '@/navigation/routes';
import { useList } from '@/stores/ledgerContext';

import { RecordList } from '../records/RecordList';
import { ScreenHeader } from '../records/ScreenHeader';
import { SearchForm } from './SearchForm';
import { SearchPlaceholder } from './SearchPlaceholder';

/** The space kept visible under the caret, for the field's error and the Search button. */
const FIELD_CLEARANCE = 120;

function ResultsScrollView(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView {...props} bottomOffset={FIELD_CLEARANCE} />;
}

interface ResultsHeaderProps {
  scope: ListName;
  results: LedgerRecord[];
}

function ResultsHeader({ scope, results }: ResultsHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { totalCents } = useMemo(() => sumOrders(results.filter(isOrder)), [results]);
  const total = t('search.resultTotal', { amount: formatMoney(totalCents) });
  return (
    <GroupHeader
      title={t('search.resultCount', { count: results.length })}
      summary={scope === 'texts' ? undefined : total}
    />
  );
}

export function SearchScreen({ route }: ScreenProps<'Search'>): ReactElement {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(() => createSearchDraft(route.params.scope));
  const [submittedQuery, setSubmittedQuery] = useState<SearchQuery | null>(null);
  const { records } = useList(draft.scope);
  const results = useMemo(
    () => (submittedQuery ? searchRecords(records, submittedQuery) : []),
    [records, submittedQuery],
  );

  /** Hides the results instead of searching again, so a keystroke never scans the records. */
  function editDraft(nextDraft: SearchDraft): void {
    if (shallow(nextDraft, draft)) return;
    setDraft(nextDraft);
    setSubmittedQuery(null);
  }

  function submitSearch(): void {
    Keyboard.dismiss();
    setDraft(normalizeDateRange(draft));
    setSubmittedQuery(validateSearchDraft(draft).query);
  }

  return (
    <Screen header={<ScreenHeader title={t('search.title')} />}>
      <RecordList
        listName={draft.scope}
        items={results}
        hasDayHeaders={false}
        renderScrollComponent={ResultsScrollView}
        ListHeaderComponent={
          <>
            <SearchForm draft={draft} onChange={editDraft} onSubmit={submitSearch} />
            {results.length > 0 && <ResultsHeader scope={draft.scope} results={results} />}
          </>
        }
        ListEmptyComponent={
          <SearchPlaceholder draft={draft} hasSearched={submittedQuery !== null} />
        }
      />
    </Screen>
  );
}
