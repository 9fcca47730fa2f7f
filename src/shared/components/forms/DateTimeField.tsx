import clsx from 'clsx';
import { useState } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import { getPlatform } from '../../../platform/platform';
import { formatDayAndTime } from '../../format/time';
import { Icon } from '../Icon';
import { Section } from '../Section';
import { Text } from '../Text';
import { ErrorText } from './ErrorText';

interface DateTimeFieldProps {
  label: string;
  value: Date;
  /** Guides the picker only. The form validates the value. */
  minimumDate: Date;
  onChange: (value: Date) => void;
  error?: string;
  hint?: string;
}

/** Shows a date and time in the device's time zone, and opens the system's picker on a tap. */
export function DateTimeField({ error, hint, ...pickerProps }: DateTimeFieldProps) {
  const { DateTimePicker } = getPlatform();
  const [isPicking, setIsPicking] = useState(false);
  const text = formatDayAndTime(pickerProps.value);

  return (
    <Section title={pickerProps.label}>
      <Pressable
        role="button"
        aria-label={`${pickerProps.label}: ${text}`}
        aria-expanded={isPicking}
        onPress={() => {
          Keyboard.dismiss();
          setIsPicking(!isPicking);
        }}
        className={clsx(
          'min-h-[54px] flex-row items-center gap-3 rounded-card border-[1.5px] bg-cardBackground px-3.5 active:opacity-70',
          error ? 'border-destructive' : 'border-transparent',
        )}
      >
        <Icon name="calendar-outline" color="primary" />
        <Text variant="bodyStrong" className="flex-1">
          {text}
        </Text>
        <Icon name={isPicking ? 'chevron-up' : 'chevron-down'} size={18} color="textTertiary" />
      </Pressable>
      <ErrorText message={error} />
      {hint && !error ? <Text variant="meta">{hint}</Text> : null}
      {isPicking && (
        <View className="items-center">
          <DateTimePicker {...pickerProps} onClose={() => setIsPicking(false)} />
        </View>
      )}
    </Section>
  );
}
