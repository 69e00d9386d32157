import type {TextStyle} from 'react-native';

/** PostScript names, which are also the file names that Android resolves. */
export const fontFamilies = {
  heading: 'Fraunces-SemiBold',
  regular: 'Figtree-Regular',
  medium: 'Figtree-Medium',
  semiBold: 'Figtree-SemiBold',
  reading: 'Literata-Regular',
  readingItalic: 'Literata-Italic',
} as const;

export const MAX_FONT_SCALE = 2;
/** For text in a pinned bar, whose height is taken from the content. */
export const MAX_BAR_FONT_SCALE = 1.3;

export const textStyles = {
  display: {fontFamily: fontFamilies.heading, fontSize: 30, lineHeight: 36},
  title: {fontFamily: fontFamilies.heading, fontSize: 22, lineHeight: 28},
  subtitle: {fontFamily: fontFamilies.heading, fontSize: 18, lineHeight: 24},
  body: {fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 24},
  bodyMedium: {fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 22},
  label: {fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 22},
  small: {fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20},
  smallLabel: {fontFamily: fontFamilies.semiBold, fontSize: 14, lineHeight: 20},
  caption: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  reading: {fontFamily: fontFamilies.reading, fontSize: 18, lineHeight: 30},
  readingSmall: {
    fontFamily: fontFamilies.reading,
    fontSize: 16,
    lineHeight: 25,
  },
  readingItalic: {
    fontFamily: fontFamilies.readingItalic,
    fontSize: 16,
    lineHeight: 25,
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
