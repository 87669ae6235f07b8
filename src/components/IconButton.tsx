import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, sizes, type Tone } from '@/theme/tokens';

import { RoundIcon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
}

export function IconButton({ icon, label, onPress, tone }: IconButtonProps): ReactElement {
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <RoundIcon name={icon} tone={tone} diameter={sizes.touchTarget} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.round },
});
