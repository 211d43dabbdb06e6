export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

export const radius = {sm: 8, field: 12, day: 16, card: 20, sheet: 28, pill: 999};

export const sizes = {touchTarget: 48, control: 52};

// Text in a bar that does not scroll scales less than content, to leave room for it.
export const MAX_BAR_FONT_SCALE = 1.4;

// Above this, the text beside an avatar needs the avatar's width.
export const MAX_FONT_SCALE_WITH_AVATAR = 1.5;

// Each weight is a family of its own: with `fontWeight`, Android falls back to the system font.
export const fonts = {
  regular: 'AtkinsonHyperlegibleNext-Regular',
  semiBold: 'AtkinsonHyperlegibleNext-SemiBold',
  bold: 'AtkinsonHyperlegibleNext-Bold',
};

export const typography = {
  display: {fontFamily: fonts.bold, fontSize: 40, lineHeight: 48},
  title: {fontFamily: fonts.bold, fontSize: 28, lineHeight: 34},
  headline: {fontFamily: fonts.bold, fontSize: 24, lineHeight: 30},
  section: {fontFamily: fonts.bold, fontSize: 20, lineHeight: 26},
  rowTitle: {fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22},
  body: {fontFamily: fonts.regular, fontSize: 16, lineHeight: 22},
  bodyStrong: {fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22},
  secondary: {fontFamily: fonts.regular, fontSize: 14, lineHeight: 19},
  label: {fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 19},
  caption: {fontFamily: fonts.regular, fontSize: 13, lineHeight: 17},
  captionStrong: {fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 17},
};
