import { fireEvent, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';

import { performAction, pressButton, pressElement } from './userActions';

const TIME_FIELD = /^Time, /;
const DISMISSAL = { action: 'dismissedAction' };

/** Makes Android's next date dialog select `day`, or be dismissed. It keeps the time of day. */
export function mockAndroidDateDialog(day: Date | 'dismiss'): void {
  NativeModules.RNCDatePicker.open.mockImplementationOnce(async ({ value }: { value: number }) => {
    if (day === 'dismiss') return DISMISSAL;
    const timestamp = new Date(value).setFullYear(day.getFullYear(), day.getMonth(), day.getDate());
    return { action: 'dateSetAction', timestamp, utcOffset: 0 };
  });
}

/** Makes Android's next time dialog select `time`, or be dismissed. It keeps the day. */
export function mockAndroidTimeDialog(time: Date | 'dismiss'): void {
  NativeModules.RNCTimePicker.open.mockImplementationOnce(async ({ value }: { value: number }) => {
    if (time === 'dismiss') return DISMISSAL;
    const timestamp = new Date(value).setHours(time.getHours(), time.getMinutes(), 0, 0);
    return { action: 'timeSetAction', timestamp, utcOffset: 0 };
  });
}

export function openTimePicker(): Promise<void> {
  return pressButton(TIME_FIELD);
}

export function turnIosWheels(time: Date): Promise<void> {
  const event = { nativeEvent: { timestamp: time.getTime(), utcOffset: 0 } };
  return performAction(() => fireEvent(screen.getByTestId('date-time-picker'), 'change', event));
}

/** Sets a form's time through the platform's own picker. */
export async function pickTime(time: Date): Promise<void> {
  if (Platform.OS === 'android') {
    mockAndroidDateDialog(time);
    mockAndroidTimeDialog(time);
    await openTimePicker();
  } else {
    await openTimePicker();
    await turnIosWheels(time);
    await pressButton('Done');
  }
}

export function openCalendar(field: 'From' | 'To'): Promise<void> {
  return pressButton(new RegExp(`^${field}, `));
}

/** Presses days, months, years or titles of the open calendar, which has no roles or labels. */
export async function pressCalendarTexts(...texts: string[]): Promise<void> {
  for (const text of texts) await pressElement(screen.getByText(text));
}

/** Opens the calendar of `field`, presses `texts` in it and confirms. */
export async function pickDay(field: 'From' | 'To', ...texts: string[]): Promise<void> {
  await openCalendar(field);
  await pressCalendarTexts(...texts);
  await pressButton('Done');
}
