import type {TextStyle} from 'react-native';

/** PostScript names. Each weight is its own family, so styles never set `fontWeight`. */
export const FONT_FAMILIES = {
  heading: 'SpaceGrotesk-Bold',
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  sevenSegment: 'DSEG7Classic-BoldItalic',
};

export const TEXT_STYLES = {
  display: {fontFamily: FONT_FAMILIES.heading, fontSize: 44, lineHeight: 50, letterSpacing: -1},
  title: {fontFamily: FONT_FAMILIES.heading, fontSize: 28, lineHeight: 32, letterSpacing: -0.6},
  heading: {fontFamily: FONT_FAMILIES.heading, fontSize: 22, lineHeight: 26, letterSpacing: -0.4},
  subheading: {
    fontFamily: FONT_FAMILIES.heading,
    fontSize: 16,
    lineHeight: 20,
    letterSpacing: -0.3,
  },
  bannerTitle: {
    fontFamily: FONT_FAMILIES.heading,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.5,
  },
  cardTitle: {fontFamily: FONT_FAMILIES.heading, fontSize: 15, lineHeight: 19, letterSpacing: -0.3},
  body: {fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 21},
  bodyMedium: {fontFamily: FONT_FAMILIES.medium, fontSize: 15, lineHeight: 21},
  bodyStrong: {fontFamily: FONT_FAMILIES.semiBold, fontSize: 15, lineHeight: 21},
  button: {fontFamily: FONT_FAMILIES.semiBold, fontSize: 16, lineHeight: 21},
  buttonSmall: {fontFamily: FONT_FAMILIES.semiBold, fontSize: 14, lineHeight: 18},
  caption: {fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18},
  captionStrong: {fontFamily: FONT_FAMILIES.semiBold, fontSize: 13, lineHeight: 18},
  footnote: {fontFamily: FONT_FAMILIES.medium, fontSize: 12, lineHeight: 16},
  label: {fontFamily: FONT_FAMILIES.medium, fontSize: 11, lineHeight: 13},
  overline: {
    fontFamily: FONT_FAMILIES.semiBold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** The largest system font scale for text in a control of fixed size, such as the dock. */
export const MAX_CONTROL_FONT_SCALE = 1.3;
