import type {TextStyle} from 'react-native';

/** PostScript names, which are also the file names in assets/fonts/. */
export const FONTS = {
  regular: 'Figtree-Regular',
  semiBold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
  // The NL variant has no ligatures, which would merge Morse dots and dashes.
  mono: 'JetBrainsMonoNL-Medium',
};

// No variant sets fontWeight: Android would then fall back to the system font.
export const TEXT_VARIANTS = {
  title: {fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34},
  heading: {fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28},
  body: {fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22},
  bodyStrong: {fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22},
  secondary: {fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20},
  secondaryStrong: {fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20},
  label: {fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18},
  caption: {fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16},
  monoLarge: {
    fontFamily: FONTS.mono,
    fontSize: 30,
    lineHeight: 40,
    letterSpacing: -1,
  },
  monoMedium: {
    fontFamily: FONTS.mono,
    fontSize: 22,
    lineHeight: 30,
    letterSpacing: -0.6,
  },
  mono: {
    fontFamily: FONTS.mono,
    fontSize: 16,
    lineHeight: 22,
    letterSpacing: -0.5,
  },
  monoSmall: {
    fontFamily: FONTS.mono,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: -0.4,
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const RADII = {field: 12, card: 16, sheet: 24, full: 999};
export const SCREEN_MARGIN = 16;
export const CARD_GAP = 12;
export const CARD_SHADOW = '0 2px 10px rgba(7, 25, 82, 0.08)';
export const MIN_TOUCH_SIZE = 44;
export const MAX_FONT_SCALE = 2;
export const ANIMATION_DURATION_MS = 200;
