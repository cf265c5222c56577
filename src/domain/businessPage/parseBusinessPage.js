import {decode} from 'html-entities';
import {MAX_LENGTH} from '../limits';
import {collapseWhitespace, truncateText} from '../text';
import {suggestTradeId} from '../tradeKeywords';
import {normalizeWebsiteUrl} from '../website';

const TITLE = /<title>([^<]*)/i;
const TEL_LINK = /href="tel:(\+?[\d ()-]{6,30}\d)"/i;

/** Returns the tradie fields found in `html`; null or [] where there is none. */
export const parseBusinessPage = (html, url) => {
  const title = collapseWhitespace(decode(html.match(TITLE)?.[1]));
  const number = html.match(TEL_LINK)?.[1];
  return {
    name: truncateText(title, MAX_LENGTH.name) || null,
    phones: number ? [{label: 'Work', number}] : [],
    email: null,
    website: normalizeWebsiteUrl(url),
    address: null,
    tradeId: suggestTradeId(title),
  };
};
