import {isValidEmail} from '../../email';
import {getCaption, isDesignerCredit} from '../caption';
import {findMatches} from '../findMatches';

// The leading boundary keeps the search linear on one very long word.
const EMAIL_IN_TEXT =
  /(^|[^\w.+'À-ÿ-])['.-]{0,3}(\w[\w.+'-]{0,63}@(?:[a-z\d-]{1,63}\.){1,5}[a-z]{2,24})\b/gi;
const PLACEHOLDER_EMAIL =
  /^(you|your\.?(name|e?mail)|name|example|john\.?doe)@|@(example|domain|email|company|mysite|website|your(domain|site|website|company|business|email))\.(com|org|net)\b/i;
const IMAGE_FILE_NAME = /\.(gif|jpe?g|png|svg|webp)$/i;

/** Returns the first email address in `text` that is the business's own, or null. */
export const findEmail = text => {
  const emailMatch = findMatches(text, EMAIL_IN_TEXT).find(match => {
    const [, boundary, email] = match;
    return (
      isValidEmail(email) &&
      !PLACEHOLDER_EMAIL.test(email) &&
      !IMAGE_FILE_NAME.test(email) &&
      !isDesignerCredit(getCaption(text, match.index + boundary.length))
    );
  });
  return emailMatch?.[2] ?? null;
};
