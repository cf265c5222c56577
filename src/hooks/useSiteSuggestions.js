import {useSelector} from 'react-redux';
import {getSiteKey} from '~domain/jobs';
import {filterByQuery} from '~domain/search';
import {selectSiteNames} from '~redux/selectors/jobLog';

const MAX_SUGGESTION_COUNT = 4;

/** Returns the most recently used sites that match `text` without being equal to it. */
const useSiteSuggestions = text =>
  filterByQuery(useSelector(selectSiteNames), text, getSiteKey)
    .filter(siteName => siteName !== text)
    .slice(0, MAX_SUGGESTION_COUNT);

export default useSiteSuggestions;
