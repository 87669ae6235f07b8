import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Text } from '../Text';

interface FieldMessageProps {
  error?: string;
  hint?: string;
}

/** The line under a field: its error, which is announced when it appears, or else its hint. */
export function FieldMessage({ error, hint }: FieldMessageProps): ReactElement | null {
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  if (!error && !hint) return null;
  return (
    <Text
      variant="caption"
      color={error ? 'error' : 'textMuted'}
      role={error ? 'alert' : undefined}
      style={styles.message}
    >
      {error ?? hint}
    </Text>
  );
}

const styles = StyleSheet.create({
  message: { marginTop: spacing.xs, marginHorizontal: spacing.xs },
});
