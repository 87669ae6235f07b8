import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { CARD_SURFACE } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Figure } from '@/components/Figure';
import { Gradient } from '@/components/Gradient';
import { Icon, RoundIcon } from '@/components/Icon';
import { SplitRow } from '@/components/layout/SplitRow';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatInteger } from '@/lib/integers';
import type { ListName } from '@/lib/records';
import { RECORD_ROUTES, useAppNavigation } from '@/navigation/routes';
import { useList } from '@/stores/ledgerContext';
import { colors, GLOW_SHADOW, radii, spacing } from '@/theme/tokens';

import { LIST_ICONS } from '../records/listIcons';

const ICON_TONES = { shipments: 'inverse', purchases: 'info', texts: 'success' } as const;

interface HomeCardProps extends PropsWithChildren {
  listName: ListName;
  isOnGradient?: boolean;
  /** What a screen reader says for `children`, the line under the count. */
  footerLabel?: string;
}

export function HomeCard({
  listName,
  isOnGradient = false,
  footerLabel,
  children,
}: HomeCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { records, loadFailure } = useList(listName);

  const title = t(`${listName}.title`);
  const count = formatInteger(records.length);
  const labelParts = loadFailure ? [title, t('home.unavailable')] : [title, count, footerLabel];
  const footer = loadFailure ? (
    <View style={styles.row}>
      <Badge
        icon="alert-triangle"
        tone="warning"
        label={t('home.unavailable')}
        isOnGradient={isOnGradient}
      />
    </View>
  ) : (
    children
  );

  const content = (
    <View style={styles.content}>
      <SplitRow
        minStartWidth={140}
        start={
          <View style={styles.row}>
            <RoundIcon name={LIST_ICONS[listName]} tone={ICON_TONES[listName]} />
            <View style={styles.titles}>
              <Text variant="subtitle">{title}</Text>
              <Text variant="small" color={isOnGradient ? 'text' : 'textMuted'}>
                {t(`${listName}.description`)}
              </Text>
            </View>
          </View>
        }
        end={
          <View style={styles.count}>
            <Figure variant={count.length > 3 ? 'headline' : 'display'}>
              {loadFailure ? '—' : count}
            </Figure>
            <Icon name="chevron-right" color={isOnGradient ? colors.text : colors.accent} />
          </View>
        }
      />
      {footer && <Divider color={isOnGradient ? 'gradientLine' : 'border'} />}
      {footer}
    </View>
  );

  return (
    <View style={[styles.frame, isOnGradient && styles.glow]}>
      <Touchable
        label={labelParts.filter(Boolean).join(', ')}
        onPress={() => navigation.navigate(RECORD_ROUTES[listName].list)}
        style={[!isOnGradient && CARD_SURFACE, styles.frame]}
      >
        {isOnGradient ? <Gradient name="card">{content}</Gradient> : content}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.panel },
  glow: { boxShadow: GLOW_SHADOW },
  content: { padding: spacing.lg, paddingVertical: spacing.xl, gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  count: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
