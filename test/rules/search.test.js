import { searchCatalog, searchList, similarTitles } from '@bookcubby/rules';
import { entry, titlesOf } from './builders';

const WEB = 'Charlotte’s Web';
const catalog = [
  entry(WEB, { authors: ['E. B. White'], isbn13: '9780064400558', tags: ['Farm Life'] }),
  entry('Cien años de soledad', { authors: ['Gabriel García Márquez'] }),
  entry('Søren og Mette', { authors: ['Stanisław Weiß'] }),
  entry('Harry Potter, Book 2', { isbn13: '9780439064873' }),
  entry('100% Wolf', { isbn13: '9780590435062' }),
  entry("Don't Let the Pigeon (Drive)"),
  entry('Where＇s Spot？'),
];

test.each([
  ['charlottes', [WEB]],
  ["CHARLOTTE'S", [WEB]],
  ['don’t', ["Don't Let the Pigeon (Drive)"]],
  ['wheres', ['Where＇s Spot？']],
  ['marquez garcia', ['Cien años de soledad']],
  ['an\u0303os', ['Cien años de soledad']],
  ['soren', ['Søren og Mette']],
  ['SØREN stanislaw weiss', ['Søren og Mette']],
  ['otter', ['Harry Potter, Book 2']],
  ['%', ['100% Wolf']],
  ['(dr', ["Don't Let the Pigeon (Drive)"]],
  ['_', []],
  ['.*', []],
  ['white web farm', [WEB]],
  ['white potter', []],
  ['webe', []],
  ['978-0-06-440055-8', [WEB]],
  ['978 0 06 440055 8', [WEB]],
  ['ISBN 0064400557', [WEB]],
  ['0-590-43506-x', ['100% Wolf']],
  ['web 440055', [WEB]],
  ['2', ['Harry Potter, Book 2']],
])('%j finds %j', (query, titles) => {
  expect(titlesOf(searchCatalog(catalog, query))).toEqual(titles);
});

test('a blank search finds every book', () => {
  expect(searchCatalog(catalog, '  ')).toEqual(catalog);
});

test('a book stays in view at each keystroke of its ISBN after the prefix', () => {
  const typed = '978-0-06-440055-8';
  for (let length = 3; length <= typed.length; length++) {
    expect(titlesOf(searchCatalog(catalog, typed.slice(0, length)))).toContain(WEB);
  }
});

test('students are found by any parts of their names', () => {
  expect(searchList(['Zoë Nguyễn', 'Zoe Adams'], 'nguyen zo', (name) => name)).toEqual([
    'Zoë Nguyễn',
  ]);
});

describe('as a title is typed', () => {
  const books = [
    entry('Big Dog'),
    entry('Dog Man'),
    entry('The Dog'),
    entry('Shiloh', { tags: ['dog'] }),
  ];

  test('books with that title are offered, the closest first', () => {
    expect(titlesOf(similarTitles(books, 'a dog'))).toEqual(['The Dog', 'Dog Man', 'Big Dog']);
  });

  test.each(['do', 'The', 'the ', 'The d', "'''"])('%j is too little to go on', (typed) => {
    expect(similarTitles(books, typed)).toEqual([]);
  });
});
