import { completions, counted, listed, tallyNames } from '@bookcubby/rules';

const terms = tallyNames(['hotdog', 'hotdog', 'hotdog', 'sled dogs', 'Dogs', 'dogs', 'café']);
const offered = (typed, chosen = []) =>
  completions(terms, typed, chosen).map(({ name, count }) => `${name} ${count}`);

test('“dog” leads to “dogs” first, with its count in any letter case', () => {
  expect(offered('dog')).toEqual(['Dogs 2', 'sled dogs 1', 'hotdog 3']);
});

test('with nothing typed the commonest come first, less those already chosen', () => {
  expect(offered('', ['DOGS'])).toEqual(['hotdog 3', 'sled dogs 1', 'café 1']);
});

test('completion ignores accents', () => {
  expect(offered('cafe')).toEqual(['café 1']);
});

test('counts agree with their nouns and group their thousands', () => {
  expect([0, 1, 1_234_567].map((count) => counted(count, 'copy', 'copies'))).toEqual([
    '0 copies',
    '1 copy',
    '1,234,567 copies',
  ]);
});

test.each([
  [[], ''],
  [['Ana'], 'Ana'],
  [['Ana', 'Bo', 'Cy'], 'Ana, Bo and Cy'],
  [['Ana', 'Bo', 'Cy', 'Di', 'Ed'], 'Ana, Bo, Cy and 2 more'],
])('%j is listed as %j', (names, text) => {
  expect(listed(names, 3)).toBe(text);
});
