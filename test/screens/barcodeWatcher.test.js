import { BarcodeWatcher } from '@/widgets/scanner/BarcodeWatcher';

const [BOOK, OTHER_BOOK, STORE_CODE] = ['9780064400558', '9780590435062', '078073003501'];

const frames = (count, ...codes) => Array(count).fill(codes);

/** The events from a camera that sees these frames, ten a second, and then nothing. */
function eventsFrom(...stretches) {
  jest.useFakeTimers();
  const watcher = new BarcodeWatcher();
  const events = [];
  for (const codes of stretches.flat()) {
    for (const code of codes) watcher.see(code, (event) => events.push(event));
    jest.advanceTimersByTime(100);
  }
  jest.runAllTimers();
  return events;
}

test('one showing is one event, however many frames see it', () => {
  expect(eventsFrom(frames(30, BOOK))).toEqual([BOOK]);
  expect(eventsFrom(frames(30, STORE_CODE))).toEqual([STORE_CODE]);
});

test('a moment of blur, or the price beside it, does not make a second showing', () => {
  expect(eventsFrom(frames(5, BOOK), frames(8), frames(5, `${BOOK}50699`))).toEqual([BOOK]);
});

test('a barcode counts again once it has left the view', () => {
  expect(eventsFrom(frames(5, BOOK), frames(20), frames(5, BOOK))).toEqual([BOOK, BOOK]);
});

test('two books in view are an event each', () => {
  expect(eventsFrom(frames(10, BOOK, OTHER_BOOK))).toEqual([BOOK, OTHER_BOOK]);
});

test('an ISBN wins over a store barcode beside it, whichever is read first', () => {
  expect(eventsFrom(frames(2, STORE_CODE), frames(20, STORE_CODE, BOOK))).toEqual([BOOK]);
  expect(eventsFrom(frames(2, BOOK), frames(20, STORE_CODE))).toEqual([BOOK]);
});

test('a book that is still there when the camera comes back on is the same showing', () => {
  jest.useFakeTimers();
  const watcher = new BarcodeWatcher();
  const report = jest.fn();
  watcher.see(BOOK, report);
  watcher.pause();
  jest.advanceTimersByTime(20_000);
  watcher.resume();
  watcher.see(BOOK, report);

  expect(report).toHaveBeenCalledTimes(1);
});
