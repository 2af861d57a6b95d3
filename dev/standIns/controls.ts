const codeListeners = new Set<(code: string) => void>();

/** What a tablet would do by chance, on demand. The console and tests reach it as `bookcubby`. */
export const controls = {
  /** Shows the camera a barcode for one frame. */
  scan(code: string): void {
    for (const listener of codeListeners) listener(code);
  },
  camera: 'working' as 'working' | 'denied' | 'missing',
  photosDenied: false,
  filesFull: false,
  databaseFull: false,
};

/** Hears on-demand codes, and lets F2 ask for one, until the function it gives is called. */
export function listenForCodes(listener: (code: string) => void): () => void {
  function askOnF2({ key }: KeyboardEvent): void {
    const code = key === 'F2' && prompt('Barcode to show the camera', '9780064400558');
    if (code) listener(code);
  }
  codeListeners.add(listener);
  addEventListener('keydown', askOnF2, true);
  return () => {
    codeListeners.delete(listener);
    removeEventListener('keydown', askOnF2, true);
  };
}
