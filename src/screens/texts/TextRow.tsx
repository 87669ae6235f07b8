import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { SplitRow } from '@/components/layout/SplitRow';
import { SwipeableRow, type RowControls } from '@/components/SwipeableRow';
import { Text } from '@/components/Text';
import { useDateFormat } from '@/i18n/useDateFormat';
import type { SavedText } from '@/lib/records';
import { createPreview } from '@/lib/text';

import { useCopyText } from '../records/useCopyText';

const PREVIEW_LINE_COUNT = 2;

interface TextRowProps extends RowControls {
  savedText: SavedText;
}

export function TextRow({ savedText, ...controls }: TextRowProps): ReactElement {
  const { t } = useTranslation();
  const copyText = useCopyText(t('texts.copied'));
  const time = useDateFormat().formatShortDateTime(savedText.time);
  const preview = createPreview(savedText.text, PREVIEW_LINE_COUNT);

  return (
    <SwipeableRow
      {...controls}
      label={[savedText.tag, preview, time].join(', ')}
      longPressAction={{ label: t('texts.copy'), onPress: () => copyText(savedText.text) }}
    >
      <SplitRow
        start={
          <View style={styles.tag}>
            <Badge icon="tag" label={savedText.tag} />
          </View>
        }
        end={
          <Text variant="caption" color="textMuted">
            {time}
          </Text>
        }
      />
      <Text numberOfLines={PREVIEW_LINE_COUNT}>{preview}</Text>
    </SwipeableRow>
  );
}

const styles = StyleSheet.create({
  tag: { flexDirection: 'row' },
});
