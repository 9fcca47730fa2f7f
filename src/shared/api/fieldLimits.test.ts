import { countCharacters } from './fieldLimits';

it.each([
  ['an emoji as one', '😀😀', 2],
  ['CRLF as one', 'a\r\nb', 3],
  ['no surrounding white space', '  ab \n', 2],
])('counts %s', (_, text, expected) => {
  expect(countCharacters(text)).toBe(expected);
});
