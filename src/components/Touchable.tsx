import type { ReactElement } from 'react';
import { TouchableRipple, type TouchableRippleProps } from 'react-native-paper';

import { colors } from '@/theme/tokens';

interface TouchableProps extends Omit<TouchableRippleProps, 'aria-label'> {
  /** The accessible name. */
  label: string;
}

/** The base of every control: press feedback, clipped to the border radius, and a name. */
export function Touchable({ label, role = 'button', ...props }: TouchableProps): ReactElement {
  return (
    <TouchableRipple
      borderless
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      role={role}
      aria-label={label}
      {...props}
    />
  );
}
