import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useDateFormat } from '@/i18n/useDateFormat';
import type { ScreenProps } from '@/navigation/routes';
import { colors, spacing } from '@/theme/tokens';

import { RecordDetailScreen } from '../records/RecordDetailScreen';
import { useCopyText } from '../records/useCopyText';

export function TextDetailScreen({ route }: ScreenProps<'TextDetail'>): ReactElement {
  const { t } = useTranslation();
  const { formatFullDateTime } = useDateFormat();
  const copyText = useCopyText(t('texts.copied'));
  return (
    <RecordDetailScreen
      listName="texts"
      id={route.params.id}
      renderFooter={({ text }) => (
        <Button icon="copy" label={t('texts.copy')} onPress={() => copyText(text)} />
      )}
    >
      {({ tag, time, text }) => (
        <>
          <View style={styles.heading}>
            <Badge icon="tag" label={tag} isWrapping />
            <Text variant="small" color="textMuted">
              {formatFullDateTime(time)}
            </Text>
          </View>
          <Card>
            <Text selectable selectionColor={colors.primaryFill}>
              {text}
            </Text>
          </Card>
        </>
      )}
    </RecordDetailScreen>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
