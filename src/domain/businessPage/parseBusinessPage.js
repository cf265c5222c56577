import {MAX_PAGE_LENGTH} from '../limits';
import {suggestTradeId} from '../tradeKeywords';
import {formatWebsite} from '../website';
import {findCopyrightHolder} from './fields/name';
import {getDistinctPhones} from './fields/phones';
import {parseWebsite} from './fields/website';
import {scanPage} from './scanPage';
import {readContactLinks} from './sources/contactLinks';
import {readJsonLd} from './sources/jsonLd';
import {readOpenGraph} from './sources/openGraph';
import {readTitle} from './sources/title';
import {readVisibleText} from './sources/visibleText';

// In priority order. Each returns the fields that it finds.
const SOURCE_READERS = [
  readJsonLd,
  readOpenGraph,
  readContactLinks,
  readTitle,
  readVisibleText,
];

// Parked domains, bot challenges and error pages are often sent with status 200.
const NON_BUSINESS_TITLE =
  /\b(is|may be) for sale\b|\b(this|parked) domain\b|\bdomain (for sale|expired)\b|^(just a moment|one moment, please|attention required|access denied|checking your browser|account suspended|index of \/|40[34]\W*(forbidden|not found|$)|(page|site) not found)/i;

const isBusinessPage = ({title, heading}) =>
  !NON_BUSINESS_TITLE.test(title) && !NON_BUSINESS_TITLE.test(heading);

const readSources = (html, website) => {
  const parts = scanPage(html.slice(0, MAX_PAGE_LENGTH));
  const page = {
    ...parts,
    hostname: formatWebsite(website ?? '').split('/')[0],
    copyrightHolder: findCopyrightHolder(parts.text),
  };
  return isBusinessPage(page) ? SOURCE_READERS.map(read => read(page)) : [];
};

/**
 * Returns the tradie fields found in the `html` served at `url`: null, or []
 * for `phones`, where there is none. Every value satisfies tradieFieldsSchema.
 */
export const parseBusinessPage = (html, url) => {
  const website = parseWebsite(url);
  const sources = readSources(html, website);
  const getFirstValue = field =>
    sources.map(source => source[field]).find(Boolean) ?? null;
  const name = getFirstValue('name');
  return {
    name,
    phones: getDistinctPhones(sources.flatMap(source => source.phones ?? [])),
    email: getFirstValue('email'),
    website: getFirstValue('website') ?? website,
    address: getFirstValue('address'),
    // A specific schema type outranks keywords; a generic type comes last.
    tradeId:
      getFirstValue('declaredTradeId') ??
      suggestTradeId(name ?? '') ??
      getFirstValue('tradeId') ??
      getFirstValue('fallbackTradeId'),
  };
};
