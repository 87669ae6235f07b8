import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarDialog } from '@/components/dialogs/CalendarDialog';
import { PickerField } from '@/components/fields/PickerField';
import { useDateFormat } from '@/i18n/useDateFormat';

interface DayFieldProps {
  label: string;
  day: Date | null;
  /** The other end of the range. The calendar opens at its month while `day` is blank. */
  otherDay: Date | null;
  onChange: (day: Date | null) => void;
}

/** One end of the date range. */
export function DayField({ label, day, otherDay, onChange }: DayFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatAs } = useDateFormat();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  function confirmDay(selectedDay: Date | null): void {
    setIsCalendarOpen(false);
    onChange(selectedDay);
  }

  const clearAction = { label: t('search.clearField', { label }), onPress: () => onChange(null) };
  return (
    <>
      <PickerField
        label={label}
        text={day ? formatAs(day, 'rangeEnd') : t('search.anyDay')}
        isPlaceholder={!day}
        clearAction={day ? clearAction : undefined}
        onPress={() => setIsCalendarOpen(true)}
      />
      {isCalendarOpen && (
        <CalendarDialog
          title={label}
          day={day}
          initialMonth={day ?? otherDay}
          onConfirm={confirmDay}
          onDismiss={() => setIsCalendarOpen(false)}
        />
      )}
    </>
  );
}
