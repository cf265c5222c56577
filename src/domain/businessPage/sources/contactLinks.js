import {getCaption, isDesignerCredit} from '../caption';
import {findEmail} from '../fields/email';
import {createPhone, findPhoneNumbers} from '../fields/phones';
import {findMatches} from '../findMatches';
import {decodeValue, extractText, getAttribute} from '../markup';

const MAX_CONTEXT_LENGTH = 1000;
const TEL_HREF = /href ?= ?["']? ?tel:/gi;
const MAILTO_HREF =
  /href ?= ?["']? ?(?:mailto:|\/cdn-cgi\/l\/email-protection)/gi;
const CLOUDFLARE_EMAIL = /(?:email-protection#|data-cfemail=")([\da-f]{4,})/;
const SCHEME_OR_PARAMETERS = /^\w+:\/*|[?;].*/g;

// Cloudflare rewrites addresses as hexadecimal bytes, XORed with the first byte.
const decodeCloudflareEmail = hex => {
  const [key, ...bytes] = hex.match(/../g).map(pair => parseInt(pair, 16));
  // eslint-disable-next-line no-bitwise
  return String.fromCharCode(...bytes.map(byte => byte ^ key));
};

const decodeHref = href => {
  const target = href.replace(SCHEME_OR_PARAMETERS, '');
  try {
    return decodeValue(decodeURIComponent(target));
  } catch {
    return target;
  }
};

const readLink = (markup, hrefIndex) => {
  const precedingMarkup = markup.slice(
    Math.max(0, hrefIndex - MAX_CONTEXT_LENGTH),
    hrefIndex,
  );
  const [followingMarkup] = markup
    .slice(hrefIndex, hrefIndex + MAX_CONTEXT_LENGTH)
    .split(/<\/a\b/i);
  // hrefIndex is inside the start tag, so each half is completed to a whole tag.
  const precedingText = extractText(`${precedingMarkup}>`);
  const link = `<a ${followingMarkup}`;
  const encodedEmail = link.match(CLOUDFLARE_EMAIL)?.[1];
  return {
    target: encodedEmail
      ? decodeCloudflareEmail(encodedEmail)
      : decodeHref(getAttribute(link, 'href')),
    text: extractText(link),
    caption: getCaption(precedingText, precedingText.length),
  };
};

const findLinks = (markup, pattern) =>
  findMatches(markup, pattern)
    .map(({index}) => readLink(markup, index))
    .filter(({caption}) => !isDesignerCredit(caption));

const getLinkPhone = ({target, text, caption}) => {
  const [displayed] = findPhoneNumbers(text);
  return createPhone({
    number: displayed?.number ?? target,
    caption: caption + (displayed?.caption ?? text),
  });
};

/**
 * Reads tel: and mailto: links. A value in the link text outranks the target,
 * because owners edit the text of a template and leave its targets.
 */
export const readContactLinks = ({markup}) => ({
  phones: findLinks(markup, TEL_HREF).map(getLinkPhone).filter(Boolean),
  email: findLinks(markup, MAILTO_HREF)
    .map(({target, text}) => findEmail(text) ?? findEmail(target))
    .find(Boolean),
});
