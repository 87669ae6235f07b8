import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CARD_SURFACE } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ScrollScreen } from '@/components/layout/Screen';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useToday } from '@/hooks/useToday';
import { useDateFormat } from '@/i18n/useDateFormat';
import { useAppNavigation } from '@/navigation/routes';
import { useLedger } from '@/stores/ledgerContext';
import { colors, maxFontScales, radii, sizes, spacing } from '@/theme/tokens';

import { LoadingCards } from './LoadingCards';
import { LoadNotice } from './LoadNotice';
import { OrdersCard } from './OrdersCard';
import { TextsCard } from './TextsCard';

/** No other screen can be opened until the lists have loaded, so only Home has a loading state. */
export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useDateFormat().formatAs(useToday(), 'longDay');
  const isLoaded = useLedger((state) => state.loadPhase === 'done');

  return (
    <ScrollScreen>
      <View style={styles.heading}>
        <View style={styles.titles}>
          <Text variant="headline" role="heading" maxFontSizeMultiplier={maxFontScales.control}>
            {t('appName')}
          </Text>
          <Text variant="small" color="textMuted">
            {today}
          </Text>
        </View>
        {isLoaded && (
          <IconButton
            icon="settings"
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        )}
      </View>

      {isLoaded ? (
        <>
          <Touchable
            label={t('search.title')}
            onPress={() => navigation.navigate('Search', { scope: 'shipments' })}
            style={styles.search}
          >
            <View style={styles.searchContent}>
              <Icon name="search" color={colors.textMuted} />
              <Text color="textMuted">{t('search.title')}</Text>
            </View>
          </Touchable>
          <LoadNotice />
          <OrdersCard listName="shipments" />
          <OrdersCard listName="purchases" />
          <TextsCard />
        </>
      ) : (
        <LoadingCards />
      )}

      <View style={styles.privacyNote}>
        <Icon name="lock" size={12} color={colors.textMuted} />
        <Text variant="caption" color="textMuted" style={styles.privacyText}>
          {t('home.storedLocally')}
        </Text>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.xs },
  titles: { flex: 1 },
  search: { ...CARD_SURFACE, borderRadius: radii.control },
  searchContent: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
  },
  privacyNote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: 'auto',
    paddingTop: spacing.sm,
  },
  privacyText: { flexShrink: 1 },
});
