import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/fields/TextField';
import { Columns } from '@/components/layout/Columns';
import { useInputErrorText } from '@/i18n/useInputErrorText';
import { validateSearchDraft, type SearchDraft } from '@/lib/searchQuery';

import { DayField } from './DayField';

export interface SearchDraftProps {
  draft: SearchDraft;
  onChange: (draft: SearchDraft) => void;
  onSubmit: () => void;
}

/** The inputs of the chosen filter. */
export function SearchValueFields({ draft, onChange, onSubmit }: SearchDraftProps): ReactElement {
  const { t } = useTranslation();
  const getErrorText = useInputErrorText();
  const returnKeyProps = {
    returnKeyType: 'search',
    inputAccessoryViewButtonLabel: t('search.title'),
    onSubmitEditing: onSubmit,
  } as const;

  if (draft.filter === 'date') {
    return (
      <Columns minColumnWidth={160}>
        <DayField
          label={t('search.dateFrom')}
          day={draft.dateFrom}
          otherDay={draft.dateTo}
          onChange={(dateFrom) => onChange({ ...draft, dateFrom })}
        />
        <DayField
          label={t('search.dateTo')}
          day={draft.dateTo}
          otherDay={draft.dateFrom}
          onChange={(dateTo) => onChange({ ...draft, dateTo })}
        />
      </Columns>
    );
  }

  if (draft.filter === 'quantity') {
    const { qtyMinError, qtyMaxError } = validateSearchDraft(draft);
    return (
      <Columns minColumnWidth={120}>
        <TextField
          {...returnKeyProps}
          label={t('search.minimum')}
          inputMode="numeric"
          value={draft.qtyMin}
          error={getErrorText(qtyMinError)}
          onChangeText={(qtyMin) => onChange({ ...draft, qtyMin })}
        />
        <TextField
          {...returnKeyProps}
          label={t('search.maximum')}
          inputMode="numeric"
          value={draft.qtyMax}
          error={getErrorText(qtyMaxError)}
          onChangeText={(qtyMax) => onChange({ ...draft, qtyMax })}
        />
      </Columns>
    );
  }

  return (
    <TextField
      {...returnKeyProps}
      label={t(`search.textLabels.${draft.scope}`)}
      autoFocus
      autoCapitalize="none"
      autoCorrect={false}
      value={draft.text}
      onChangeText={(text) => onChange({ ...draft, text })}
    />
  );
}
