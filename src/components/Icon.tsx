import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, tones, type Tone } from '@/theme/tokens';

export type IconName = keyof typeof Feather.glyphMap;

export const ICON_FONT = Feather.font;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the control that holds an icon carries the accessible name. */
export function Icon({ name, size = 20, color = colors.accent }: IconProps): ReactElement {
  return <Feather name={name} size={size} color={color} aria-hidden />;
}

interface RoundIconProps {
  name: IconName;
  tone?: Tone;
  diameter?: number;
}

export function RoundIcon({ name, tone = 'accent', diameter = 44 }: RoundIconProps): ReactElement {
  const { foreground, fill } = tones[tone];
  return (
    <View style={[styles.circle, { width: diameter, height: diameter, backgroundColor: fill }]}>
      <Icon name={name} size={Math.round(diameter * 0.46)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radii.round, alignItems: 'center', justifyContent: 'center' },
});
