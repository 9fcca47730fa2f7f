import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { LinkedText } from './LinkedText';

it('opens a web link without the punctuation after it', () => {
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  render(<LinkedText>{'Line-ups (https://example.com/a?b=1), at last.'}</LinkedText>);

  fireEvent.press(screen.getByRole('link'));

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/a?b=1');
});

it.each([
  'javascript:alert(1)',
  'ftp://example.com',
  'floodlight://rules',
  'fan@example.com',
  'Great goal.In off the bar\n<b>twice</b>',
])('leaves "%s" as plain text', (text) => {
  render(<LinkedText>{text}</LinkedText>);

  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.queryByRole('link')).toBeNull();
});
