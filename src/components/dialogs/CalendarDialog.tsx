import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Calendar } from '../Calendar';
import { useDialogWidth } from './Dialog';
import { PickerDialog } from './PickerDialog';

interface CalendarDialogProps {
  title: string;
  day: Date | null;
  initialMonth: Date | null;
  /** Receives null when the user leaves the day blank. */
  onConfirm: (day: Date | null) => void;
  onDismiss: () => void;
}

export function CalendarDialog({
  title,
  day,
  initialMonth,
  onConfirm,
  onDismiss,
}: CalendarDialogProps): ReactElement {
  const { t } = useTranslation();
  const width = useDialogWidth();
  const [selectedDay, setSelectedDay] = useState(day);
  return (
    <PickerDialog
      title={title}
      onDone={() => onConfirm(selectedDay)}
      onDismiss={onDismiss}
      secondaryAction={{ label: t('calendar.leaveBlank'), onPress: () => onConfirm(null) }}
    >
      <Calendar
        width={width}
        selectedDay={selectedDay}
        initialMonth={initialMonth}
        onSelect={setSelectedDay}
      />
    </PickerDialog>
  );
}
