import {suggestTradeId} from '../../tradeKeywords';
import {findMatches} from '../findMatches';
import {AUSTRALIAN_STATES, CANADIAN_PROVINCES, US_STATES} from './regions';

const MAX_ADDRESS_LENGTH = 140;
const MAX_POSTCODE_COUNT = 10;

// Regular expression fragments. Every repetition is bounded, so searches are linear.
const REGION = `(?:${AUSTRALIAN_STATES}|${CANADIAN_PROVINCES}|${US_STATES})`;
const SEPARATOR = '(?:[.,]{0,2}\\s|,| [|·•–-] )';
const WORD = "(?:(?:St|Mt|Ft)\\.|[A-ZÀ-Þ][A-Za-zÀ-ÿ'’-]{1,24})";
const PLACE = `${WORD}(?: (?:on |upon )?${WORD}){0,2}`;

const STREET_TYPES = [
  'Avenue|Ave|Boulevard|Blvd|Circle|Circuit|Close|Court|Ct|Crescent|Cres',
  'Drive|Dr|Gardens|Grove|Highway|Hwy|Lane|Ln|Parade|Pde|Parkway|Pkwy',
  'Place|Pl|Road|Rd|Square|Street|St|Terrace|Tce|Trail|Way',
].join('|');
const UNIT_TYPE = '(?:Unit|Suite|Ste\\.?|Shop|Level|Flat|Apt\\.?)';
const UNIT = `(?:(?:${UNIT_TYPE} #?|#)[\\w-]{1,6}|\\d\\w\\w Floor|[A-Z]\\d{1,4})`;
const HOUSE_NUMBER = `(?:${UNIT},? |${UNIT_TYPE} )?\\b\\d{1,6}[A-Za-z]?(?:[/-]\\d{1,5})?,?`;
const STREET_WORD = `(?:${WORD}\\.?|[A-Z]\\.?|\\d{1,3}(?:st|nd|rd|th))`;
const STREET = `(?:${HOUSE_NUMBER}(?: ${STREET_WORD}){1,5}(?: \\d{1,4})?|P\\.? ?O\\.? Box \\d{1,6})`;
const TYPED_STREET = `${HOUSE_NUMBER}(?: ${STREET_WORD}){1,3} (?:${STREET_TYPES})`;
const EUROPEAN_STREET =
  '(?:\\b[A-Z][a-zäöüß]{1,20}[ -]?(?:[Ss]tra(?:ß|ss)e|[Ss]tr\\.|[Ww]eg|platz|allee) \\d{1,3}[a-z]?|' +
  '\\b\\d{1,3},? (?:[Rr]ue|[Aa]venue|[Cc]hemin) [^\\d\\n]{2,40})';
const OPTIONAL_UNIT = `(?:${SEPARATOR}${UNIT})?`;

const POSTCODE = new RegExp(
  `\\b(?:${[
    // Only NSW and ACT postcodes start with 2, so "QLD 2027" is a year.
    `(?:NSW|New South Wales|ACT)${SEPARATOR}2\\d{3}`,
    `(?:${AUSTRALIAN_STATES})${SEPARATOR}[03-7]\\d{3}`,
    `(?:${US_STATES})${SEPARATOR}\\d{5}(?:-\\d{4})?`,
    `(?:(?:${CANADIAN_PROVINCES})${SEPARATOR})?[A-Z]\\d[A-Z] ?\\d[A-Z]\\d`,
    // United Kingdom.
    '[A-Z]{1,2}\\d[A-Z\\d]? ?\\d[ABD-HJLNP-UW-Z]{2}',
  ].join('|')})\\b`,
  'g',
);
const STREET_BEFORE_POSTCODE = new RegExp(
  `${STREET}${OPTIONAL_UNIT}(?:${SEPARATOR}${PLACE}){0,3}${SEPARATOR}$`,
);
const PLACE_BEFORE_POSTCODE = new RegExp(
  `\\b${PLACE}(?:,? ${PLACE}){0,2}${SEPARATOR}$`,
);

// In order of confidence. Group 1 is the address.
const OTHER_ADDRESS_FORMS = [
  // "Lindenweg 4, 12043 Berlin"
  `(${EUROPEAN_STREET}${SEPARATOR}\\d{4,5} ${PLACE})`,
  // "8 Mill Lane, Newtown"
  `(${TYPED_STREET}${OPTIONAL_UNIT}\\.?(?:,\\s${PLACE}){1,2})`,
  // "based in Leeds"
  `\\b(?:[Bb]ased|[Ll]ocated) (?:[Ii]n|out of) (${PLACE}(?:,? ${REGION}\\b)?)`,
].map(source => new RegExp(source));

// "Duluth, MN" outside a sentence: alone, between separators or after a copyright.
const STANDALONE_LOCALITY = new RegExp(
  `(?:^[^\\w\\n]{0,4}|[|·•] |(?:Address|Location): |©[^©\\n]{0,60}[,.] )(${PLACE}(?:, ${REGION}| (?:${AUSTRALIAN_STATES})))(?=$|\\.| [|·•])`,
  'gm',
);

// The last digits of a phone number or a year would be read as a house number.
const PHONE_NUMBER_OR_YEAR =
  /\d[\d ().-]{7,}\d|(?:©|copyright|since|est\.?) ?\d{4}/i;
const PLACEHOLDER_ADDRESS =
  /^1234? (Main|Street)\b|\b(Anytown|Your City|Lorem|12345$)\b|^City\b/i;
const SERVICE_AREA =
  /\b(serving|servicing|licensed|insured|county|area|region(al)?)\b/i;

const findBeforePostcode = (text, postcode, pattern) => {
  const precedingText = text
    .slice(Math.max(0, postcode.index - MAX_ADDRESS_LENGTH), postcode.index)
    .split(PHONE_NUMBER_OR_YEAR)
    .pop();
  const match = precedingText.match(pattern);
  return match && match[0] + postcode[0];
};

const findPostalAddresses = text => {
  const postcodes = findMatches(text, POSTCODE).slice(0, MAX_POSTCODE_COUNT);
  return [STREET_BEFORE_POSTCODE, PLACE_BEFORE_POSTCODE].flatMap(pattern =>
    postcodes.map(postcode => findBeforePostcode(text, postcode, pattern)),
  );
};

// Several different localities are a list of service areas.
const findOnlyLocality = text => {
  const localities = findMatches(text, STANDALONE_LOCALITY)
    .map(([, locality]) => locality)
    .filter(
      locality => !SERVICE_AREA.test(locality) && !suggestTradeId(locality),
    );
  const placeNames = new Set(
    localities.map(locality => locality.split(',')[0]),
  );
  return placeNames.size === 1 ? localities[0] : null;
};

/** Returns the most complete address in `text` as one line, or null. */
export const findAddress = text => {
  const address =
    findPostalAddresses(text).find(Boolean) ??
    OTHER_ADDRESS_FORMS.map(pattern => text.match(pattern)?.[1]).find(
      Boolean,
    ) ??
    findOnlyLocality(text);
  return address && !PLACEHOLDER_ADDRESS.test(address)
    ? address.replace(/,?\n| [|·•–-] /g, ', ')
    : null;
};
