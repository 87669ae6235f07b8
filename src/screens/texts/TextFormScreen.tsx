import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { createTextFormValues, textFormSchema, type TextFormValues } from '@/lib/forms/textForm';
import { MAX_LENGTHS } from '@/lib/limits';
import { countCodePoints } from '@/lib/text';
import type { ScreenProps } from '@/navigation/routes';
import { useRecord } from '@/stores/ledgerContext';
import { spacing } from '@/theme/tokens';

import { FormTextField } from '../forms/FormTextField';
import { FormTimeField } from '../forms/FormTimeField';
import { RecordFormScreen } from '../forms/RecordFormScreen';
import { useRecordForm } from '../forms/useRecordForm';
import { useRankedTags } from './useRankedTags';

/** At this share of the window, the field and its count fit above the keyboard. */
const BODY_HEIGHT_RATIO = 0.22;

/** Has a fixed height and scrolls inside, however long the text is. */
function BodyField(): ReactElement {
  const { t } = useTranslation();
  const height = useWindowDimensions().height * BODY_HEIGHT_RATIO;
  const length = countCodePoints(useWatch<TextFormValues, 'text'>({ name: 'text' }));
  return (
    <FormTextField
      name="text"
      kind="wrapping"
      label={t('texts.text')}
      isRequired
      hint={t('texts.characterCount', { length, maxLength: MAX_LENGTHS.text })}
      contentStyle={[styles.body, { height }]}
    />
  );
}

export function TextFormScreen({ route }: ScreenProps<'TextForm'>): ReactElement {
  const { t } = useTranslation();
  const { id } = route.params;
  const savedText = useRecord('texts', id);
  const form = useRecordForm(textFormSchema, () => createTextFormValues(savedText));
  const tags = useRankedTags();

  return (
    <RecordFormScreen listName="texts" id={id} form={form}>
      <FormTextField
        name="tag"
        label={t('texts.tag')}
        isRequired
        autoFocus={!id}
        nextName="text"
        suggestedLabels={tags}
      />
      <BodyField />
      <FormTimeField />
    </RecordFormScreen>
  );
}

const styles = StyleSheet.create({
  // Margins, unlike padding, keep scrolled text from running into the label and the outline.
  body: { marginVertical: spacing.md, paddingTop: 2, paddingBottom: 0 },
});
