import {addTradies, deleteTrade, deleteTradie, updateTradie} from '../actions';
import {removeRecords, stampNewRecord, updateRecord} from './records';

const TRADIE_DEFAULTS = {
  isFavourite: false,
  sourceType: 'manual',
  sourceContactId: null,
  sourceUrl: null,
};

/** Returns `tradies` itself when none has the trade, so the collection is not written. */
const removeTrade = (tradies, tradeId, updatedAt) => {
  const hasTrade = tradie => tradie.tradeIds.includes(tradeId);
  if (!tradies.some(hasTrade)) {
    return tradies;
  }
  return tradies.map(tradie =>
    hasTrade(tradie)
      ? {
          ...tradie,
          tradeIds: tradie.tradeIds.filter(id => id !== tradeId),
          updatedAt,
        }
      : tradie,
  );
};

const tradiesReducer = (tradies = [], action) => {
  const {type, payload, meta} = action;
  switch (type) {
    case addTradies.type:
      return tradies.concat(
        payload.map(fields =>
          stampNewRecord({...TRADIE_DEFAULTS, ...fields}, meta),
        ),
      );
    case updateTradie.type:
      return updateRecord(tradies, action, tradie => ({
        ...tradie,
        ...payload.fields,
      }));
    case deleteTradie.type:
      return removeRecords(tradies, tradie => tradie.id === payload.id);
    case deleteTrade.type:
      return removeTrade(tradies, payload.id, meta.timestamp);
    default:
      return tradies;
  }
};

export default tradiesReducer;
