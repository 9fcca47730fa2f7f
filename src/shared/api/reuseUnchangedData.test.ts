import { reuseUnchangedData } from './reuseUnchangedData';

const buildPage = (...ids: string[]) => ({
  items: ids.map((id) => ({ id, author: { id: 'leo' } })),
});

it('returns the previous data if nothing changed', () => {
  const previous = buildPage('a', 'b');

  expect(reuseUnchangedData(previous, buildPage('a', 'b'))).toBe(previous);
});

it('keeps the identity of an item whose index changed', () => {
  const previous = buildPage('a', 'b');

  const actual = reuseUnchangedData(previous, buildPage('b', 'c')) as typeof previous;

  expect(actual.items[0]).toBe(previous.items[1]);
});

it.each([
  ['a changed value', { likeCount: 1 }, { likeCount: 2 }],
  ['a removed property', { id: 'a', poll: {} }, { id: 'a' }],
  ['a property that replaces another', { poll: {} }, { quote: undefined }],
  ['a removed item', buildPage('a', 'b'), buildPage('a')],
  ['a new order', buildPage('a', 'b'), buildPage('b', 'a')],
])('returns data equal to the next after %s', (_, previous, next) => {
  expect(reuseUnchangedData(previous, next)).toStrictEqual(next);
});
