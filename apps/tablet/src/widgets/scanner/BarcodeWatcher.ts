import { parseIsbn } from '@bookcubby/rules';

/** A barcode unseen for this long has left the view. Shorter gaps are blur or a thumb. */
const GONE_AFTER_MS = 1500;
/** How long a barcode that is not a book's waits, in case an ISBN is printed beside it. */
const SECOND_LOOK_MS = 500;

/** Turns a camera's stream of sightings into one event for each showing of a barcode. */
export class BarcodeWatcher {
  private readonly lastSeen = new Map<string, number>();
  private lastIsbnAt = -Infinity;
  private pausedAt?: number;
  private complaint?: ReturnType<typeof setTimeout>;

  see(text: string, report: (code: string) => void): void {
    if (this.pausedAt) this.resume();
    const now = Date.now();
    const isbn = parseIsbn(text);
    const code = isbn ?? text;
    const isNewShowing = now - (this.lastSeen.get(code) ?? -Infinity) > GONE_AFTER_MS;
    this.lastSeen.set(code, now);

    if (isbn) {
      this.lastIsbnAt = now;
      clearTimeout(this.complaint);
      if (isNewShowing) report(isbn);
    } else if (isNewShowing && now - this.lastIsbnAt > SECOND_LOOK_MS) {
      clearTimeout(this.complaint);
      this.complaint = setTimeout(() => report(text), SECOND_LOOK_MS);
    }
  }

  /** Time with the camera off does not count as time out of view. */
  pause(): void {
    clearTimeout(this.complaint);
    this.pausedAt ??= Date.now();
  }

  resume(): void {
    const pause = Date.now() - (this.pausedAt ?? Date.now());
    for (const [code, at] of this.lastSeen) this.lastSeen.set(code, at + pause);
    this.pausedAt = undefined;
  }
}
