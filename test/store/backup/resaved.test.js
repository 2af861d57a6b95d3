import { JsonSplitter } from '../../../packages/store/src/backup/JsonSplitter';
import fc from 'fast-check';
import { Classroom } from '../support/Classroom';
import { furnish } from '../support/furnish';
import { listedBooks } from '../support/listedBooks';

const minified = (text) => JSON.stringify(JSON.parse(text));
const withKeysReversed = (_, value) =>
  value && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;

let backup, original;
beforeAll(async () => {
  const source = await Classroom.onFake();
  await furnish(source);
  // Enough that the file is read in several pieces, which end inside characters.
  await source.store.importBooks(listedBooks(70, { notes: '恐竜🦕'.repeat(1000) }));
  backup = await source.backUp();
  original = await source.belongings();
});

test.each([
  ['minified, in UTF-8', minified],
  ['pretty-printed', (text) => JSON.stringify(JSON.parse(text), null, '\t')],
  ['with Windows line endings', (text) => text.replaceAll('\n', '\r\n')],
  ['with a byte-order mark', (text) => `\ufeff${text}`],
  ['with its keys in another order', (text) => JSON.stringify(JSON.parse(text), withKeysReversed)],
  ['with escaped slashes', (text) => text.replaceAll('/', '\\/')],
  ['with times in another zone', (text) => text.replaceAll('T14:00:00.000Z', 'T09:00:00-05:00')],
  ['with times to the second', (text) => text.replaceAll('.000Z', 'Z')],
  ['with members added', (text) => text.replace('{', '{"note":"Año 2","list":[[1],{}],')],
])('a backup saved again %s restores the same', async (_, resave) => {
  const room = await Classroom.onFake();
  await room.restore(resave(backup));
  expect(await room.belongings()).toEqual(original);
});

test('any JSON object splits into the same values, wherever its pieces end', () => {
  const members = fc.dictionary(fc.string(), fc.jsonValue({ maxDepth: 3 }), { minKeys: 1 });
  const property = fc.property(
    members,
    fc.nat(2),
    fc.integer({ min: 1, max: 40 }),
    (object, indent, length) => {
      const text = JSON.stringify(object, null, indent);
      const splitter = new JsonSplitter();
      const found = new Map();
      for (let start = 0; start < text.length; start += length) {
        for (const { kind, key, json } of splitter.split(text.slice(start, start + length))) {
          if (kind === 'item') found.get(key).push(JSON.parse(json));
          else found.set(key, kind === 'list' ? [] : JSON.parse(json));
        }
      }
      expect(JSON.stringify(Object.fromEntries(found))).toBe(minified(text));
      expect(splitter.isAtEnd).toBe(true);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
});
