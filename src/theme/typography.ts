import type {TextStyle} from 'react-native';

/** Text stops growing at this multiple of its size. */
export const MAX_FONT_SCALE = 2;

/** Each weight is its own font file, so styles set no `fontWeight`. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
  displayExtraBold: 'InterDisplay-ExtraBold',
  displayBlack: 'InterDisplay-Black',
} as const;

function createTextStyle(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
): TextStyle {
  return {fontFamily, fontSize, lineHeight, letterSpacing};
}

export const typography = {
  displayLarge: createTextStyle(fonts.displayBlack, 44, 46, -0.5),
  display: createTextStyle(fonts.displayBlack, 34, 38, -0.2),
  title: createTextStyle(fonts.displayExtraBold, 22, 26),
  heading: createTextStyle(fonts.bold, 17, 22, -0.3),
  headerTitle: createTextStyle(fonts.bold, 17, 22, -0.3),
  button: createTextStyle(fonts.bold, 16, 20, -0.2),
  buttonMedium: createTextStyle(fonts.bold, 15, 20, -0.2),
  buttonSmall: createTextStyle(fonts.bold, 14, 18, -0.1),
  label: createTextStyle(fonts.semiBold, 15, 20, -0.15),
  body: createTextStyle(fonts.regular, 15, 21, -0.1),
  caption: createTextStyle(fonts.medium, 13, 18),
  micro: createTextStyle(fonts.semiBold, 12, 16),
  overline: {
    ...createTextStyle(fonts.extraBold, 11, 14, 1.5),
    textTransform: 'uppercase',
  },
  overlineLarge: {
    ...createTextStyle(fonts.extraBold, 12, 16, 1.5),
    textTransform: 'uppercase',
  },
  tab: createTextStyle(fonts.semiBold, 11, 14),
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
