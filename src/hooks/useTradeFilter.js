import {useDispatch, useSelector} from 'react-redux';
import {
  selectTradeFilter,
  setTradeFilter,
} from '~redux/reducers/directorySlice';
import {
  selectFilterTrades,
  selectVisibleCount,
} from '~redux/selectors/directory';
import {toggleItem} from '~utils/toggleItem';

const useTradeFilter = () => {
  const dispatch = useDispatch();
  const selectedIds = useSelector(selectTradeFilter);

  return {
    selectedIds,
    selectedTrades: useSelector(selectFilterTrades),
    matchCount: useSelector(selectVisibleCount),
    toggleTrade: trade =>
      dispatch(setTradeFilter(toggleItem(selectedIds, trade.id))),
    clearTrades: () => dispatch(setTradeFilter([])),
  };
};

export default useTradeFilter;
