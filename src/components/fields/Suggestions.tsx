import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Chip } from '../Chip';

interface SuggestionsProps {
  suggestions: string[];
  onSelect: (suggestion: string) => void;
}

/** One scrolling line of chips, so that it fits between a field and the keyboard. */
export function Suggestions({ suggestions, onSelect }: SuggestionsProps): ReactElement | null {
  if (suggestions.length === 0) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {suggestions.map((suggestion) => (
        <Chip key={suggestion} label={suggestion} onPress={() => onSelect(suggestion)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg, marginTop: -spacing.xs },
  chips: { paddingHorizontal: spacing.lg, gap: spacing.sm },
});
