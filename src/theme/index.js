import {darkColors, lightColors} from './colors';

/** A tone is a `fill` colour with a `content` colour that is legible on it. */
const createTones = colors => ({
  neutral: {fill: colors.tint, content: colors.text},
  primary: {fill: colors.primary, content: colors.onPrimary},
  accent: {fill: colors.accent, content: colors.onAccent},
  header: {fill: colors.headerControl, content: colors.onHeader},
  warning: {fill: colors.warningFill, content: colors.warning},
  error: {fill: colors.errorFill, content: colors.error},
  success: {fill: colors.successFill, content: colors.success},
  danger: {fill: colors.errorSolid, content: colors.onSolid},
  confirm: {fill: colors.successSolid, content: colors.onSolid},
});

export const LIGHT_THEME = {
  isDark: false,
  colors: lightColors,
  tones: createTones(lightColors),
};

export const DARK_THEME = {
  isDark: true,
  colors: darkColors,
  tones: createTones(darkColors),
};
