export type Scheme = 'light' | 'dark';

/** For what lies over a camera picture or a cover, which is dark in either scheme. */
const overPicture = {
  viewfinder: '#1B1B20',
  onPicture: '#FFFFFF',
  pictureGlow: 'rgba(255, 255, 255, 0.13)',
  pictureShade: 'rgba(0, 0, 0, 0.22)',
  pictureScrim: 'rgba(0, 0, 0, 0.66)',
  goodOnPicture: '#5DC47E',
  warningOnPicture: '#F2B036',
  dangerOnPicture: '#F87171',
};

const light = {
  page: '#F6F6F9',
  card: '#FFFFFF',
  raised: '#FFFFFF',
  quiet: '#E9E9EC',
  divider: '#D9D9DD',
  outline: '#858591',
  text: '#121216',
  secondary: '#4D4D56',
  accentFill: '#8852E0',
  dangerFill: '#BE2228',
  onFill: '#FFFFFF',
  accent: '#6B26D9',
  accentTint: '#EDE5FA',
  /** A tint that still shows on a tinted row. */
  accentVeil: 'rgba(136, 82, 224, 0.16)',
  good: '#17723B',
  goodTint: '#E0F3E6',
  warning: '#8A5700',
  warningTint: '#FCEFD4',
  danger: '#BE2228',
  dangerTint: '#FDE6E6',
  toast: '#1D1D20',
  onToast: '#F2F2F2',
  accentOnToast: '#C6A6F8',
  backdrop: 'rgba(9, 9, 11, 0.45)',
  ...overPicture,
};

export type Colors = typeof light;
export type ColorRole = keyof Colors;

const dark: Colors = {
  ...light,
  page: '#09090B',
  card: '#0E0E11',
  raised: '#151518',
  quiet: '#1D1D20',
  divider: '#27272B',
  outline: '#686873',
  text: '#F2F2F2',
  secondary: '#A1A1AA',
  accent: '#B389F5',
  accentTint: '#241A36',
  good: '#5DC47E',
  goodTint: '#16281D',
  warning: '#F2B036',
  warningTint: '#30260F',
  danger: '#F87171',
  dangerTint: '#33171A',
  toast: '#303036',
  backdrop: 'rgba(0, 0, 0, 0.7)',
};

export const COLORS: Record<Scheme, Colors> = { light, dark };

/** What a badge or notice means, as the color of its words and of the ground behind them. */
export const TONES = {
  neutral: { ink: 'secondary', ground: 'quiet' },
  accent: { ink: 'accent', ground: 'accentTint' },
  good: { ink: 'good', ground: 'goodTint' },
  warning: { ink: 'warning', ground: 'warningTint' },
  danger: { ink: 'danger', ground: 'dangerTint' },
} as const satisfies Record<string, { ink: ColorRole; ground: ColorRole }>;
export type Tone = keyof typeof TONES;
