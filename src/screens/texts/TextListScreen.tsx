import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { groupTextsByTag } from '@/lib/tags';
import type { ScreenProps } from '@/navigation/routes';
import { useList } from '@/stores/ledgerContext';

import { RecordListScreen } from '../records/RecordListScreen';
import { TagFilter } from './TagFilter';
import { useRankedTags } from './useRankedTags';

export function TextListScreen({ route }: ScreenProps<'TextList'>): ReactElement {
  const { t } = useTranslation();
  const { records } = useList('texts');
  const tags = useRankedTags();
  const [selectedKey, setSelectedKey] = useState<string | null>(null);

  const selectedTag = tags.find((tag) => tag.key === selectedKey);
  // The selected tag has lost its last text.
  if (selectedKey !== null && !selectedTag) setSelectedKey(null);

  const items = useMemo(
    () => groupTextsByTag(records, selectedTag ? [selectedTag] : tags),
    [records, selectedTag, tags],
  );

  return (
    <RecordListScreen
      listName="texts"
      subtitle={`${t('texts.shortCount', { count: items.length })} · ${t('texts.copyHint')}`}
      items={items}
      filterKey={selectedKey}
      lastSave={route.params?.lastSave}
      onShowAll={() => setSelectedKey(null)}
      filterControl={
        <TagFilter
          tags={tags}
          textCount={records.length}
          selectedKey={selectedKey}
          onSelect={setSelectedKey}
        />
      }
    />
  );
}
