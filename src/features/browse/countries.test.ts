import { openCatalog } from '@test/support/openCatalog';

import { createCountrySearch, sortCountries } from './countries';

const listCountries = async () => (await openCatalog()).listCountries();

test('countries are sorted by their names in the language, accents included', async () => {
  const codes = sortCountries(await listCountries(), 'de').map(({ code }) => code);

  expect(codes.slice(0, 2)).toEqual(['AF', 'EG']);
});

test.each([
  ['de', ' OSTERREICH', 'AT'],
  ['de', 'austria', 'AT'],
  ['en', 'united st', 'US'],
  ['en', 'UK', 'GB'],
  ['en', 'U.S.A.', 'US'],
  ['en', 'Great Britain', 'GB'],
  ['fr', 'zelande', 'NZ'],
  ['ja', 'ドイツ', 'DE'],
] as const)('in %s, the query "%s" finds %s first', async (language, query, expectedCode) => {
  const [country] = createCountrySearch(await listCountries(), language)(query);

  expect(country?.code).toBe(expectedCode);
});

test('a query without a word finds no country', async () => {
  expect(createCountrySearch(await listCountries(), 'en')(' , ')).toEqual([]);
});
