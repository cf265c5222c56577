import {processColor} from 'react-native';
import {BUILT_IN_TRADES} from '~domain/trades';
import {DARK_THEME, LIGHT_THEME} from '~theme';
import {getHueColors, getTradeAppearance} from '~theme/tradeAppearance';

const MIN_TEXT_CONTRAST = 4.5;

// The pairs that components combine themselves, in addition to the tones.
const BACKGROUNDS_BY_TEXT_COLOR = {
  text: ['background', 'surface', 'tint', 'successFill'],
  textSecondary: ['background', 'surface', 'tint', 'successFill'],
  error: ['background', 'surface'],
  warning: ['surface'],
  success: ['background', 'surface'],
  onHeader: ['header'],
  onHeaderSecondary: ['header'],
  onSolid: ['toast', 'badge'],
  accent: ['toast'],
};

const COLOR_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(
  ([textName, backgroundNames]) =>
    backgroundNames.map(backgroundName => [textName, backgroundName]),
);

const linearizeChannel = value =>
  value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;

/** Returns the WCAG relative luminance of an opaque `color`. */
const getLuminance = color => {
  const [, red, green, blue] = Buffer.from(
    processColor(color).toString(16),
    'hex',
  );
  return (
    0.2126 * linearizeChannel(red / 255) +
    0.7152 * linearizeChannel(green / 255) +
    0.0722 * linearizeChannel(blue / 255)
  );
};

const getContrast = ({content, fill}) => {
  const luminances = [getLuminance(content), getLuminance(fill)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

it.each([
  ['hsl(0, 0%, 0%)', 21],
  ['#767676', 4.54],
  ['#0000FF', 8.59],
])(
  'measures the reference colour %s on white as %d',
  (content, expectedRatio) => {
    expect(getContrast({content, fill: '#FFFFFF'})).toBeCloseTo(expectedRatio);
  },
);

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('the %s theme has enough contrast', (themeName, {colors, tones, isDark}) => {
  it.each(COLOR_PAIRS)('for %s on %s', (textName, backgroundName) => {
    const tone = {content: colors[textName], fill: colors[backgroundName]};

    expect(getContrast(tone)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(Object.entries(tones))('for the %s tone', (toneName, tone) => {
    expect(getContrast(tone)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(BUILT_IN_TRADES)('for the trade $name', ({id}) => {
    const tone = getTradeAppearance(id, isDark);

    expect(getContrast(tone)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it('for every hue that a custom trade can have', () => {
    const ratios = Array.from({length: 360}, (_, hue) =>
      getContrast(getHueColors(hue, isDark)),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
