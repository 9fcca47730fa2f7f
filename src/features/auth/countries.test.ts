import { getCountries } from 'libphonenumber-js';
import { searchCountries } from './countries';

it('lists every country by name for an empty query', () => {
  const actual = searchCountries('').map(({ name }) => name);

  expect(actual.filter(Boolean)).toHaveLength(getCountries().length);
  expect(actual.slice(0, 3)).toEqual(['Afghanistan', 'Åland Islands', 'Albania']);
});

it.each(['turkiye', 'TÜRKİYE', 'Turkey ', '+90', '0090'])('finds Türkiye for "%s"', (query) => {
  expect(searchCountries(query).map(({ code }) => code)).toEqual(['TR']);
});

it('finds the United Kingdom for one of its nations', () => {
  expect(searchCountries('scotland').map(({ code }) => code)).toEqual(['GB']);
});
