import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Chip } from '@/components/Chip';
import type { Label } from '@/lib/labels';
import { spacing } from '@/theme/tokens';

interface TagFilterProps {
  tags: Label[];
  textCount: number;
  /** Null selects All. */
  selectedKey: string | null;
  onSelect: (key: string | null) => void;
}

export function TagFilter({
  tags,
  textCount,
  selectedKey,
  onSelect,
}: TagFilterProps): ReactElement {
  const { t } = useTranslation();

  const renderChip = (key: string | null, text: string, count: number): ReactElement => (
    <Chip
      label={text}
      count={count}
      isSelected={key === selectedKey}
      onPress={() => onSelect(key)}
    />
  );

  return (
    <FlatList
      horizontal
      data={tags}
      ListHeaderComponent={renderChip(null, t('records.all'), textCount)}
      renderItem={({ item }) => renderChip(item.key, item.text, item.count)}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.chips}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0 },
  chips: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: spacing.sm },
});
