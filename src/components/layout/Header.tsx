import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, maxFontScales, spacing } from '@/theme/tokens';

import { IconButton } from '../IconButton';
import { Text } from '../Text';

export interface HeaderProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** A form closes; every other screen goes back. */
  exit?: 'back' | 'close';
  onExit: () => void;
}

/** `children` are the buttons at the end of the header. */
export function Header({
  title,
  subtitle,
  exit = 'back',
  onExit,
  children,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={exit === 'back' ? 'arrow-left' : 'x'}
        label={t(`actions.${exit}`)}
        onPress={onExit}
      />
      <View style={styles.titles}>
        <Text variant="title" role="heading" maxFontSizeMultiplier={maxFontScales.chrome}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={maxFontScales.chrome}>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  titles: { flex: 1 },
});
