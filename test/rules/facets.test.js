import { countFacet, filterCatalog, needsDetails } from '@bookcubby/rules';
import { entry, titlesOf } from './builders';

const catalog = [
  entry('A', {
    genreId: 'mystery',
    shelfId: 'M',
    tags: ['Dogs'],
    authors: ['Avi'],
    readingLevel: 3,
  }),
  entry('B', {
    genreId: 'mystery',
    tags: ['cats'],
    copies: ['Out', 'Out', 'Available'],
    coverUri: 'b.jpg',
  }),
  entry('C', { genreId: 'poetry', tags: ['dogs', 'cats'], copies: ['Out', 'Lost', 'Retired'] }),
];

test.each([
  [{}, 'ABC'],
  [{ genre: [] }, 'ABC'],
  [{ genre: ['mystery'] }, 'AB'],
  [{ genre: ['mystery', 'poetry'], tag: ['dogs'] }, 'AC'],
  [{ shelf: ['M'] }, 'A'],
  [{ author: ['avi'] }, 'A'],
  [{ availability: ['Available'] }, 'AB'],
  [{ availability: ['Out'] }, 'BC'],
  [{ missing: ['shelf'] }, 'BC'],
  [{ missing: ['cover'] }, 'AC'],
  [{ missing: ['genre'] }, ''],
])('the filters %j show %j', (filters, titles) => {
  expect(titlesOf(filterCatalog(catalog, filters)).join('')).toBe(titles);
});

test('a chip counts books under the other filters, but not its own', () => {
  const counts = countFacet(catalog, 'genre', { genre: ['poetry'], tag: ['dogs'] });
  expect(Object.fromEntries(counts)).toEqual({ mystery: 1, poetry: 1 });
  expect(countFacet(catalog, 'availability').get('Out')).toBe(2);
});

test('“1 of 3 in” counts Available of Available and Out', () => {
  expect(catalog.map(({ available, circulating }) => `${available} of ${circulating}`)).toEqual([
    '1 of 1',
    '1 of 3',
    '0 of 1',
  ]);
});

test('a book that lacks only an ISBN or a photo does not need details', () => {
  expect(titlesOf(catalog.filter(needsDetails))).toEqual(['B', 'C']);
});
