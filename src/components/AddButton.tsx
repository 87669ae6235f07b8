import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, GLOW_SHADOW, radii, sizes, spacing } from '@/theme/tokens';

import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface AddButtonProps {
  label: string;
  onPress: () => void;
}

/** The floating action button of a list. */
export function AddButton({ label, onPress }: AddButtonProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.glow, { bottom: insets.bottom + spacing.lg }]}>
      <Touchable label={label} onPress={onPress} style={styles.button}>
        <Gradient name="fab" style={styles.content}>
          <Icon name="plus" size={26} color={colors.text} />
        </Gradient>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: {
    position: 'absolute',
    right: spacing.lg,
    borderRadius: radii.round,
    boxShadow: GLOW_SHADOW,
  },
  button: { borderRadius: radii.round },
  content: { width: sizes.fab, height: sizes.fab, alignItems: 'center', justifyContent: 'center' },
});
