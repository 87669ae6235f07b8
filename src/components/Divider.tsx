import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors, type ColorName } from '@/theme/tokens';

export function Divider({ color = 'border' }: { color?: ColorName }): ReactElement {
  return <View style={{ height: 1, backgroundColor: colors[color] }} />;
}
