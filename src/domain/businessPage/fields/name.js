import {MAX_LENGTH} from '../../limits';
import {normalizeText, truncateText} from '../../text';
import {suggestTradeId} from '../../tradeKeywords';
import {findMatches} from '../findMatches';

const MIN_KEY_LENGTH = 5;
const MAX_NAME_WORD_COUNT = 7;

const SEGMENT_SEPARATOR = /[|•·»—]|:+ | [–~/-]+ |[–-] /;
// In "A - Z Plumbing" and "Smith / Jones Roofing", the separator joins two words.
const JOINED_FIRST_WORD = /^([^\s|]+) [–/-] [^|•·»—:–/-]+$/;
const NAME_AFFIXES =
  /^welcome to | (home ?page|website|[(+]?\d[\d ().-]{8,})$/gi;
const SYMBOLS = /[®™\u2190-\u2bff]|\ufe0f|[\ud83c-\ud83e][\udc00-\udfff]/g;
const EDGE_PUNCTUATION = /^[ ,]+|[ ,!]+$/g;
const GENERIC_NAMES = [
  /^(home( ?page)?|welcome|index|main|accueil|startseite)$/i,
  /^(about( us)?|contact( us)?|(our )?services|coming soon|under construction)$/i,
  // Defaults of site builders and project templates.
  /^(my|your) ?(wordpress )?(site|website|blog|company)( title|[ \d-]*)$/i,
  /^(untitled.*|document|site title|(react|vite|create next)( app| \+ .*))$/i,
  // A bare domain name, a phone number or nothing.
  /^(\S+\.(com|net|org|au|uk|ca|nz)|[\d\s()+.-]*)$/i,
];
const LEGAL_SUFFIX = /\b(inc|llc|ltd|limited|pty|corp|gmbh)\b/i;
const IGNORED_KEY_PARTS =
  /\b(the|and|inc|llc|ltd|limited|pty|corp)\b|[^a-z\d]/g;

const SENTENCE_MARKER = / (in|for|near|across|serving|since|you|your) |\?/i;
const LOCATION_SUFFIX = /( in | serving |, (?!inc|llc|ltd))[^&]*$/i;
const LOWER_CASE_WORD = / (?!and\b|the\b)[a-z]{3}/;
const SEARCH_PHRASE_START =
  /^(#1|24\/7|affordable|best|commercial|emergency|expert|licensed|local|premier|professional|quality|reliable|residential|top|trusted|your)\b/i;
const SEARCH_PHRASE_END =
  / (plumber|electrician|roofer|painter|contractor|specialist|expert)s?$/i;

const COPYRIGHT_NOTICE =
  /(?:©|copyright)(?:©|copyright|\(c\)|(?:19|20)\d\d|by\b|[ ,.|–-]){0,20}([^\n]{0,100})/gi;
const COPYRIGHT_SUFFIX =
  /[ ,.]*(all rights|proudly|powered by|\b(19|20)\d\d\b|\bABN\b).*|\.$/i;

const getNameKey = text => normalizeText(text).replace(IGNORED_KEY_PARTS, '');

const containsName = (text, name) => {
  const nameKey = getNameKey(name);
  return nameKey.length >= MIN_KEY_LENGTH && getNameKey(text).includes(nameKey);
};

/** True if one name contains the other, ignoring punctuation and legal suffixes. */
export const isSameBusinessName = (left, right) =>
  left === right || containsName(left, right) || containsName(right, left);

const splitSegments = text =>
  text
    .replace(SYMBOLS, '')
    .split(SEGMENT_SEPARATOR)
    .map(segment =>
      segment.replace(EDGE_PUNCTUATION, '').replace(NAME_AFFIXES, ''),
    )
    .filter(segment => !GENERIC_NAMES.some(pattern => pattern.test(segment)));

// "Plumbers in Leeds"
const isTagline = segment =>
  SENTENCE_MARKER.test(segment) ||
  segment.split(' ').length > MAX_NAME_WORD_COUNT;

// "Emergency Plumbing", "Leeds Plumber". A real name can also have this form.
const isSearchPhrase = segment =>
  SEARCH_PHRASE_START.test(segment) ||
  SEARCH_PHRASE_END.test(segment) ||
  LOWER_CASE_WORD.test(segment) ||
  segment.includes(',') ||
  suggestTradeId(segment.split(' ')[0]) !== null;

// A host name may spell out the "&" that a name key omits.
const isInHostname = (segment, hostname) =>
  [hostname, hostname.replace(/and/g, '')].some(text =>
    containsName(text, segment),
  );

const scoreSegment = (segment, {hostname, copyrightHolder}) =>
  [
    [3, containsName(copyrightHolder, segment)],
    [3, isInHostname(segment, hostname)],
    [2, LEGAL_SUFFIX.test(segment)],
    [1, suggestTradeId(segment) !== null],
    [-1, isSearchPhrase(segment)],
    [-2, isTagline(segment)],
  ].reduce((score, [weight, applies]) => (applies ? score + weight : score), 0);

// "Acme Tiling in Leeds" is cut only if the page confirms "Acme Tiling".
const removeLocation = (segment, {hostname, copyrightHolder}) => {
  const name = segment.replace(LOCATION_SUFFIX, '');
  const isConfirmed =
    containsName(copyrightHolder, name) || isInHostname(name, hostname);
  return isConfirmed && !isSearchPhrase(name) ? name : segment;
};

/** The evidence that findName requires of a segment. */
export const MIN_NAME_SCORE = {
  // The source states that the text is a name.
  declared: -Infinity,
  // The text does not read as a tagline.
  plausible: 0,
  // The text has at least a trade keyword or a legal suffix.
  supported: 1,
  // As strong as a match in the host name or the copyright notice.
  confirmed: 3,
};

/**
 * Returns the segment of `text` ("Home | Acme Tiling | Free quotes") that is
 * most likely the business name, or null if none reaches `minScore`.
 */
export const findName = (text, page, minScore) => {
  const [best] = splitSegments(text)
    .map(segment => removeLocation(segment, page))
    .map(segment => ({segment, score: scoreSegment(segment, page)}))
    .filter(({score}) => score >= minScore)
    .sort((left, right) => right.score - left.score);
  return best ? truncateText(best.segment, MAX_LENGTH.name) : null;
};

/** Returns the name in `text`, which its source states to be a name. */
export const findDeclaredName = (text, page) => {
  const name = findName(text, page, MIN_NAME_SCORE.declared);
  const firstWord = JOINED_FIRST_WORD.exec(text)?.[1];
  const isFirstWordLost =
    firstWord &&
    name !== firstWord &&
    splitSegments(firstWord).length > 0 &&
    !isSearchPhrase(firstWord);
  return isFirstWordLost ? truncateText(text, MAX_LENGTH.name) : name;
};

/** Returns the name in the first copyright notice of `text` that has one, or ''. */
export const findCopyrightHolder = text =>
  findMatches(text, COPYRIGHT_NOTICE)
    .map(([, notice]) => splitSegments(notice.replace(COPYRIGHT_SUFFIX, ''))[0])
    .find(Boolean) ?? '';
