/** The package ships no types. These are the props that the app uses. */
declare module 'react-native-calendar-picker' {
  import type { ComponentType, ReactNode } from 'react';
  import type { StyleProp, TextStyle, ViewStyle } from 'react-native';

  export interface DayStyles {
    containerStyle?: StyleProp<ViewStyle>;
    style?: StyleProp<ViewStyle>;
    textStyle?: StyleProp<TextStyle>;
  }

  interface CalendarPickerProps {
    width: number;
    initialDate: Date;
    selectedStartDate?: Date;
    onDateChange: (date: Date) => void;
    startFromMonday: boolean;
    weekdays: string[];
    months: string[];
    selectMonthTitle: string;
    selectYearTitle: string;
    previousComponent: ReactNode;
    nextComponent: ReactNode;
    todayBackgroundColor: string;
    textStyle: StyleProp<TextStyle>;
    todayTextStyle: StyleProp<TextStyle>;
    selectedDayStyle: StyleProp<ViewStyle>;
    selectedDayTextStyle: StyleProp<TextStyle>;
    monthTitleStyle: StyleProp<TextStyle>;
    yearTitleStyle: StyleProp<TextStyle>;
    monthYearHeaderWrapperStyle: StyleProp<ViewStyle>;
    dayLabelsWrapper: StyleProp<ViewStyle>;
    customDatesStyles: (date: Date) => DayStyles;
    customDayHeaderStyles: () => DayStyles;
  }

  const CalendarPicker: ComponentType<CalendarPickerProps>;
  export default CalendarPicker;
}
