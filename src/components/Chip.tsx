import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip as PaperChip } from 'react-native-paper';

import { formatInteger } from '@/lib/integers';
import { colors, radii, sizes, spacing } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Follows the label in a lighter weight, so that it does not read as part of it. */
  count?: number;
  isSelected?: boolean;
}

export function Chip({ label, onPress, icon, count, isSelected = false }: ChipProps): ReactElement {
  const color = isSelected ? colors.text : colors.accent;
  const countText = count === undefined ? '' : ` ${formatInteger(count)}`;
  return (
    <PaperChip
      mode="outlined"
      compact
      accessibilityLabel={label + countText}
      selected={isSelected}
      showSelectedCheck={false}
      icon={
        icon &&
        (() => (
          <View style={styles.icon}>
            <Icon name={icon} size={14} color={color} />
          </View>
        ))
      }
      rippleColor={colors.pressed}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selectedChip]}
      textStyle={[styles.label, { color }]}
    >
      {label}
      <Text variant="caption" color={isSelected ? 'text' : 'textMuted'}>
        {countText}
      </Text>
    </PaperChip>
  );
}

const styles = StyleSheet.create({
  chip: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.round,
    minWidth: sizes.touchTarget,
  },
  selectedChip: { backgroundColor: colors.primaryFill, borderColor: colors.primaryFill },
  icon: { marginLeft: spacing.xs },
  // With the 20-point line, these margins make the chip a 44-point touch target.
  label: { marginVertical: spacing.md, fontWeight: '600' },
});
