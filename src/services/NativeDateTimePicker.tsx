import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { useDialogWidth } from '@/components/dialogs/Dialog';
import { PickerDialog } from '@/components/dialogs/PickerDialog';
import { colors } from '@/theme/tokens';

import type { DateTimePickerProps } from './Services';

/** Android has no combined picker, so the date dialog is followed by the time dialog. */
function AndroidDateTimePicker({ value, onConfirm, onCancel }: DateTimePickerProps): null {
  const { t } = useTranslation();

  const openDialogs = useEffectEvent(() => {
    const sharedOptions = {
      positiveButton: { label: t('actions.done') },
      negativeButton: { label: t('actions.cancel') },
      onDismiss: onCancel,
      onError: onCancel,
    };
    const openTimeDialog = (day: Date): void =>
      DateTimePickerAndroid.open({
        ...sharedOptions,
        mode: 'time',
        is24Hour: true,
        value: day,
        onValueChange: (_event, dateTime) => onConfirm(dateTime),
      });
    DateTimePickerAndroid.open({
      ...sharedOptions,
      mode: 'date',
      value,
      onValueChange: (_event, day) => openTimeDialog(day),
    });
  });

  useEffect(() => openDialogs(), []);
  return null;
}

function IosDateTimePicker({ value, onConfirm, onCancel }: DateTimePickerProps): ReactElement {
  const { t, i18n } = useTranslation();
  const maxWidth = useDialogWidth();
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <PickerDialog
      title={t('records.time')}
      onDone={() => onConfirm(selectedValue)}
      onDismiss={onCancel}
    >
      <DateTimePicker
        testID="date-time-picker"
        mode="datetime"
        display="spinner"
        themeVariant="dark"
        textColor={colors.text}
        locale={i18n.language === 'zh' ? 'zh-Hans' : 'en'}
        value={selectedValue}
        onValueChange={(_event, dateTime) => setSelectedValue(dateTime)}
        style={[styles.wheels, { maxWidth }]}
      />
    </PickerDialog>
  );
}

export const NativeDateTimePicker =
  Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker;

const styles = StyleSheet.create({
  wheels: { alignSelf: 'center' },
});
