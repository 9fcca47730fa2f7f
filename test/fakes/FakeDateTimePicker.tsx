import { TextInput } from 'react-native';
import type { DateTimePickerProps } from '../../src/platform/dateTimePicker';

/** Takes an ISO 8601 string through `fireEvent.changeText`. */
export function FakeDateTimePicker({ label, value, onChange }: DateTimePickerProps) {
  return (
    <TextInput
      accessibilityLabel={label}
      value={value.toISOString()}
      onChangeText={(text) => onChange(new Date(text))}
    />
  );
}
