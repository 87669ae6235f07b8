import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { spacing } from '@/theme/tokens';

import { useRankedTags } from '../texts/useRankedTags';
import { HomeCard } from './HomeCard';

const TOP_TAG_COUNT = 3;

export function TextsCard(): ReactElement {
  const topTags = useRankedTags().slice(0, TOP_TAG_COUNT);
  return (
    <HomeCard listName="texts" footerLabel={topTags.map((tag) => tag.text).join(', ')}>
      {topTags.length > 0 && (
        <View style={styles.tags}>
          {topTags.map((tag) => (
            <Badge key={tag.key} icon="tag" label={tag.text} />
          ))}
        </View>
      )}
    </HomeCard>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
