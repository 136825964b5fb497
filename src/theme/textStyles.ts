import type { TextStyle } from 'react-native';

/** A weight is selected by family name, because Android ignores `fontWeight` on bundled fonts. */
export const fontFamilies = {
  display: 'DMSans-ExtraBold',
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const textStyles = {
  hero: { fontFamily: fontFamilies.display, fontSize: 54, lineHeight: 62, letterSpacing: -1.5 },
  title: { fontFamily: fontFamilies.display, fontSize: 32, lineHeight: 39, letterSpacing: -0.8 },
  heading: { fontFamily: fontFamilies.display, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  numeral: { fontFamily: fontFamilies.display, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  action: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  rowTitle: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 22 },
  control: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 20 },
  paragraph: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  detail: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  detailStrong: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 18 },
  axis: { fontFamily: fontFamilies.regular, fontSize: 11, lineHeight: 14 },
  overline: {
    fontFamily: fontFamilies.bold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
