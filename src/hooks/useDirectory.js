import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {
  clearFilters,
  selectQuery,
  selectSortOrder,
  setQuery,
  setSortOrder,
} from '~redux/reducers/directorySlice';
import {selectTradies} from '~redux/selectors/collections';
import {
  selectDirectoryRows,
  selectTradieSearchLookup,
  selectVisibleCount,
} from '~redux/selectors/directory';
import {forEachInBatches} from '~utils/scheduling';

const useDirectory = () => {
  const dispatch = useDispatch();
  const tradies = useSelector(selectTradies);
  const getSearchText = useSelector(selectTradieSearchLookup);

  // Fills the search cache in the background, ahead of the first keystroke.
  useEffect(
    () => forEachInBatches(tradies, getSearchText),
    [tradies, getSearchText],
  );

  return {
    rows: useSelector(selectDirectoryRows),
    totalCount: tradies.length,
    visibleCount: useSelector(selectVisibleCount),
    query: useSelector(selectQuery),
    sortOrder: useSelector(selectSortOrder),
    setQuery: query => dispatch(setQuery(query)),
    setSortOrder: sortOrder => dispatch(setSortOrder(sortOrder)),
    clearFilters: () => dispatch(clearFilters()),
  };
};

export default useDirectory;
