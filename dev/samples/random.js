const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** A Lehmer generator: the same positive `seed` gives the same sequence. */
export const createRandom = seed => {
  let state = (seed * MULTIPLIER) % MODULUS;

  /** Returns an integer from 0 to `limit` - 1. */
  const nextInteger = limit => {
    state = (state * MULTIPLIER) % MODULUS;
    return state % limit;
  };

  const nextDigits = (length, radix = 10) =>
    Array.from({length}, () => nextInteger(radix).toString(radix)).join('');

  return {
    nextInteger,
    nextDigits,
    nextBoolean: percent => nextInteger(100) < percent,
    nextItem: items => items[nextInteger(items.length)],
    nextUuid: () =>
      [8, 4, 4, 4, 12].map(length => nextDigits(length, 16)).join('-'),
  };
};
