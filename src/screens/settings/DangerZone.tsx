import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useAppNavigation } from '@/navigation/routes';
import { colors, spacing } from '@/theme/tokens';

import { DeleteAllDialog } from './DeleteAllDialog';

export function DangerZone(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <Card style={styles.card}>
      <View style={styles.warning}>
        <Icon name="alert-triangle" color={colors.error} />
        <Text variant="small" color="textMuted" style={styles.message}>
          {t('settings.dangerMessage')}
        </Text>
      </View>
      <Button
        variant="dangerOutline"
        icon="trash-2"
        label={t('settings.deleteAllData')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <DeleteAllDialog
          onCancel={() => setIsDialogOpen(false)}
          // Closing every other screen also discards the search query and the list filters.
          onDeleted={() => navigation.popToTop()}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.errorSurface, borderColor: colors.errorBorder },
  warning: { flexDirection: 'row', gap: spacing.md },
  message: { flex: 1 },
});
