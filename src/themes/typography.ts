/** Never combine these with `fontWeight`: Android then falls back to Roboto. */
export const fontFamilies = {
  regular: 'NotoSans-Regular',
  bold: 'NotoSans-Bold',
} as const;

export const typography = {
  title: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 21, lineHeight: 28 },
  row: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  badge: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
} as const;

export const MAX_FONT_SCALE = 2;

export type TextVariant = keyof typeof typography;
