import type { ReactElement, Ref } from 'react';
import { StyleSheet, View, type TextInput as NativeTextInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { colors, radii } from '@/theme/tokens';

import { FieldMessage } from './FieldMessage';

export interface TextFieldProps extends Omit<TextInputProps, 'label' | 'error' | 'ref'> {
  label: string;
  isRequired?: boolean;
  error?: string;
  hint?: string;
  /** The color behind the field. The floating label covers the outline with it. */
  background?: 'background' | 'surface';
  ref?: Ref<NativeTextInput>;
}

export function TextField({
  label,
  isRequired = false,
  error,
  hint,
  background = 'background',
  ...inputProps
}: TextFieldProps): ReactElement {
  return (
    <View>
      <TextInput
        mode="outlined"
        label={isRequired ? `${label} *` : label}
        aria-label={label}
        accessibilityHint={error ?? hint}
        error={error !== undefined}
        keyboardAppearance="dark"
        autoComplete="off"
        // Paper colors the focused label and outline alike; `primary` is too dark for small text.
        activeOutlineColor={colors.accent}
        selectionColor={colors.primary}
        outlineStyle={styles.outline}
        style={{ backgroundColor: colors[background] }}
        {...inputProps}
      />
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radii.control },
});
