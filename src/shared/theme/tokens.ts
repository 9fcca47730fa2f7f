/** Each color is also a Tailwind color of the same name: `bg-cardBackground`, `bg-primary/15`. */
export const colors = {
  background: '#0c112e',
  backgroundInset: '#070b28',
  cardBackground: '#191d3b',
  floatingBackground: '#20254a',
  elevatedBackground: '#2a2f50',
  controlBackground: 'rgba(255, 255, 255, 0.07)',
  selectedBackground: '#2f3f92',
  highlightBackground: '#22337f',
  backdrop: 'rgba(2, 4, 20, 0.7)',
  divider: 'rgba(255, 255, 255, 0.08)',
  handle: '#555b80',

  textPrimary: '#eceeff',
  textSecondary: '#c2c6d7',
  textTertiary: '#98a0c0',
  textOnPrimary: '#001945',

  primary: '#b0c6ff',
  primaryStrong: '#558dff',
  primaryDeep: '#1a2f92',
  liveIndicator: '#00e475',
  rewardAccent: '#ffd76a',
  warning: '#ffd76a',
  destructive: '#ffb4ab',

  accentPink: '#ff8fa3',
  accentCoral: '#ffb59d',
  accentTeal: '#6fe3d8',
  accentViolet: '#d3b4ff',
  medalGold: '#ffe08a',
  medalSilver: '#e6eaf7',
  medalBronze: '#e2a370',

  boardFrame: '#2e3351',
  boardSurface: '#10163a',
  boardPointLight: '#2f3f92',
  boardPointDark: '#1f2757',
  ownPiece: '#eef2ff',
  ownPieceEdge: '#b0c6ff',
  opponentPiece: '#ff8a66',
  opponentPieceEdge: '#c9492b',
  pitchLight: '#2f9e57',
  pitchDark: '#17663a',

  white: '#ffffff',
  black: '#000000',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

/** Opaque colors, evenly spaced from start to end. */
export type GradientColors = readonly [string, string, ...string[]];

export const gradients = {
  primary: [colors.primary, colors.primaryStrong],
  ownMessage: [colors.selectedBackground, '#2a55c4'],
  liveCard: [colors.primaryDeep, colors.cardBackground],
  profileCover: [colors.background, colors.primaryDeep, colors.primaryStrong],
  reward: ['#d99a1c', colors.medalGold],
  bronze: ['#e2a370', '#a8683a'],
  silver: ['#eef1fb', '#9aa3c2'],
  gold: [colors.medalGold, '#d99a1c'],
  ice: ['#c9efff', '#5aa9f5'],
} as const satisfies Record<string, GradientColors>;

export const avatarGradients = [
  ['#4fd1c5', '#1d6a86'],
  ['#ff8fc0', '#8f3073'],
  ['#5b8cff', '#2f3f92'],
  ['#ff9a76', '#b6384e'],
  ['#f2c14e', '#b36b1b'],
  ['#c79bff', '#5b3bb0'],
] as const satisfies GradientColors[];

/** Values for the `boxShadow` style. */
export const shadows = {
  primary: '0 6px 22px rgba(85, 141, 255, 0.32)',
  floating: '0 8px 30px rgba(38, 88, 220, 0.3)',
  live: '0 0 16px rgba(0, 228, 117, 0.5)',
} as const;

/** Each radius is also a Tailwind class: `rounded-card`. */
export const radii = { tag: 8, row: 12, card: 16, bubble: 20, sheet: 28 } as const;

export const layout = {
  gutter: 20,
  cardGap: 12,
  tabBarHeight: 68,
  minimizedRoomHeight: 60,
  floatingButtonSize: 56,
  floatingGap: 8,
} as const;

/** One family per weight, by PostScript name. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  headingBold: 'Manrope-Bold',
  headingExtraBold: 'Manrope-ExtraBold',
} as const;

export const typography = {
  display: {
    fontFamily: fonts.headingExtraBold,
    fontSize: 34,
    lineHeight: 41,
    letterSpacing: -0.6,
  },
  titleLarge: {
    fontFamily: fonts.headingExtraBold,
    fontSize: 28,
    lineHeight: 35,
    letterSpacing: -0.5,
  },
  title: { fontFamily: fonts.headingExtraBold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  heading: {
    fontFamily: fonts.headingExtraBold,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.2,
  },
  rowTitleLarge: { fontFamily: fonts.headingBold, fontSize: 18, lineHeight: 24 },
  rowTitle: { fontFamily: fonts.headingBold, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: fonts.headingExtraBold, fontSize: 16, lineHeight: 22 },
  sectionLabel: {
    fontFamily: fonts.headingBold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  bodySmall: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  meta: { fontFamily: fonts.regular, fontSize: 12.5, lineHeight: 18 },
  metaStrong: { fontFamily: fonts.semiBold, fontSize: 12.5, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 14 },
} as const;
