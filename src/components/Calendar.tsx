import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import CalendarPicker, { type DayStyles } from 'react-native-calendar-picker';

import { useToday } from '@/hooks/useToday';
import { useDateFormat } from '@/i18n/useDateFormat';
import { colors, radii, spacing, typography } from '@/theme/tokens';

import { RoundIcon } from './Icon';

/** The grid has fixed cells, so its text grows less than other text. */
const MAX_FONT_SCALE = 1.2;
/** The library's cell width as a share of the calendar's width. */
const CELL_WIDTH_RATIO = 50 / 375;
// Room for the longest month keeps the arrows still while the user pages through months.
const MAX_WEEK_COUNT = 6;
const HEADER_HEIGHT = 102;

interface CalendarProps {
  width: number;
  selectedDay: Date | null;
  /** A day of the month to show first. Null shows the current month. */
  initialMonth: Date | null;
  onSelect: (day: Date) => void;
}

/** A themed, translated month grid. Its month and year titles each open a chooser. */
export function Calendar({
  width,
  selectedDay,
  initialMonth,
  onSelect,
}: CalendarProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { localize } = useDateFormat();
  const today = useToday();
  const { fontScale } = useWindowDimensions();
  const [initialDate] = useState(() => initialMonth ?? new Date());

  const yearStart = localize(initialDate).startOf('year');
  const weekStart = yearStart.startOf('week');
  const isChinese = i18n.language === 'zh';
  const scaleCorrection = Math.min(1, MAX_FONT_SCALE / fontScale);
  const fontSize = typography.small.fontSize * scaleCorrection;
  const lineHeight = typography.small.lineHeight * scaleCorrection;
  const cellSize = width * CELL_WIDTH_RATIO;
  const getDayStyles = (day: Date): DayStyles => ({
    containerStyle: { height: cellSize },
    style: [styles.day, localize(day).isSame(today, 'day') && styles.today],
    textStyle: styles.unpadded,
  });

  return (
    <View style={{ minHeight: HEADER_HEIGHT + MAX_WEEK_COUNT * cellSize }}>
      <CalendarPicker
        width={width}
        initialDate={initialDate}
        selectedStartDate={selectedDay ?? undefined}
        onDateChange={onSelect}
        startFromMonday={weekStart.day() === 1}
        weekdays={Array.from({ length: 7 }, (_, index) => weekStart.add(index, 'day').format('dd'))}
        months={Array.from({ length: 12 }, (_, index) => yearStart.month(index).format('MMM'))}
        selectMonthTitle={t('calendar.selectMonth')}
        selectYearTitle={t('calendar.selectYear')}
        previousComponent={
          <View role="img" aria-label={t('calendar.previous')}>
            <RoundIcon name="chevron-left" />
          </View>
        }
        nextComponent={
          <View role="img" aria-label={t('calendar.next')}>
            <RoundIcon name="chevron-right" />
          </View>
        }
        todayBackgroundColor={colors.transparent}
        textStyle={[styles.text, { fontSize, lineHeight }]}
        todayTextStyle={styles.todayText}
        selectedDayStyle={styles.selectedDay}
        selectedDayTextStyle={styles.selectedDayText}
        monthTitleStyle={styles.title}
        yearTitleStyle={styles.title}
        monthYearHeaderWrapperStyle={isChinese && styles.yearFirst}
        dayLabelsWrapper={styles.weekdays}
        customDatesStyles={getDayStyles}
        customDayHeaderStyles={getWeekdayStyles}
      />
    </View>
  );
}

function getWeekdayStyles(): DayStyles {
  return { textStyle: [styles.weekday, styles.unpadded] };
}

const styles = StyleSheet.create({
  // In the month and year choosers, the text itself is the touch target.
  text: { color: colors.text, paddingVertical: spacing.md, paddingHorizontal: spacing.sm },
  unpadded: { paddingVertical: 0, paddingHorizontal: 0 },
  title: {
    fontWeight: '700',
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.tint,
    overflow: 'hidden',
  },
  yearFirst: { flexDirection: 'row-reverse' },
  weekdays: { borderTopWidth: 0, borderBottomWidth: 0 },
  weekday: { color: colors.textMuted },
  // The library fixes a day's width and height, but not its minimum size.
  day: { minWidth: '100%', minHeight: '100%' },
  today: { borderWidth: 1, borderColor: colors.primary },
  todayText: { color: colors.accent, fontWeight: '700' },
  selectedDay: { backgroundColor: colors.primaryFill },
  selectedDayText: { color: colors.text },
});
