import {findMatches} from './findMatches';
import {decodeValue, extractText, getAttribute} from './markup';

const MAX_MARKUP_LENGTH = 300_000;
const MAX_TEXT_LENGTH = 40_000;
const MAX_HEADING_MARKUP_LENGTH = 2000;
const MAX_HIDDEN_ELEMENT_COUNT = 50_000;

const HIDDEN_ELEMENT_NAMES = [
  'script',
  'select',
  'style',
  'svg',
  'template',
  'textarea',
  'title',
];
const HIDDEN_ELEMENT_START = new RegExp(
  `<(?:!(?=--)|(${HIDDEN_ELEMENT_NAMES.join('|')})(?=[\\s/>])[^>]*>?)`,
  'gi',
);
const END_TAGS = new Map(
  HIDDEN_ELEMENT_NAMES.map(name => [name, new RegExp(`</${name}\\s*>`, 'gi')]),
);
const COMMENT_END = /-->/g;
const META_TAG =
  /<meta\s(?=[^<>]{0,1000}(?:og:site_name|og:title|description))[^<>]{0,1000}/gi;

const findFromIndex = (text, pattern, index) => {
  pattern.lastIndex = index;
  return pattern.exec(text);
};

// Hermes scans to the end of the input for each match of a lazy `[^]*?`, so
// end tags are found by a second search.
const splitHiddenElements = html => {
  const hiddenElements = [];
  const renderedParts = [];
  let index = 0;
  while (renderedParts.length < MAX_HIDDEN_ELEMENT_COUNT) {
    const start = findFromIndex(html, HIDDEN_ELEMENT_START, index);
    renderedParts.push(html.slice(index, start?.index));
    if (!start) {
      break;
    }
    const [tag] = start;
    const name = start[1]?.toLowerCase();
    index = start.index + tag.length;
    if (!tag.endsWith('/>')) {
      const end = findFromIndex(html, END_TAGS.get(name) ?? COMMENT_END, index);
      hiddenElements.push({name, tag, content: html.slice(index, end?.index)});
      index = end ? end.index + end[0].length : html.length;
    }
  }
  return {hiddenElements, markup: renderedParts.join('')};
};

// Contact details are in the header or the footer of a very long page.
const truncateMiddle = (text, maxLength) =>
  text.length > maxLength
    ? `${text.slice(0, maxLength / 2)}\n${text.slice(-maxLength / 2)}`
    : text;

const getMetaContent = (metaTags, key) => {
  const metaTag = metaTags.find(tag =>
    ['property', 'name'].some(
      name => getAttribute(tag, name).toLowerCase() === key,
    ),
  );
  return metaTag ? getAttribute(metaTag, 'content') : '';
};

const getHeading = markup => {
  const index = markup.search(/<h1\b/i);
  if (index < 0) {
    return '';
  }
  const [heading] = markup
    .slice(index, index + MAX_HEADING_MARKUP_LENGTH)
    .split(/<\/h\d/i);
  return decodeValue(extractText(heading));
};

/**
 * Splits `html` into the parts that the sources read. `markup` excludes
 * comments and elements that are not rendered as text. An absent part is ''.
 */
export const scanPage = html => {
  const {hiddenElements, markup} = splitHiddenElements(html);
  const boundedMarkup = truncateMiddle(markup, MAX_MARKUP_LENGTH);
  const metaTags = findMatches(boundedMarkup, META_TAG).map(([tag]) => tag);
  const title = hiddenElements.find(({name}) => name === 'title');
  return {
    jsonLdBlocks: hiddenElements
      .filter(({name, tag}) => name === 'script' && /ld\+json/i.test(tag))
      .map(({content}) => content),
    openGraphSiteName: getMetaContent(metaTags, 'og:site_name'),
    openGraphTitle: getMetaContent(metaTags, 'og:title'),
    title: decodeValue(title?.content ?? ''),
    description:
      getMetaContent(metaTags, 'description') ||
      getMetaContent(metaTags, 'og:description'),
    heading: getHeading(boundedMarkup),
    markup,
    text: truncateMiddle(extractText(boundedMarkup), MAX_TEXT_LENGTH),
  };
};
