import {indexById} from '../grouping';
import {createTradeLookup, remapTradeIds} from './tradeReferences';

const mergeRecords = (localRecords, importedRecords) => {
  const recordsById = indexById(localRecords);
  for (const imported of importedRecords) {
    const local = recordsById.get(imported.id);
    if (!local || imported.updatedAt > local.updatedAt) {
      recordsById.set(imported.id, imported);
    }
  }
  return [...recordsById.values()];
};

// An added or renamed trade can have the name of an unchanged local trade. The
// unchanged one is canonical, so a second merge resolves the name to the same id.
const mergeTrades = (localTrades, importedTrades) => {
  const trades = mergeRecords(localTrades, importedTrades);
  const localTradeSet = new Set(localTrades);
  const unchangedTrades = trades.filter(trade => localTradeSet.has(trade));
  const findCanonicalTrade = createTradeLookup([...unchangedTrades, ...trades]);
  const canonicalIds = new Map(
    trades.map(({id, name}) => [id, findCanonicalTrade(name).id]),
  );
  return {
    trades: trades.filter(({id}) => canonicalIds.get(id) === id),
    canonicalIds,
  };
};

/**
 * Returns the union of two valid sets of collections, with the local settings.
 * For each id the newer `updatedAt` wins and a tie keeps the local record.
 * Trades with the same name become one.
 */
export const mergeCollections = (local, imported) => {
  const {trades, canonicalIds} = mergeTrades(local.trades, imported.trades);
  const tradies = mergeRecords(local.tradies, imported.tradies);
  return {
    tradies: remapTradeIds(tradies, canonicalIds),
    trades,
    jobs: mergeRecords(local.jobs, imported.jobs),
    reminders: mergeRecords(local.reminders, imported.reminders),
    settings: local.settings,
  };
};
