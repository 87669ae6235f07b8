import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { typography } from '@/theme/tokens';

import { Text, type TextProps } from './Text';

/** An upper bound on the width of a bold tabular digit, as a fraction of the font size. */
const DIGIT_WIDTH_RATIO = 0.62;
/** The screen margins plus the padding of a card. */
const HORIZONTAL_INSET = 80;

/** An amount or a count. It scales with the user's font size only as far as it fits on one line. */
export function Figure({
  variant = 'bodyStrong',
  style,
  children,
  ...props
}: TextProps & { children: string }): ReactElement {
  const availableWidth = useWindowDimensions().width - HORIZONTAL_INSET;
  const maxFontSize = availableWidth / (children.length * DIGIT_WIDTH_RATIO);
  const fontSize = Math.min(typography[variant].fontSize, maxFontSize);
  return (
    <Text
      {...props}
      variant={variant}
      maxFontSizeMultiplier={maxFontSize / fontSize}
      style={[styles.figure, { fontSize }, style]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  figure: { fontVariant: ['tabular-nums'] },
});
