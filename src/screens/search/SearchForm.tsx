import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { SegmentedControl } from '@/components/SegmentedControl';
import { LIST_NAMES } from '@/lib/records';
import { changeScope, FILTERS_BY_SCOPE, validateSearchDraft } from '@/lib/searchQuery';
import { spacing } from '@/theme/tokens';

import { SearchStep } from './SearchStep';
import { SearchValueFields, type SearchDraftProps } from './SearchValueFields';

const FILTER_ICONS = { name: 'user', date: 'calendar', quantity: 'hash', tag: 'tag' } as const;

/** The three steps, scope, filter and value, and the Search button. */
export function SearchForm({ draft, onChange, onSubmit }: SearchDraftProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.form}>
      <SearchStep stepNumber={1} title={t('search.scopeStep')}>
        <SegmentedControl
          values={LIST_NAMES}
          selectedValue={draft.scope}
          getLabel={(scope) => t(`search.scopes.${scope}`)}
          onSelect={(scope) => onChange(changeScope(draft, scope))}
        />
      </SearchStep>

      <SearchStep stepNumber={2} title={t('search.filterStep')}>
        <View style={styles.filters}>
          {FILTERS_BY_SCOPE[draft.scope].map((filter) => (
            <Chip
              key={filter}
              icon={FILTER_ICONS[filter]}
              label={t(`search.filters.${filter}`)}
              isSelected={filter === draft.filter}
              onPress={() => onChange({ ...draft, filter })}
            />
          ))}
        </View>
      </SearchStep>

      {draft.filter && (
        <SearchStep stepNumber={3} title={t(`search.valueSteps.${draft.filter}`)}>
          <SearchValueFields draft={draft} onChange={onChange} onSubmit={onSubmit} />
        </SearchStep>
      )}

      <Button
        icon="search"
        label={t('search.title')}
        isDisabled={validateSearchDraft(draft).query === null}
        onPress={onSubmit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { paddingTop: spacing.lg, paddingBottom: spacing.md, gap: spacing.md },
  filters: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
