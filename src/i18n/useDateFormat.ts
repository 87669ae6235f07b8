import dayjs, { type Dayjs } from 'dayjs';
import 'dayjs/locale/zh-cn';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/hooks/useToday';

import type { Translations } from './en';

type Instant = string | number | Date;
type FormatName = keyof Translations['dates']['formats'];
type DayFormatName = 'day' | 'shortDay';

interface DateFormat {
  /** Converts to a dayjs value in the chosen language. */
  localize(instant: Instant): Dayjs;
  formatAs(instant: Instant, formatName: FormatName): string;
  /** `14:32` */
  formatTime(instant: Instant): string;
  /** `Today`, `Yesterday` or `Fri, Jan 8`, with the year if it is not the current one. */
  formatDay(instant: Instant): string;
  /** `Today, 14:32` or `Jan 8, 14:32`, with the year if it is not the current one. */
  formatShortDateTime(instant: Instant): string;
  /** Like `formatShortDateTime`, but never `Today` or `Yesterday`, so it fits in a sentence. */
  formatAbsoluteDateTime(instant: Instant): string;
  /** `Sun, Jan 10, 2027 · 14:32` */
  formatFullDateTime(instant: Instant): string;
}

export function useDateFormat(): DateFormat {
  const { t, i18n } = useTranslation();
  const today = dayjs(useToday());

  const localize = (instant: Instant): Dayjs =>
    dayjs(instant).locale(i18n.language === 'zh' ? 'zh-cn' : 'en');
  const formatAs = (instant: Instant, formatName: FormatName): string =>
    localize(instant).format(t(`dates.formats.${formatName}`));
  const formatTime = (instant: Instant): string => dayjs(instant).format('HH:mm');

  function formatAbsoluteDay(instant: Instant, formatName: DayFormatName): string {
    return formatAs(instant, today.isSame(instant, 'year') ? formatName : `${formatName}WithYear`);
  }

  function formatRelativeDay(instant: Instant, formatName: DayFormatName): string {
    if (today.isSame(instant, 'day')) return t('dates.today');
    if (today.subtract(1, 'day').isSame(instant, 'day')) return t('dates.yesterday');
    return formatAbsoluteDay(instant, formatName);
  }

  const appendTime = (day: string, instant: Instant): string =>
    t('dates.dayAndTime', { day, time: formatTime(instant) });

  return {
    localize,
    formatAs,
    formatTime,
    formatDay: (instant) => formatRelativeDay(instant, 'day'),
    formatShortDateTime: (instant) => appendTime(formatRelativeDay(instant, 'shortDay'), instant),
    formatAbsoluteDateTime: (instant) =>
      appendTime(formatAbsoluteDay(instant, 'shortDay'), instant),
    formatFullDateTime: (instant) => `${formatAs(instant, 'dayWithYear')} · ${formatTime(instant)}`,
  };
}
