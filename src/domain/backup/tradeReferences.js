import {getTradeNameKey} from '../trades';

/** Returns a function from a trade name to the first of `trades` with that name. */
export const createTradeLookup = trades => {
  const tradesByName = new Map();
  for (const trade of trades) {
    const nameKey = getTradeNameKey(trade.name);
    if (!tradesByName.has(nameKey)) {
      tradesByName.set(nameKey, trade);
    }
  }
  return name => tradesByName.get(getTradeNameKey(name));
};

/** Replaces the trade ids that are keys of `canonicalIds`, and removes duplicates. */
export const remapTradeIds = (tradies, canonicalIds) => {
  const getCanonicalId = id => canonicalIds.get(id) ?? id;
  const isCanonical = id => getCanonicalId(id) === id;
  return tradies.map(tradie =>
    tradie.tradeIds.every(isCanonical)
      ? tradie
      : {
          ...tradie,
          tradeIds: [...new Set(tradie.tradeIds.map(getCanonicalId))],
        },
  );
};
