import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PickerField } from '@/components/fields/PickerField';
import { useDateFormat } from '@/i18n/useDateFormat';
import { useServices } from '@/services/Services';

/** The `time` field of the enclosing form, as an ISO string. */
export function FormTimeField(): ReactElement {
  const { t } = useTranslation();
  const { formatFullDateTime } = useDateFormat();
  const { DateTimePicker } = useServices();
  const { value, onChange } = useController<{ time: string }>({ name: 'time' }).field;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function confirmTime(time: Date): void {
    setIsPickerOpen(false);
    // Pickers drop the seconds, which must not turn an untouched time into an edit.
    if (formatFullDateTime(time) !== formatFullDateTime(value)) onChange(time.toISOString());
  }

  return (
    <>
      <PickerField
        label={t('records.time')}
        text={formatFullDateTime(value)}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          value={new Date(value)}
          onConfirm={confirmTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
