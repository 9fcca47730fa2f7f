import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  label: string;
  value: Date;
  /** A hint only: Android limits the date but not the time, so the caller validates the value. */
  minimumDate: Date;
  onChange: (value: Date) => void;
  /** Called by a modal picker when it closes. An inline picker stays until it is unmounted. */
  onClose: () => void;
}

/** Render it while the user is choosing: it is inline on iOS and two dialogs on Android. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
