import {FONTS} from './typography';

const createFont = fontFamily => ({fontFamily, fontWeight: 'normal'});

export const createNavigationTheme = ({colors, isDark}) => ({
  dark: isDark,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.header,
    text: colors.text,
    border: colors.border,
    notification: colors.badge,
  },
  fonts: {
    regular: createFont(FONTS.regular),
    medium: createFont(FONTS.medium),
    bold: createFont(FONTS.semiBold),
    heavy: createFont(FONTS.bold),
  },
});
