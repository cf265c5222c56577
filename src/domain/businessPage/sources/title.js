import {suggestTradeId} from '../../tradeKeywords';
import {findName, MIN_NAME_SCORE} from '../fields/name';

/** Reads the title element. */
export const readTitle = page => ({
  name: findName(page.title, page, MIN_NAME_SCORE.plausible),
  tradeId: suggestTradeId(page.title),
});
