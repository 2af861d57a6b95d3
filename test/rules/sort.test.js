import { letterStops } from '@bookcubby/rules';
import { entry, sorted, titlesOf } from './builders';

const byTitle = (titles) => sorted(titles.map((title) => entry(title)));

test.each([
  ['without a leading article', ['Anne', 'The Borrowers', 'A Cat', 'An Egg', 'Theodore']],
  ['with numbers in numeric order', ['Book 2', 'Book 007', 'Book 10', 'Book 100']],
  ['with thousands as one number', ['39 Clues', '101 Dalmatians', '20,000 Leagues']],
  ['without regard to case or accents', ['eagle', 'Émile', 'Ezra', 'Øst', 'Owl']],
  ['past opening punctuation', ['“The Ant”', '¡Bravo!', '…Cat', '"The Dog"', '(Eel)']],
  ['word by word', ['Dog', 'Dog Man', 'Dogger']],
])('titles sort %s', (_, titles) => {
  expect(titlesOf(byTitle([...titles].reverse()))).toEqual(titles);
});

test('authors sort by surname, and books with none come last', () => {
  const authors = [
    'Avi',
    'Cleary, Beverly',
    'Kate DiCamillo',
    'Martin Luther King, Jr.',
    'Ursula K. Le Guin',
    'Zoe Lee',
    'Ann Leeds (Illustrator)',
    'Dr. Seuss',
    'Chris Van Allsburg',
    'E. B. White',
    'Ruth White',
  ];
  const entries = authors.map((name, i) => entry(`${99 - i}`, { authors: [name] }));
  const inOrder = sorted([entry('0'), ...entries.reverse()], 'author');
  expect(inOrder.map(({ book }) => book.authors[0])).toEqual([...authors, undefined]);
});

test('by date added the newest come first, and ties go by title', () => {
  const entries = [entry('B'), entry('A'), entry('Z', { createdAt: '2027-02-01T00:00:00.000Z' })];
  expect(titlesOf(sorted(entries, 'added'))).toEqual(['Z', 'A', 'B']);
});

test('the letter index has a stop where each letter in use begins', () => {
  expect(letterStops(byTitle(['1984', 'The Borrowers', 'Bud', 'Émile', '恐竜']), 'title')).toEqual([
    { letter: '#', index: 0 },
    { letter: 'B', index: 1 },
    { letter: 'E', index: 3 },
  ]);
  expect(
    letterStops([entry('Holes', { authors: ['Louis Sachar'] }), entry('Anon')], 'author'),
  ).toEqual([{ letter: 'S', index: 0 }]);
  expect(letterStops([], 'title')).toEqual([]);
});
