import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { CARD_SURFACE } from '@/components/Card';
import { Text } from '@/components/Text';
import { LIST_NAMES } from '@/lib/records';
import { colors, radii, sizes, spacing } from '@/theme/tokens';

/** Stands in for the search bar and the three cards while the lists load. */
export function LoadingCards(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('home.loading')} style={styles.container}>
      <View style={styles.status}>
        <ActivityIndicator color={colors.accent} aria-hidden />
        <Text color="textMuted">{t('home.loading')}</Text>
      </View>
      {LIST_NAMES.map((name) => (
        <View key={name} style={styles.card}>
          <View style={[styles.placeholder, styles.icon]} />
          <View style={styles.lines}>
            <View style={[styles.placeholder, styles.title]} />
            <View style={[styles.placeholder, styles.description]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
  },
  card: {
    ...CARD_SURFACE,
    flexDirection: 'row',
    gap: spacing.md,
    height: 144,
    padding: spacing.lg,
    paddingVertical: spacing.xl,
    borderRadius: radii.panel,
  },
  lines: { flex: 1, gap: spacing.sm, paddingTop: spacing.xs },
  placeholder: { borderRadius: radii.round, backgroundColor: colors.surfaceRaised },
  icon: { width: sizes.touchTarget, height: sizes.touchTarget },
  title: { width: '45%', height: spacing.lg },
  description: { width: '65%', height: spacing.md },
});
