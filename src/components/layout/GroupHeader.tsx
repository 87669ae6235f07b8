import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Figure } from '../Figure';
import { Text } from '../Text';
import { SplitRow } from './SplitRow';

interface GroupHeaderProps {
  title: string;
  summary?: string;
}

/** The line above a group of rows, with the group's sum. */
export function GroupHeader({ title, summary }: GroupHeaderProps): ReactElement {
  return (
    <View accessible role="heading" style={styles.header}>
      <SplitRow
        start={<Text variant="smallStrong">{title}</Text>}
        end={
          summary !== undefined && (
            <Figure variant="caption" color="textMuted">
              {summary}
            </Figure>
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
