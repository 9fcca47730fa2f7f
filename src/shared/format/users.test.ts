import { getInitials } from './users';

it.each([
  ['Maya Okafor', 'MO'],
  ['  ana  maria silva', 'AM'],
  ['⚽ Leo', 'L'],
  ['ليلى حداد', 'ل\u200cح'],
  ['🔥🔥', ''],
])('returns the initials of "%s"', (name, expected) => {
  expect(getInitials(name, 2)).toBe(expected);
});
