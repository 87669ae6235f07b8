import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Card as PaperCard } from 'react-native-paper';

import { colors, radii, spacing } from '@/theme/tokens';

/** The surface that cards, rows and controls share. */
export const CARD_SURFACE = {
  backgroundColor: colors.surface,
  borderColor: colors.border,
  borderWidth: 1,
  borderRadius: radii.card,
} as const;

interface CardProps extends PropsWithChildren {
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
}

export function Card({ style, contentStyle, children }: CardProps): ReactElement {
  return (
    <PaperCard mode="contained" style={[CARD_SURFACE, style]}>
      <PaperCard.Content style={[styles.content, contentStyle]}>{children}</PaperCard.Content>
    </PaperCard>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
