const [WIDTH, HEIGHT, BAR_WIDTH] = [640, 480, 4];
const [BLACK, WHITE, NO_COLOR] = [16, 235, 128];

// EAN-13: each digit's left-hand bars, and the parities that carry the first digit.
const ODD_BARS = [13, 25, 19, 61, 35, 49, 47, 59, 55, 11];
const PARITIES = [0, 11, 13, 14, 19, 25, 28, 21, 22, 26];

const bits = (number, length) => number.toString(2).padStart(length, '0');
const odd = (digit) => bits(ODD_BARS[digit], 7);
const right = (digit) => bits(127 - ODD_BARS[digit], 7);
const even = (digit) => [...right(digit)].reverse().join('');

function barsOf([first, ...digits]) {
  const parity = bits(PARITIES[first], 6);
  const left = digits.slice(0, 6).map((digit, i) => (parity[i] === '1' ? even : odd)(digit));
  return ['101', ...left, '01010', ...digits.slice(6).map(right), '101'].join('');
}

/** A one-frame video of an EAN-13 barcode, or of a blank page, for Chromium's fake camera. */
export function barcodeVideo(code) {
  const bars = code ? barsOf(code) : '';
  const margin = (WIDTH - bars.length * BAR_WIDTH) / 2;
  const line = Buffer.from(
    Array.from({ length: WIDTH }, (_, x) =>
      bars[Math.floor((x - margin) / BAR_WIDTH)] === '1' ? BLACK : WHITE,
    ),
  );
  return Buffer.concat([
    Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`),
    Buffer.alloc(WIDTH * HEIGHT, line),
    Buffer.alloc((WIDTH * HEIGHT) / 2, NO_COLOR),
  ]);
}
