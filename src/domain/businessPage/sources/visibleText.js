import {suggestTradeId} from '../../tradeKeywords';
import {isDesignerCredit} from '../caption';
import {findAddress} from '../fields/address';
import {findEmail} from '../fields/email';
import {findName, MIN_NAME_SCORE} from '../fields/name';
import {createPhone, findPhoneNumbers} from '../fields/phones';

const LEADING_PROPER_NOUN = /^[A-Z][\w'’-]*(?: (?:& |and )?[A-Z][\w'’-]*)*/;

const {supported, confirmed} = MIN_NAME_SCORE;

const findNameInText = page => {
  const {heading, copyrightHolder, description, hostname} = page;
  const subject = description.match(LEADING_PROPER_NOUN)?.[0] ?? '';
  return (
    findName(heading, page, confirmed) ??
    // A notice may name the author of the theme, so it cannot confirm itself.
    findName(copyrightHolder, {hostname, copyrightHolder: ''}, supported) ??
    findName(subject, page, confirmed) ??
    findName(heading, page, supported)
  );
};

/** Reads the text of the page, then its title and meta description. */
export const readVisibleText = page => {
  const text = [page.text, page.title, page.description].join('\n');
  return {
    name: findNameInText(page),
    phones: findPhoneNumbers(text)
      .filter(({caption}) => !isDesignerCredit(caption))
      .map(createPhone)
      .filter(Boolean),
    email: findEmail(text),
    address: findAddress(text),
    tradeId: suggestTradeId(page.heading) ?? suggestTradeId(page.description),
  };
};
