import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip as PaperChip } from 'react-native-paper';

import { colors, radii, spacing } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isSelected?: boolean;
}

export function Chip({ label, onPress, icon, isSelected = false }: ChipProps): ReactElement {
  const color = isSelected ? colors.text : colors.accent;
  return (
    <PaperChip
      mode="outlined"
      accessibilityLabel={label}
      selected={isSelected}
      showSelectedCheck={false}
      icon={icon && (() => <Icon name={icon} size={14} color={color} />)}
      rippleColor={colors.pressed}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selectedChip]}
      textStyle={[styles.label, { color }]}
    >
      {label}
    </PaperChip>
  );
}

const styles = StyleSheet.create({
  chip: { backgroundColor: colors.surface, borderColor: colors.border, borderRadius: radii.round },
  selectedChip: { backgroundColor: colors.primaryFill, borderColor: colors.primaryFill },
  // With the 20-point line, these margins make the chip a 44-point touch target.
  label: { marginVertical: spacing.md },
});
