const MAX_CAPTION_LENGTH = 120;
const SHORT_LABEL = /^[a-z .:#]{1,20}$/i;
const DESIGNER_CREDIT =
  /\b(web ?site|site|design(ed)?|developed|powered|hosted|theme|template|seo) by\b[^|©]*$/i;

/**
 * Returns the text that introduces the value at `index`: the start of its line
 * or, if the value starts the line, a short label on the previous line.
 */
export const getCaption = (text, index) => {
  const [linePrefix, previousLine = ''] = text
    .slice(Math.max(0, index - MAX_CAPTION_LENGTH), index)
    .split('\n')
    .reverse();
  return linePrefix === '' && SHORT_LABEL.test(previousLine)
    ? previousLine
    : linePrefix;
};

/** True if the value after `caption` belongs to the maker of the site. */
export const isDesignerCredit = caption => DESIGNER_CREDIT.test(caption);
