import {BUILT_IN_TRADES, getNextSortOrder} from '~domain/trades';
import {addTrade, deleteTrade, renameTrade} from '../actions';
import {removeRecords, updateRecord} from './records';

const tradesReducer = (trades = BUILT_IN_TRADES, action) => {
  const {type, payload, meta} = action;
  switch (type) {
    case addTrade.type:
      return trades.concat({
        id: payload.id,
        name: payload.name,
        isBuiltIn: false,
        sortOrder: getNextSortOrder(trades),
        updatedAt: meta.timestamp,
      });
    case renameTrade.type:
      return updateRecord(trades, action, trade => ({
        ...trade,
        name: payload.name,
      }));
    case deleteTrade.type:
      return removeRecords(trades, trade => trade.id === payload.id);
    default:
      return trades;
  }
};

export default tradesReducer;
