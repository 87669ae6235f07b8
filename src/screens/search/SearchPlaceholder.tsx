import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Message } from '@/components/Message';
import type { Translations } from '@/i18n/en';
import { validateSearchDraft, type SearchDraft } from '@/lib/searchQuery';
import { useList } from '@/stores/ledgerContext';
import { spacing } from '@/theme/tokens';

import { UnreadableListCard } from '../records/UnreadableListCard';

/** In a shorter window, the icon would push the text under it off the screen. */
const MIN_HEIGHT_FOR_ICON = 700;

function selectHint(draft: SearchDraft): keyof Translations['search']['hints'] {
  const { query, qtyMinError, qtyMaxError } = validateSearchDraft(draft);
  if (query) return 'ready';
  return qtyMinError || qtyMaxError ? 'invalid' : (draft.filter ?? 'filter');
}

interface SearchPlaceholderProps {
  draft: SearchDraft;
  hasSearched: boolean;
}

/** Explains why there are no results to show. */
export function SearchPlaceholder({ draft, hasSearched }: SearchPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  const { loadFailure } = useList(draft.scope);
  const hasRoomForIcon = useWindowDimensions().height >= MIN_HEIGHT_FOR_ICON;
  if (loadFailure) return <UnreadableListCard listName={draft.scope} loadFailure={loadFailure} />;

  const isRange = draft.filter === 'date' || draft.filter === 'quantity';
  return (
    <View style={hasRoomForIcon && styles.placeholder}>
      {hasSearched ? (
        <Message
          icon={hasRoomForIcon ? 'search' : undefined}
          title={t('search.noResultsTitle')}
          message={t(isRange ? 'search.noRangeResults' : 'search.noTextResults')}
        />
      ) : (
        <Message
          icon={hasRoomForIcon ? 'filter' : undefined}
          message={t(`search.hints.${selectHint(draft)}`)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { paddingTop: spacing.xxl },
});
