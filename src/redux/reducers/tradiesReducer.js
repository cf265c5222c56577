import {addTradies, deleteTrade, deleteTradie, updateTradie} from '../actions';
import {removeRecords, stampNewRecord, updateRecord} from './records';

const TRADIE_DEFAULTS = {
  isFavourite: false,
  sourceType: 'manual',
  sourceContactId: null,
  sourceUrl: null,
};

const removeTrade = (tradie, tradeId, updatedAt) =>
  tradie.tradeIds.includes(tradeId)
    ? {
        ...tradie,
        tradeIds: tradie.tradeIds.filter(id => id !== tradeId),
        updatedAt,
      }
    : tradie;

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
      return tradies.map(tradie =>
        removeTrade(tradie, payload.id, meta.timestamp),
      );
    default:
      return tradies;
  }
};

export default tradiesReducer;
