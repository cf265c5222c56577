import {normalizeText} from './text';

// Each keyword is a regular expression that matches whole words of normalized text.
const TRADE_KEYWORDS = {
  plumber: [
    'plumb(ers?|ing)?',
    'drain(s|age|layers?)?',
    'rooter',
    'gas ?fitt(ers?|ing)',
    '(gas|heating) engineers?',
    'boilers?',
    'plomb(ier|erie)',
    'klempner(ei)?',
  ],
  electrician: [
    'electric(als?|ians?|s)?',
    'spark(y|ies?)',
    'electrici(en|te)',
    'elektr(iker|o[a-z]*)',
  ],
  builder: ['(home)?builders?', 'bauunternehmen'],
  carpenter: [
    'carpent(ers?|ry)',
    'chipp(y|ies?)',
    'joiner[sy]?',
    'cabinet ?mak(ers?|ing)',
    'cabinetry',
    'woodwork(s|ing)?',
    'menuis(ier|erie)',
    '(tischler|schreiner)(ei)?',
  ],
  painter: [
    'paint(ers?|ing)',
    'decorat(ors?|ing)',
    'peintres?',
    'maler(betrieb|meister)?',
  ],
  tiler: ['til(es?|ers?|ing)', 'carreleur', 'fliesenleger'],
  roofer: ['roof(s|ers?|ing)?', 'couvreurs?', 'toitures?', 'dachdecker[a-z]*'],
  landscaper: [
    '(land|hard)scap(es?|ers?|ing)',
    'garden(ers?|ing)',
    'garden (care|design|maintenance|services)',
    'lawn(s|care)?',
    'mowing',
    'paysagiste',
    'gartenbau',
  ],
  'air-conditioning': [
    'air ?con(ditioning|ditioners?)?',
    'hvac',
    'cooling',
    'refrigeration',
    'heat(ing)? (and )?(air|ac)',
    'ac repairs?',
    'heat pumps?',
    'furnaces?',
    'climatisation',
  ],
  'pest-control': [
    'pests?',
    'termites?',
    'rodents?',
    'wildlife (control|removal)',
    'exterminat(ors?|ing|ion|eurs?)',
  ],
  cleaner: [
    'clean(ers?|ing)',
    'maids?',
    'housekeep(ers?|ing)',
    'janitorial',
    '(pressure|power|window) ?wash(ing)?',
    'nettoyage',
  ],
  handyman: ['handy ?(man|men|woman|person)', 'odd jobs?'],
  locksmith: ['lock ?smith(s|ing)?', 'locks? (and )?(keys?|safe)', 'serrurier'],
};

// These count only without a keyword above: "Hale Construction & Roofing" is a roofer.
const FALLBACK_KEYWORDS = {
  builder: [
    'building',
    'constructions?',
    'general contract(ors?|ing)',
    'renovations?',
    'remodell?(ers?|ing)',
  ],
  handyman: ['(home|property) (maintenance|repairs?)'],
};

const UNRELATED_PHRASES = /under construction|(web ?)?site builder|dry clean/g;

const compileKeywords = keywordsByTradeId =>
  Object.entries(keywordsByTradeId).map(([tradeId, keywords]) => ({
    tradeId,
    pattern: new RegExp(`\\b(${keywords.join('|')})\\b`),
  }));

const TRADE_PATTERNS = compileKeywords(TRADE_KEYWORDS);
const FALLBACK_PATTERNS = compileKeywords(FALLBACK_KEYWORDS);

// "ABCRoofing" and "PolarHVAC" each become two words.
const splitCamelCase = text =>
  text.replace(/[a-z](?=[A-Z])|[A-Z](?=[A-Z][a-z]{2})/g, '$& ');

const findFirstTradeId = (words, patterns) =>
  patterns
    .map(({tradeId, pattern}) => ({tradeId, index: words.search(pattern)}))
    .filter(({index}) => index >= 0)
    .sort((left, right) => left.index - right.index)[0]?.tradeId;

/** Returns the id of the built-in trade that `text` names first, or null. */
export const suggestTradeId = text => {
  const words = normalizeText(splitCamelCase(text))
    .replace(/[^a-z]+/g, ' ')
    .replace(UNRELATED_PHRASES, '');
  return (
    findFirstTradeId(words, TRADE_PATTERNS) ??
    findFirstTradeId(words, FALLBACK_PATTERNS) ??
    null
  );
};
