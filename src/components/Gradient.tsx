import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { gradients } from '@/theme/tokens';

interface GradientProps extends PropsWithChildren {
  name: keyof typeof gradients;
  style?: StyleProp<ViewStyle>;
}

export function Gradient({ name, ...props }: GradientProps): ReactElement {
  return <LinearGradient colors={gradients[name]} start={[0, 0]} end={[1, 1]} {...props} />;
}
