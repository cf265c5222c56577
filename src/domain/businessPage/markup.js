import {decode} from 'html-entities';
import {collapseWhitespace, truncateText} from '../text';

const MAX_VALUE_LENGTH = 500;

// A tag ends at an unquoted ">". An unquoted "<" fails the match, so unclosed
// tags take linear time. The second alternative covers an unbalanced quote.
const TAG_END = '(?:[^<>"]*(?:"[^"]*"[^<>"]*){0,40}>|[^<>]*>)';
const TAG = new RegExp(`<[a-z/!?]${TAG_END}`, 'gi');
const INLINE_TAG = new RegExp(
  `</?(?:a|abbr|b|em|font|i|img|small|span|strong|sup|u)\\b${TAG_END}`,
  'gi',
);
const FORMAT_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;

const decodeText = text => decode(text).replace(FORMAT_CHARACTERS, '');

/** Returns a title, attribute or JSON-LD string as one decoded, bounded line. */
export const decodeValue = value =>
  collapseWhitespace(decodeText(truncateText(value.trim(), MAX_VALUE_LENGTH)));

/** Returns the decoded value of attribute `name` in `tag`, or ''. */
export const getAttribute = (tag, name) => {
  const match = tag.match(
    new RegExp(`[\\s"']${name}\\s*=\\s*(?:"([^"]*)|'([^']*)|([^\\s>]*))`, 'i'),
  );
  return match ? decodeValue(match[1] ?? match[2] ?? match[3]) : '';
};

/** Returns the text of `markup`, with a line feed at each block boundary. */
export const extractText = markup => {
  const text = markup
    .replace(/[\r\n]+/g, ' ')
    .replace(INLINE_TAG, ' ')
    .replace(TAG, '\n');
  return decodeText(text)
    .replace(/[^\S\n]{2,}|[^\S\n ]/g, ' ')
    .replace(/ ?\n\s*/g, '\n')
    .replace(/ ,/g, ',');
};
