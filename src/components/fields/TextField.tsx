import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View, type TextInput as NativeTextInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { colors, radii } from '@/theme/tokens';

import { FieldMessage } from './FieldMessage';

export interface TextFieldProps extends Omit<
  TextInputProps,
  'label' | 'error' | 'ref' | 'onFocus'
> {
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
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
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
        // This also colors the focused label, for which `primary` has too little contrast.
        activeOutlineColor={colors.accent}
        selectionColor={colors.primary}
        outlineStyle={[styles.outline, isFocused && !error && styles.focusedOutline]}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={{ backgroundColor: colors[background] }}
        {...inputProps}
      />
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radii.control },
  focusedOutline: { borderColor: colors.primary },
});
