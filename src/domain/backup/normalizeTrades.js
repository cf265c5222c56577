import {indexById} from '../grouping';
import {BUILT_IN_TRADES} from '../trades';
import {createTradeLookup, remapTradeIds} from './tradeReferences';

const BUILT_IN_TRADES_BY_ID = indexById(BUILT_IN_TRADES);

/**
 * Returns `collections` with exactly the built-in trades, then custom trades
 * with unique names. A trade is built in if it has a built-in name or, failing
 * that, a built-in id; its `isBuiltIn` value is ignored.
 */
export const normalizeTrades = collections => {
  const {trades, tradies} = collections;
  const candidates = trades.filter(({id}) => !BUILT_IN_TRADES_BY_ID.has(id));
  const findCanonicalTrade = createTradeLookup([
    ...BUILT_IN_TRADES,
    ...candidates,
  ]);
  const canonicalIds = new Map(
    trades.map(({id, name}) => [id, findCanonicalTrade(name)?.id ?? id]),
  );
  const customTrades = candidates
    .filter(({id}) => canonicalIds.get(id) === id)
    .map(trade => ({...trade, isBuiltIn: false}));
  return {
    ...collections,
    tradies: remapTradeIds(tradies, canonicalIds),
    trades: [...BUILT_IN_TRADES, ...customTrades],
  };
};
