import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Suggestions } from '@/components/fields/Suggestions';
import { TextField, type TextFieldProps } from '@/components/fields/TextField';
import { suggestLabels, type Label } from '@/lib/labels';

/** The keyboard and layout for each kind of value. */
const INPUT_KINDS = {
  line: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  phone: { inputMode: 'tel' },
  amount: { inputMode: 'decimal', selectTextOnFocus: true },
  quantity: { inputMode: 'numeric', selectTextOnFocus: true },
  wrapping: { multiline: true },
} satisfies Record<string, Partial<TextFieldProps>>;

interface FormTextFieldProps extends TextFieldProps {
  name: string;
  kind?: keyof typeof INPUT_KINDS;
  /** The field that the return key moves to. Without it, a wrapping field takes line breaks. */
  nextName?: string;
  suggestedLabels?: Label[];
}

/** A text field bound to the enclosing form. */
export function FormTextField({
  name,
  kind = 'line',
  nextName,
  suggestedLabels,
  ...fieldProps
}: FormTextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { setFocus } = useFormContext();
  const { field, fieldState } = useController<Record<string, string>>({ name });
  const { ref, value, onChange, onBlur } = field;

  const returnKeyProps: Partial<TextFieldProps> = nextName
    ? {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        // An iOS number pad has no return key; this labels the button above it.
        inputAccessoryViewButtonLabel: t('actions.next'),
        onSubmitEditing: () => setFocus(nextName),
      }
    : {};

  return (
    <>
      <TextField
        {...INPUT_KINDS[kind]}
        {...returnKeyProps}
        {...fieldProps}
        ref={ref}
        value={value}
        error={fieldState.error?.message}
        onChangeText={onChange}
        // A field that is left empty is reported on Save, not as the focus passes through.
        onBlur={value === '' ? undefined : onBlur}
      />
      {suggestedLabels && (
        <Suggestions suggestions={suggestLabels(suggestedLabels, value)} onSelect={onChange} />
      )}
    </>
  );
}
