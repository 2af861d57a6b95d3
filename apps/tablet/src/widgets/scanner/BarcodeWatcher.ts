import { parseIsbn } from '@bookcubby/rules';

/** A barcode unseen for this long has left the view. Shorter gaps are blur or a thumb. */
const GONE_AFTER_MS = 1500;
/** How long a barcode that is not a book's waits, in case an ISBN is printed beside it. */
const SECOND_LOOK_MS = 500;

/** Turns a camera's stream of sightings into one event for each showing of a barcode. */
export class BarcodeWatcher {
  private readonly lastSeen = new Map<string, number>();
  private lastIsbnAt = -Infinity;
  private complaint?: ReturnType<typeof setTimeout>;

  see(text: string, report: (code: string) => void): void {
    const now = Date.now();
    const isbn = parseIsbn(text);
    const code = isbn ?? text;
    const isNewShowing = now - (this.lastSeen.get(code) ?? -Infinity) > GONE_AFTER_MS;
    this.lastSeen.set(code, now);

    if (isbn) {
      this.lastIsbnAt = now;
      this.stop();
      if (isNewShowing) report(isbn);
    } else if (isNewShowing && now - this.lastIsbnAt > SECOND_LOOK_MS) {
      this.stop();
      this.complaint = setTimeout(() => report(text), SECOND_LOOK_MS);
    }
  }

  stop(): void {
    clearTimeout(this.complaint);
  }
}
