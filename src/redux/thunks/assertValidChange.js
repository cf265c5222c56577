import {findTradeByName} from '~domain/trades';
import {
  addJob,
  addReminder,
  addTrade,
  addTradies,
  deleteTrade,
  markReminderDone,
  markReminderSnoozed,
  renameTrade,
  reopenReminder,
  restoreReminder,
  updateJob,
  updateReminder,
  updateTradie,
} from '../actions';

/** An absent `id` is an unset reference, which is valid. */
const assertExists = (collections, name, id) => {
  if (id && !collections[name].some(record => record.id === id)) {
    throw new Error(`Collection "${name}" has no record with id ${id}`);
  }
};

const assertReferences = (collections, {tradieId, tradeIds = []}) => {
  assertExists(collections, 'tradies', tradieId);
  tradeIds.forEach(tradeId => assertExists(collections, 'trades', tradeId));
};

const assertCustomTrade = ({trades}, id) => {
  if (!trades.some(trade => trade.id === id && !trade.isBuiltIn)) {
    throw new Error(`No custom trade has id ${id}`);
  }
};

const assertUniqueTradeName = ({trades}, {id, name}) => {
  const trade = findTradeByName(trades, name);
  if (trade && trade.id !== id) {
    throw new Error(`Trade ${trade.id} already has the name "${name}"`);
  }
};

/**
 * Throws if `action` would edit a missing record, leave a dangling reference or
 * repeat a trade name. A change queued ahead of it can cause any of these.
 */
export const assertValidChange = (collections, {type, payload}) => {
  switch (type) {
    case addTradies.type:
      payload.forEach(fields => assertReferences(collections, fields));
      break;
    case updateTradie.type:
      assertExists(collections, 'tradies', payload.id);
      assertReferences(collections, payload.fields);
      break;
    case addJob.type:
    case addReminder.type:
      assertReferences(collections, payload.fields);
      break;
    case updateJob.type:
      assertExists(collections, 'jobs', payload.id);
      assertReferences(collections, payload.fields);
      break;
    case updateReminder.type:
      assertExists(collections, 'reminders', payload.id);
      assertReferences(collections, payload.fields);
      break;
    case markReminderDone.type:
    case markReminderSnoozed.type:
    case reopenReminder.type:
      assertExists(collections, 'reminders', payload.id);
      break;
    case restoreReminder.type:
      assertReferences(collections, payload);
      break;
    case addTrade.type:
      assertUniqueTradeName(collections, payload);
      break;
    case renameTrade.type:
      assertCustomTrade(collections, payload.id);
      assertUniqueTradeName(collections, payload);
      break;
    case deleteTrade.type:
      assertCustomTrade(collections, payload.id);
      break;
  }
};
