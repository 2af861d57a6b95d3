export const SPACE = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof SPACE;

export const RADIUS = { sm: 8, md: 12, lg: 16, xl: 24, round: 999 } as const;

/** Least heights, so that large text can grow them. */
export const HEIGHT = { chip: 36, control: 48, line: 52, row: 72, roomyWindow: 500 } as const;

export const WIDTH = {
  /** Below this a window is laid out as a phone. */
  roomy: 600,
  /** From this a window has the rail and side-by-side panes. */
  wide: 900,
  rail: 96,
  detailPane: 364,
  scannerPane: 440,
  dialog: 440,
  sheet: 600,
  form: 680,
} as const;
