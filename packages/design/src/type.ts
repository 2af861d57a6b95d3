export const FONT = {
  heading: 'SpaceGrotesk_600SemiBold',
  regular: 'Geist_400Regular',
  medium: 'Geist_500Medium',
  semibold: 'Geist_600SemiBold',
  mono: 'GeistMono_500Medium',
} as const;

export const TYPE = {
  title: { fontFamily: FONT.heading, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  heading: { fontFamily: FONT.heading, fontSize: 24, lineHeight: 29, letterSpacing: -0.4 },
  subheading: { fontFamily: FONT.heading, fontSize: 20, lineHeight: 25, letterSpacing: -0.2 },
  lead: { fontFamily: FONT.semibold, fontSize: 17, lineHeight: 23 },
  strong: { fontFamily: FONT.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONT.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONT.medium, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: FONT.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT.medium, fontSize: 12, lineHeight: 16 },
  code: { fontFamily: FONT.mono, fontSize: 13, lineHeight: 18 },
  count: { fontFamily: FONT.mono, fontSize: 12, lineHeight: 18 },
  overline: {
    fontFamily: FONT.mono,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const;
export type TypeStyle = keyof typeof TYPE;
