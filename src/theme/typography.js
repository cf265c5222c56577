import {RFValue} from 'react-native-responsive-fontsize';

// Choose a face by fontFamily. Android ignores fontWeight for these files.
export const FONTS = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
};

const DESIGN_HEIGHT = 844;
const MIN_SCALE = 0.93;
const MAX_SCALE = 1.1;
// Poppins clips below 1.4.
const LINE_HEIGHT_RATIO = 1.45;

const scaleFontSize = size =>
  Math.min(
    Math.max(RFValue(size, DESIGN_HEIGHT), Math.ceil(size * MIN_SCALE)),
    Math.floor(size * MAX_SCALE),
  );

const createTextStyle = (fontFamily, designSize) => {
  const fontSize = scaleFontSize(designSize);
  return {
    fontFamily,
    fontSize,
    lineHeight: Math.ceil(fontSize * LINE_HEIGHT_RATIO),
    includeFontPadding: false,
  };
};

export const TEXT_VARIANTS = {
  title: createTextStyle(FONTS.bold, 22),
  heading: createTextStyle(FONTS.semiBold, 17),
  rowTitle: createTextStyle(FONTS.semiBold, 15),
  input: createTextStyle(FONTS.regular, 15),
  body: createTextStyle(FONTS.regular, 14),
  bodyMedium: createTextStyle(FONTS.medium, 14),
  bodyStrong: createTextStyle(FONTS.semiBold, 14),
  secondary: createTextStyle(FONTS.regular, 13),
  label: createTextStyle(FONTS.medium, 13),
  labelStrong: createTextStyle(FONTS.semiBold, 13),
  caption: createTextStyle(FONTS.regular, 12),
  captionMedium: createTextStyle(FONTS.medium, 12),
};
