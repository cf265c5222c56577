import {suggestTradeId} from '../../tradeKeywords';
import {findName, MIN_NAME_SCORE} from '../fields/name';

/** Reads og:site_name and og:title. */
export const readOpenGraph = page => ({
  name:
    findName(page.openGraphSiteName, page, MIN_NAME_SCORE.declared) ??
    findName(page.openGraphTitle, page, MIN_NAME_SCORE.plausible),
  tradeId: suggestTradeId(`${page.openGraphSiteName} ${page.openGraphTitle}`),
});
