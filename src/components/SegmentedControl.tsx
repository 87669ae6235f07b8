import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, maxFontScales, radii, sizes, spacing } from '@/theme/tokens';

import { CARD_SURFACE } from './Card';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TRACK_PADDING = 2;
const MIN_SEGMENT_WIDTH = 88;

interface SegmentedControlProps<Value> {
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  values,
  selectedValue,
  getLabel,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  const flexBasis = useWindowDimensions().fontScale > 1 ? 'auto' : MIN_SEGMENT_WIDTH;
  return (
    <View role="radiogroup" style={styles.track}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            label={getLabel(value)}
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={[styles.segment, { flexBasis }, isSelected && styles.selectedSegment]}
          >
            <Text
              variant="smallStrong"
              color={isSelected ? 'text' : 'textMuted'}
              isCentered
              maxFontSizeMultiplier={maxFontScales.chrome}
            >
              {getLabel(value)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    ...CARD_SURFACE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: radii.control,
  },
  segment: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control - TRACK_PADDING,
  },
  selectedSegment: { backgroundColor: colors.primaryFill },
});
