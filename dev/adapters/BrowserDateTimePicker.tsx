import { format } from 'date-fns/format';
import type { DateTimePickerProps } from '../../src/platform/dateTimePicker';

const inputFormat = "yyyy-MM-dd'T'HH:mm";

export function BrowserDateTimePicker(props: DateTimePickerProps) {
  const { label, value, minimumDate, onChange } = props;
  return (
    <input
      type="datetime-local"
      aria-label={label}
      defaultValue={format(value, inputFormat)}
      min={format(minimumDate, inputFormat)}
      onChange={({ target }) => {
        if (target.value) {
          onChange(new Date(target.value));
        }
      }}
      style={{ colorScheme: 'dark', padding: 14, border: 0, borderRadius: 16, fontSize: 16 }}
    />
  );
}
