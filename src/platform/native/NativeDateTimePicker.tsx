import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { uses24HourClock } from 'react-native-localize';
import type { DateTimePickerProps } from '../dateTimePicker';

/** Android has no combined picker, so the date dialog is followed by the time dialog. */
function AndroidDialogs({ value, minimumDate, onChange, onClose }: DateTimePickerProps) {
  function openTimeDialog(date: Date): void {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: date,
      is24Hour: uses24HourClock(),
      onDismiss: onClose,
      onValueChange(_event, dateTime) {
        onChange(dateTime);
        onClose();
      },
    });
  }

  const openDateDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      minimumDate,
      onDismiss: onClose,
      onValueChange: (_event, date) => openTimeDialog(date),
    }),
  );
  useEffect(() => openDateDialog(), []);

  return null;
}

export function NativeDateTimePicker(props: DateTimePickerProps) {
  if (Platform.OS === 'android') {
    return <AndroidDialogs {...props} />;
  }
  return (
    <DateTimePicker
      mode="datetime"
      display="spinner"
      themeVariant="dark"
      accessibilityLabel={props.label}
      value={props.value}
      minimumDate={props.minimumDate}
      onValueChange={(_event, date) => props.onChange(date)}
    />
  );
}
