import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, type ColorName } from '@/theme/tokens';

import { Text } from '../Text';

interface SectionTitleProps {
  title: string;
  color?: ColorName;
}

export function SectionTitle({ title, color = 'accent' }: SectionTitleProps): ReactElement {
  return (
    <Text variant="smallStrong" role="heading" color={color} style={styles.title}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { marginLeft: spacing.xs, marginTop: spacing.xs, marginBottom: -spacing.xs },
});
