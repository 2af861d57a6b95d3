export const COVER_FORMAT = { width: 400, height: 600, quality: 0.7 } as const;

export type PhotoSource = 'camera' | 'library';

export type CoverCapture =
  | { outcome: 'captured'; path: string }
  | { outcome: 'cancelled' | 'refused' | 'noCamera' | 'unreadable' | 'storageFull' };

export interface CoverPhotos {
  /**
   * Takes or picks a photo, crops it, and leaves one JPEG in `COVER_FORMAT` in the cache folder.
   * It never rejects, and leaves no other file behind.
   */
  capture(source: PhotoSource): Promise<CoverCapture>;
}
