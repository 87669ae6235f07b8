import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { colors, radii, sizes, spacing } from '@/theme/tokens';

import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, because a switch alone is under the minimum touch target. */
export function SwitchRow({ label, description, value, onChange }: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={description}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.touchable}
    >
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text>{label}</Text>
          {description !== undefined && (
            <Text variant="caption" color="textMuted">
              {description}
            </Text>
          )}
        </View>
        <View aria-hidden style={styles.switch}>
          <Switch
            value={value}
            color={colors.text}
            thumbColor={colors.text}
            trackColor={{ true: colors.primaryFill, false: colors.switchTrack }}
            ios_backgroundColor={colors.switchTrack}
          />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Extends the touch target into the padding of the enclosing card.
  touchable: { margin: -spacing.sm, paddingHorizontal: spacing.sm, borderRadius: radii.badge },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.button },
  texts: { flex: 1 },
  switch: { pointerEvents: 'none' },
});
