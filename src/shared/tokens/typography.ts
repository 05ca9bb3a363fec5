/** Each weight is its own family, because Android does not select an asset font by `fontWeight`. */
export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

const { regular, medium, semiBold, bold } = FONT_FAMILIES;

export const TEXT_STYLES = {
  display: { fontFamily: bold, fontSize: 44, lineHeight: 50, letterSpacing: -1 },
  headline: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  question: { fontFamily: semiBold, fontSize: 20, lineHeight: 27, letterSpacing: -0.3 },
  heading: { fontFamily: semiBold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  bodyMedium: { fontFamily: medium, fontSize: 16, lineHeight: 22 },
  bodyBold: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  explanation: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  button: { fontFamily: semiBold, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  labelMedium: { fontFamily: medium, fontSize: 14, lineHeight: 20 },
  labelBold: { fontFamily: semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
  footnote: { fontFamily: regular, fontSize: 12, lineHeight: 17 },
  tab: { fontFamily: medium, fontSize: 11, lineHeight: 14, letterSpacing: -0.2 },
};

export type TextVariant = keyof typeof TEXT_STYLES;
