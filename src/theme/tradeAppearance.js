const BUILT_IN_APPEARANCES = new Map([
  ['plumber', {icon: 'pipe-wrench', hue: 207}],
  ['electrician', {icon: 'lightning-bolt', hue: 42}],
  ['builder', {icon: 'home-city', hue: 20}],
  ['carpenter', {icon: 'hand-saw', hue: 31}],
  ['painter', {icon: 'format-paint', hue: 275}],
  ['tiler', {icon: 'view-grid', hue: 174}],
  ['roofer', {icon: 'home-roof', hue: 355}],
  ['landscaper', {icon: 'flower', hue: 130}],
  ['air-conditioning', {icon: 'snowflake', hue: 189}],
  ['pest-control', {icon: 'bug', hue: 85}],
  ['cleaner', {icon: 'spray-bottle', hue: 320}],
  ['handyman', {icon: 'hammer-screwdriver', hue: 232}],
  ['locksmith', {icon: 'key-variant', hue: 54}],
  ['other', {icon: 'toolbox', hue: 252}],
]);

const CUSTOM_ICON = 'hammer-wrench';

const hashToHue = text =>
  [...text].reduce(
    (hue, character) => (hue * 31 + character.charCodeAt(0)) % 360,
    0,
  );

export const getHueColors = (hue, isDark) =>
  isDark
    ? {fill: `hsl(${hue}, 35%, 23%)`, content: `hsl(${hue}, 85%, 82%)`}
    : {fill: `hsl(${hue}, 85%, 93%)`, content: `hsl(${hue}, 75%, 25%)`};

/** A custom trade's hue comes from its id, so it survives a rename. */
export const getTradeAppearance = (tradeId, isDark) => {
  const {icon, hue} = BUILT_IN_APPEARANCES.get(tradeId) ?? {
    icon: CUSTOM_ICON,
    hue: hashToHue(tradeId),
  };
  return {icon, ...getHueColors(hue, isDark)};
};
