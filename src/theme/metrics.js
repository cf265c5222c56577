export const SPACING = {xs: 4, sm: 8, md: 12, gutter: 16, lg: 24};

export const RADIUS = {
  pill: 8,
  input: 10,
  button: 12,
  card: 14,
  header: 18,
  sheet: 22,
};

export const CARD_PADDING = 14;

export const TOUCH_TARGET = 44;

export const CONTROL_HEIGHT = 48;

export const NARROW_SCREEN_WIDTH = 360;
