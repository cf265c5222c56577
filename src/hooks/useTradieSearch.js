import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {filterByQuery} from '~domain/search';
import {
  selectTradiesByName,
  selectTradieSearchLookup,
} from '~redux/selectors/directory';

/** Returns the tradies that match `query`, whatever the Directory is showing. */
const useTradieSearch = query => {
  const tradies = useSelector(selectTradiesByName);
  const getSearchText = useSelector(selectTradieSearchLookup);
  return useMemo(
    () => filterByQuery(tradies, query, getSearchText),
    [tradies, query, getSearchText],
  );
};

export default useTradieSearch;
