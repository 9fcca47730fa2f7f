import '../../core/i18n';
import { usernameSchema } from './username';

it.each([
  'ILKER_9',
  'İLKER_9',
  'ılker_9',
  '@ilker_9',
  ' ilker_9 ',
  '\u200eilker_9',
  'ｉｌｋｅｒ＿９',
])('normalizes "%s" to ilker_9', (input) => {
  expect(usernameSchema.parse(input)).toBe('ilker_9');
});

it.each([
  ['ab', 'Use 3 to 20 characters.'],
  ['a'.repeat(21), 'Use 3 to 20 characters.'],
  ['maya o', 'Use only the letters a to z, digits and _.'],
  ['zoë', 'Use only the letters a to z, digits and _.'],
])('refuses "%s" and names the cause', (input, expected) => {
  expect(usernameSchema.safeParse(input).error?.issues[0]?.message).toBe(expected);
});
