import { COLORS, COVER_HUES, coverColors, TONES } from '@bookcubby/design';
import normalizeColor from '@react-native/normalize-colors';

function luminance(color) {
  const [red, green, blue] = [24, 16, 8]
    .map((shift) => ((normalizeColor(color) >>> shift) & 255) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const levels = pair.map((color) => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

const INKS = ['text', 'secondary', 'accent', 'good', 'warning', 'danger'];
const GROUNDS = ['page', 'card', 'raised', 'quiet', 'accentTint'];
const PAIRS = [
  ...INKS.flatMap((ink) => GROUNDS.map((ground) => [ink, ground])),
  ...Object.values(TONES).flatMap(({ ink, ground }) => [ink, 'text'].map((role) => [role, ground])),
  ['onFill', 'accentFill'],
  ['onFill', 'dangerFill'],
  ['onToast', 'toast'],
  ['accentOnToast', 'toast'],
  ['onPicture', 'viewfinder'],
];

test.each(Object.entries(COLORS))(
  'text has a contrast of 4.5 in the %s scheme',
  (scheme, colors) => {
    expect(PAIRS.filter(([ink, ground]) => contrast(colors[ink], colors[ground]) < 4.5)).toEqual(
      [],
    );
  },
);

test('a title can be read on every genre’s cover, and common genres do not share one', () => {
  const tops = COVER_HUES.map(({ genreStem }) => coverColors(genreStem, 'Holes').top);

  expect(tops.filter((top) => contrast(top, COLORS.light.onPicture) < 4.5)).toEqual([]);
  expect(new Set(tops).size).toBe(COVER_HUES.length);
});
