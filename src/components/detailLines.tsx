import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing, typography } from '@/theme/tokens';

import { Figure } from './Figure';
import { Icon, type IconName } from './Icon';
import { SplitRow } from './layout/SplitRow';
import { Text } from './Text';

interface FigureLineProps {
  label: string;
  value: string;
  caption?: string;
  isEmphasized?: boolean;
}

/** A label and its amount or count. */
export function FigureLine({ label, value, caption, isEmphasized }: FigureLineProps): ReactElement {
  return (
    <View accessible>
      <SplitRow
        start={
          isEmphasized ? (
            <Text variant="bodyStrong">{label}</Text>
          ) : (
            <Text variant="small" color="textMuted">
              {label}
            </Text>
          )
        }
        end={<Figure variant={isEmphasized ? 'subtitle' : 'body'}>{value}</Figure>}
      />
      {caption !== undefined && (
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      )}
    </View>
  );
}

interface TextLineProps {
  icon: IconName;
  label: string;
  value: string;
}

/** An icon beside a label and the user's text. */
export function TextLine({ icon, label, value }: TextLineProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.textLine}>
      <View style={styles.icon}>
        <Icon name={icon} size={18} color={colors.accent} />
      </View>
      <View style={styles.texts}>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Text color={value ? 'text' : 'textMuted'} selectable>
          {value || t('orders.notEntered')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  textLine: { flexDirection: 'row', gap: spacing.md },
  icon: {
    height: typography.caption.lineHeight + typography.body.lineHeight,
    justifyContent: 'center',
  },
  texts: { flex: 1 },
});
