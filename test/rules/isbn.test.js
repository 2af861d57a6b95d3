import {
  formatIsbn,
  isShopBarcode,
  parseIsbn,
  splitTrailingCode,
  splitTrailingIsbn,
  toIsbn10,
} from '@bookcubby/rules';
import fc from 'fast-check';

const WEB = '9780064400558';

test.each([
  ['0-590-43506-x', '9780590435062'],
  ['978006440055850699', WEB],
  ['978006440055812', WEB],
  [' 978 0 06 440055 8\r\n', WEB],
  ['978.0.06.440055.8', WEB],
  ['978–0‑06—440055−8', WEB],
  ['\u200e978-0064400558', WEB],
  ['９７８００６４４００５５８', WEB],
  ['ISBN 0-06-440055-7', WEB],
  ['isbn-10: 0064400557', WEB],
  ['ISBN-13: 978-0-06-440055-8', WEB],
  ['ISBN-13 \u200f : \u200e 978-0064400558', WEB],
  ['\u200eISBN-10\u200f:\u200e 0064400557', WEB],
  ['ISBN 1338099132', '9781338099133'],
  ['9791090636071', '9791090636071'],
  ['9795000000006', '9795000000006'],
])('%j is the ISBN %s', (text, isbn) => {
  expect(parseIsbn(text)).toBe(isbn);
});

test.each([
  ['a bad check digit', '9780064400559'],
  ['a bad ISBN-10 check digit', '0064400558'],
  ['a UPC', '078073003501'],
  ['a sound EAN that is no book’s', '4006381333931'],
  ['ten zeros', '0000000000'],
  ['the ISBN-13 of ten zeros', '9780000000002'],
  ['an X in the middle', '05904X5062'],
  ['a three-digit add-on', `${WEB}123`],
  ['words', 'Holes'],
  ['nothing', ''],
])('%s is refused', (_, text) => {
  expect(parseIsbn(text)).toBeNull();
});

test('only one check digit fits any number, and its ISBN-10 leads back to it', () => {
  const property = fc.property(fc.integer({ min: 1, max: 999_999_999 }), (number) => {
    const stem = `978${String(number).padStart(9, '0')}`;
    const sound = [...'0123456789'].map((digit) => stem + digit).filter(parseIsbn);
    expect(sound).toHaveLength(1);
    expect(parseIsbn(toIsbn10(sound[0]))).toBe(sound[0]);
  });
  fc.assert(property, { seed: 1 });
});

test('an ISBN that begins 979 has no ten-character form', () => {
  expect(toIsbn10('9791090636071')).toBeNull();
});

test('an ISBN shows with its hyphens, or plain if its range is not yet assigned', () => {
  expect([WEB, '9795000000006'].map(formatIsbn)).toEqual(['978-0-06-440055-8', '9795000000006']);
});

test('a shop barcode is told apart from a mistyped ISBN', () => {
  const shop = ['078073003501', '07807300350143506', '9771234567003', '96385074'];
  expect([...shop, '9780064400559', '0064400558', 'Holes'].filter(isShopBarcode)).toEqual(shop);
});

test.each([
  [`Charlotte${WEB}`, { typed: 'Charlotte', code: WEB }],
  [`Book 2${WEB}`, { typed: 'Book 2', code: WEB }],
  [`Web${WEB}50699`, { typed: 'Web', code: `${WEB}50699` }],
  ['Web059043506x', { typed: 'Web', code: '059043506x' }],
  ['120064400557', null],
  ['Fahrenheit 451', null],
])('a hand scanner’s code is parted from the typing in %j', (text, parts) => {
  expect(splitTrailingIsbn(text)).toEqual(parts);
});

test.each([
  ['Book 29780064400558', { typed: 'Book 2', code: '9780064400558' }],
  ['Holes078073003501', { typed: 'Holes', code: '078073003501' }],
  ['1984', null],
])('any barcode is parted from what was typed before it: %s', (text, parts) => {
  expect(splitTrailingCode(text)).toEqual(parts);
});
