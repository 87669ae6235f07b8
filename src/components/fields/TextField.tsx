import { useState, type ReactElement, type Ref } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type TextInput as NativeTextInput,
} from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { colors, radii } from '@/theme/tokens';

import { Text } from '../Text';
import { FieldMessage } from './FieldMessage';

/** Paper clips its floating label 6 points above the label's center. */
const MAX_FLOATING_LABEL_SCALE = 1.1;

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
  const isLabelFloating = useWindowDimensions().fontScale <= MAX_FLOATING_LABEL_SCALE;
  const labelText = isRequired ? `${label} *` : label;
  return (
    <View>
      {!isLabelFloating && (
        <Text variant="caption" color={error ? 'error' : 'textMuted'} aria-hidden>
          {labelText}
        </Text>
      )}
      <TextInput
        mode="outlined"
        label={isLabelFloating ? labelText : undefined}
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
