import type { DeviceState } from '@bookcubby/records';

export interface System {
  /** Opens this app's page in the system's settings. */
  openSettings(): void;
  /** Takes bundled font files by the family name that styles will use. */
  loadFonts(files: Record<string, number>): Promise<void>;
  hideSplash(): void;
  /** Has the system's own pickers and sheets follow the app's appearance. */
  setAppearance(appearance: DeviceState['appearance']): void;
  /** Lets the hand tell a good scan from a bad one. */
  buzz(feeling: 'good' | 'bad'): void;
}
