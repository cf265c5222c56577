import {suggestTradeId} from '../../tradeKeywords';
import {isDesignerCredit} from '../caption';
import {findAddress} from '../fields/address';
import {findEmail} from '../fields/email';
import {findName, MIN_NAME_SCORE} from '../fields/name';
import {createPhone, findPhoneNumbers} from '../fields/phones';

const LEADING_PROPER_NOUN = /^[A-Z][\w'’-]*(?: (?:& |and )?[A-Z][\w'’-]*)*/;

const findNameInText = page => {
  const {heading, copyrightHolder, description} = page;
  const subject = description.match(LEADING_PROPER_NOUN)?.[0] ?? '';
  return (
    findName(
      `${heading} | ${copyrightHolder}`,
      page,
      MIN_NAME_SCORE.supported,
    ) ?? findName(subject, page, MIN_NAME_SCORE.confirmed)
  );
};

/** Reads the text of the page, then its meta description. */
export const readVisibleText = page => {
  const text = `${page.text}\n${page.description}`;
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
