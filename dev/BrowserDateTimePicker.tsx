import dayjs from 'dayjs';
import { useState, type CSSProperties, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Calendar } from '@/components/Calendar';
import { useDialogWidth } from '@/components/dialogs/Dialog';
import { PickerDialog } from '@/components/dialogs/PickerDialog';
import type { DateTimePickerProps } from '@/services/Services';
import { colors, radii, spacing } from '@/theme/tokens';

/** Stands in for the native date-time picker, which has no browser implementation. */
export function BrowserDateTimePicker({
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const width = useDialogWidth();
  const initialTime = dayjs(value).format('HH:mm');
  const [day, setDay] = useState(value);
  const [time, setTime] = useState(initialTime);

  return (
    <PickerDialog
      title={t('records.time')}
      onDone={() => onConfirm(new Date(`${dayjs(day).format('YYYY-MM-DD')}T${time}`))}
      onDismiss={onCancel}
    >
      <Calendar width={width} selectedDay={day} initialMonth={value} onSelect={setDay} />
      <input
        type="time"
        aria-label={t('records.time')}
        defaultValue={initialTime}
        onChange={(event) => setTime(event.target.value || initialTime)}
        style={timeInputStyle}
      />
    </PickerDialog>
  );
}

const timeInputStyle: CSSProperties = {
  padding: spacing.md,
  border: `1px solid ${colors.inputOutline}`,
  borderRadius: radii.control,
  background: colors.transparent,
  color: colors.text,
  font: '16px Roboto, system-ui, sans-serif',
};
