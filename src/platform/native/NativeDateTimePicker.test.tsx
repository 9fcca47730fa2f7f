import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeDateTimePicker } from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-localize', () => ({ uses24HourClock: () => true }));

const getOpenDialog = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];

function renderAndroidPicker() {
  jest.replaceProperty(Platform, 'OS', 'android');
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  const now = new Date();
  render(<NativeDateTimePicker label="Start" value={now} minimumDate={now} {...handlers} />);
  return handlers;
}

it('opens the time dialog on the chosen date', () => {
  renderAndroidPicker();
  const date = new Date('2027-03-28T12:00:00Z');
  getOpenDialog().onValueChange({}, date);
  expect(getOpenDialog()).toMatchObject({ mode: 'time', value: date });
});

it('reports one value, after the time dialog', () => {
  const { onChange } = renderAndroidPicker();
  const expected = new Date('2027-03-28T15:30:00Z');
  getOpenDialog().onValueChange({}, new Date('2027-03-28T12:00:00Z'));
  getOpenDialog().onValueChange({}, expected);
  expect(onChange.mock.calls).toEqual([[expected]]);
});

it('closes without a value when the time dialog is dismissed', () => {
  const { onChange, onClose } = renderAndroidPicker();
  getOpenDialog().onValueChange({}, new Date());
  getOpenDialog().onDismiss();
  expect(onClose).toHaveBeenCalled();
  expect(onChange).not.toHaveBeenCalled();
});
