import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { colors, maxFontScales, radii, spacing } from '@/theme/tokens';

interface SearchStepProps extends PropsWithChildren {
  stepNumber: number;
  title: string;
}

export function SearchStep({ stepNumber, title, children }: SearchStepProps): ReactElement {
  return (
    <View style={styles.step}>
      <View accessible role="heading" style={styles.heading}>
        <View style={styles.number}>
          <Text variant="badge" color="accent" maxFontSizeMultiplier={maxFontScales.chrome}>
            {stepNumber}
          </Text>
        </View>
        <Text variant="smallStrong" color="accent">
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  number: {
    width: spacing.xxl,
    height: spacing.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.tint,
  },
});
