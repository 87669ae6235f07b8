import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/theme/tokens';

interface SplitRowProps {
  start: ReactNode;
  end: ReactNode;
  /** The width, before font scaling, below which `end` moves to its own line. */
  minStartWidth?: number;
  align?: 'center' | 'flex-start';
}

/** Two sides of one line. `start` gives way first, so an amount in `end` is never truncated. */
export function SplitRow({
  start,
  end,
  minStartWidth = 88,
  align = 'center',
}: SplitRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.row, { alignItems: align }]}>
      <View style={[styles.start, { flexBasis: minStartWidth * fontScale }]}>{start}</View>
      <View style={styles.end}>{end}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  start: { flexGrow: 1, flexShrink: 1 },
  // Yoga ignores the flexBasis of a row's only flexible child, so `end` is flexible too.
  end: { maxWidth: '100%', flexShrink: 1 },
});
