import { splitByMatches } from './splitByMatches';

it.each([
  ['İzmir derbisi', 'izmir', ['İzmir']],
  ['Derby day, derbies galore', 'derb', ['Derby', 'derbies']],
  ['A pen and a penalty corner', 'pen corner', ['pen', 'corner']],
  ['100% (certain)', '100% (', ['100']],
  ['Anything', '.*', []],
])('in "%s", the query "%s" matches %j', (text, query, expected) => {
  const parts = splitByMatches(text, query);

  expect(parts.filter(({ isMatch }) => isMatch).map((part) => part.text)).toEqual(expected);
  expect(parts.map((part) => part.text).join('')).toBe(text);
});
