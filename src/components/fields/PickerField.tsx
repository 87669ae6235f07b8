import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, maxFontScales, radii, sizes, spacing } from '@/theme/tokens';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface PickerFieldProps {
  label: string;
  text: string;
  isPlaceholder?: boolean;
  onPress: () => void;
  /** Replaces the calendar icon with a button that clears the value. */
  clearAction?: { label: string; onPress: () => void };
}

/** A button that is drawn like an outlined text field and opens a date picker. */
export function PickerField({
  label,
  text,
  isPlaceholder = false,
  onPress,
  clearAction,
}: PickerFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <Touchable label={`${label}, ${text}`} onPress={onPress} style={styles.button}>
        <View style={styles.content}>
          <Text
            color={isPlaceholder ? 'textMuted' : 'text'}
            maxFontSizeMultiplier={maxFontScales.control}
            style={styles.text}
          >
            {text}
          </Text>
          <View style={styles.icon}>
            {!clearAction && <Icon name="calendar" size={18} color={colors.textMuted} />}
          </View>
        </View>
      </Touchable>
      {clearAction && (
        <Touchable {...clearAction} style={[styles.icon, styles.clearButton]}>
          <Icon name="x" size={18} color={colors.textMuted} />
        </Touchable>
      )}
      <Text
        variant="caption"
        color="textMuted"
        aria-hidden
        maxFontSizeMultiplier={maxFontScales.control}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

// These match the geometry of Paper's outlined input.
const LABEL_OVERHANG = 6;
const FIELD_HEIGHT = 50;

const styles = StyleSheet.create({
  field: { paddingTop: LABEL_OVERHANG },
  button: { borderWidth: 1, borderColor: colors.inputOutline, borderRadius: radii.control },
  content: { flexDirection: 'row', minHeight: FIELD_HEIGHT - 2 },
  text: { flex: 1, alignSelf: 'center', paddingLeft: spacing.lg, paddingVertical: spacing.md },
  icon: { width: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  clearButton: {
    position: 'absolute',
    top: LABEL_OVERHANG,
    right: 0,
    bottom: 0,
    borderRadius: radii.control,
  },
  label: {
    position: 'absolute',
    top: -2,
    left: spacing.sm,
    paddingHorizontal: spacing.xs + 2,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
});
