import {useSelector} from 'react-redux';
import {
  selectTrades,
  selectTradieCountsByTrade,
} from '~redux/selectors/collections';

const useTrades = () => {
  const trades = useSelector(selectTrades);
  const tradieCounts = useSelector(selectTradieCountsByTrade);
  return {trades, getTradieCount: trade => tradieCounts.get(trade.id) ?? 0};
};

export default useTrades;
