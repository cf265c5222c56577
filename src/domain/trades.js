import {EPOCH_TIMESTAMP} from './dates';
import {collapseWhitespace} from './text';

// The ids are part of the stored format: backups from different phones share them.
export const BUILT_IN_TRADES = [
  ['plumber', 'Plumber'],
  ['electrician', 'Electrician'],
  ['builder', 'Builder'],
  ['carpenter', 'Carpenter'],
  ['painter', 'Painter'],
  ['tiler', 'Tiler'],
  ['roofer', 'Roofer'],
  ['landscaper', 'Landscaper'],
  ['air-conditioning', 'Air-conditioning'],
  ['pest-control', 'Pest control'],
  ['cleaner', 'Cleaner'],
  ['handyman', 'Handyman'],
  ['locksmith', 'Locksmith'],
  ['other', 'Other'],
].map(([id, name], sortOrder) => ({
  id,
  name,
  isBuiltIn: true,
  sortOrder,
  updatedAt: EPOCH_TIMESTAMP,
}));

/** Represents an empty `tradeIds` in filters, groups and labels. Never stored. */
export const UNASSIGNED_TRADE = {id: 'unassigned', name: 'Unassigned'};

/** Two trade names are the same name when their keys are equal. */
export const getTradeNameKey = name =>
  collapseWhitespace(name).normalize('NFC').toLowerCase();

export const isReservedTradeName = name =>
  getTradeNameKey(name) === getTradeNameKey(UNASSIGNED_TRADE.name);

export const findTradeByName = (trades, name) => {
  const nameKey = getTradeNameKey(name);
  return trades.find(trade => getTradeNameKey(trade.name) === nameKey);
};

export const getNextSortOrder = trades =>
  trades.reduce((next, trade) => Math.max(next, trade.sortOrder + 1), 0);

/** Returns the tradie's trade ids, or the id of UNASSIGNED_TRADE if it has none. */
export const getEffectiveTradeIds = ({tradeIds}) =>
  tradeIds.length > 0 ? tradeIds : [UNASSIGNED_TRADE.id];

/** Returns a Map from trade id to tradie count. A tradie counts under each trade. */
export const countTradiesByTrade = tradies => {
  const counts = new Map();
  for (const tradeId of tradies.flatMap(getEffectiveTradeIds)) {
    counts.set(tradeId, (counts.get(tradeId) ?? 0) + 1);
  }
  return counts;
};
