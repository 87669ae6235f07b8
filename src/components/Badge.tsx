import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, tones, type Tone } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  icon: IconName;
  label: string;
  tone?: Tone;
  /** Darkens the fill, which keeps the label's contrast over the card gradient. */
  isOnGradient?: boolean;
  /** Shows a long label in full instead of on one line. */
  isWrapping?: boolean;
}

export function Badge({
  icon,
  label,
  tone = 'accent',
  isOnGradient,
  isWrapping,
}: BadgeProps): ReactElement {
  const { foreground, fill } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: isOnGradient ? colors.gradientBadge : fill }]}>
      <Icon name={icon} size={12} color={foreground} />
      <Text
        variant="badge"
        numberOfLines={isWrapping ? undefined : 1}
        style={[styles.label, { color: foreground }]}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
  },
  label: { flexShrink: 1, minWidth: 0 },
});
