import type { TextStyle } from 'react-native';

export const colors = {
  background: '#1C0C3D',
  surface: '#281652',
  surfaceRaised: '#37246D',
  border: 'rgba(162,89,255,0.26)',
  tint: 'rgba(162,89,255,0.18)',
  inputOutline: '#7463A8',
  backdrop: 'rgba(8,3,22,0.82)',
  pressed: 'rgba(255,255,255,0.12)',
  disabledFill: 'rgba(255,255,255,0.09)',
  switchTrack: '#554580',
  transparent: 'transparent',

  text: '#FFFFFF',
  textMuted: '#B5A9D6',
  accent: '#D0BCFF',
  primary: '#A259FF',
  primaryFill: '#7C3AED',

  success: '#34D399',
  successBorder: 'rgba(52,211,153,0.6)',
  successSurface: '#16302B',
  warning: '#FBBF24',
  warningBorder: 'rgba(251,191,36,0.55)',
  warningSurface: '#331E3A',
  error: '#FF8F8F',
  errorFill: '#DC2626',
  errorBorder: 'rgba(255,143,143,0.5)',
  errorSurface: '#351330',

  // Drawn over the card gradient.
  gradientLine: 'rgba(255,255,255,0.22)',
  gradientBadge: 'rgba(28,12,61,0.62)',
} as const;

export type ColorName = keyof typeof colors;

/** A foreground color and the translucent fill behind it, for badges and round icons. */
export const tones = {
  accent: { foreground: colors.accent, fill: colors.tint },
  info: { foreground: '#7DB4FF', fill: 'rgba(59,130,246,0.2)' },
  success: { foreground: colors.success, fill: 'rgba(52,211,153,0.14)' },
  warning: { foreground: colors.warning, fill: 'rgba(251,191,36,0.14)' },
  error: { foreground: colors.error, fill: 'rgba(220,38,38,0.22)' },
  inverse: { foreground: colors.text, fill: 'rgba(255,255,255,0.18)' },
} as const;

export type Tone = keyof typeof tones;

export const gradients = {
  card: ['#7C3AED', '#6D28D9', '#4C1D95'],
  fab: ['#7C3AED', '#3B82F6'],
} as const;

export const GLOW_SHADOW = '0 6px 20px rgba(124,58,237,0.4)';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const radii = { badge: 8, control: 12, card: 16, panel: 20, round: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 48,
  fab: 56,
  /** The height of a screen's footer or FAB with its margins, above the bottom safe area. */
  bottomActions: 80,
} as const;

/** How far the system font size may scale text that competes with the content for space. */
export const maxFontScales = {
  /** Headers and filters, which never scroll away. */
  chrome: 1.3,
  /** Buttons, fields and large titles. Paper's inputs have the same limit. */
  control: 1.5,
} as const;

export const typography = {
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  smallStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  bodyStrong: { fontSize: 16, lineHeight: 24, fontWeight: '600' },
  subtitle: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  headline: { fontSize: 28, lineHeight: 36, fontWeight: '700' },
  display: { fontSize: 36, lineHeight: 44, fontWeight: '700' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
