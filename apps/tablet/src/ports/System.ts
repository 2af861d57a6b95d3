export interface System {
  /** Opens this app's page in the system's settings. */
  openSettings(): void;
  hideSplash(): void;
  /** Lets the hand tell a good scan from a bad one. */
  buzz(feeling: 'good' | 'bad'): void;
}
