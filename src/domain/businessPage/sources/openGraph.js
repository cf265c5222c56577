import {suggestTradeId} from '../../tradeKeywords';
import {findName, MIN_NAME_SCORE} from '../fields/name';

const {declared, plausible, supported, confirmed} = MIN_NAME_SCORE;

/** Reads og:site_name and og:title. */
export const readOpenGraph = page => {
  const {openGraphSiteName, openGraphTitle, title} = page;
  // Either tag may hold a slogan, which must not hide a confirmed name.
  const hasNameInTitle = findName(title, page, confirmed) !== null;
  return {
    name:
      findName(
        openGraphSiteName,
        page,
        hasNameInTitle ? supported : declared,
      ) ??
      findName(openGraphTitle, page, hasNameInTitle ? supported : plausible),
    tradeId: suggestTradeId(`${openGraphSiteName} ${openGraphTitle}`),
  };
};
