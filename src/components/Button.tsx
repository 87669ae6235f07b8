import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, maxFontScales, radii, sizes, spacing } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'primaryFill', border: 'transparent', content: 'text' },
  outline: { fill: 'transparent', border: 'border', content: 'accent' },
  danger: { fill: 'errorFill', border: 'transparent', content: 'text' },
  dangerOutline: { fill: 'transparent', border: 'errorBorder', content: 'error' },
  disabled: { fill: 'disabledFill', border: 'transparent', content: 'textMuted' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Exclude<keyof typeof VARIANTS, 'disabled'>;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Paper's button truncates its label at large font sizes; this label wraps. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const { fill, border, content } = VARIANTS[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      aria-busy={isBusy}
      style={[styles.button, { backgroundColor: colors[fill], borderColor: colors[border] }, style]}
    >
      <View style={styles.content}>
        {isBusy && <ActivityIndicator color={colors[content]} aria-hidden />}
        {icon && !isBusy && <Icon name={icon} size={18} color={colors[content]} />}
        <Text
          variant="bodyStrong"
          color={content}
          isCentered
          maxFontSizeMultiplier={maxFontScales.control}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1 },
});
