import type { ReactElement } from 'react';
import { PixelRatio, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colors, typography, type ColorName, type TextVariant } from '@/theme/tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...props
}: TextProps): ReactElement {
  // Android applies `maxFontSizeMultiplier` to the font size but not to the line height.
  const isScaleCapped = PixelRatio.getFontScale() > (props.maxFontSizeMultiplier ?? Infinity);
  return (
    <NativeText
      {...props}
      style={[
        typography[variant],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        isScaleCapped && { lineHeight: undefined },
        style,
      ]}
    />
  );
}
