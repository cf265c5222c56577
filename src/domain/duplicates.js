import {groupBy} from './grouping';
import {memoizeByObject} from './memoize';
import {getPhoneSuffix, isSamePhoneNumber} from './phone';

const listPhoneEntries = memoizeByObject(tradie =>
  tradie.phones.map(({number}) => ({
    tradie,
    number,
    suffix: getPhoneSuffix(number),
  })),
);

const indexByPhoneSuffix = memoizeByObject(tradies =>
  groupBy(tradies.flatMap(listPhoneEntries), entry => entry.suffix),
);

/**
 * Returns `{tradie, number}` for the first tradie, other than the one with
 * `id`, that has one of `phones`. Returns null if there is none.
 */
export const findDuplicateTradie = (tradies, {id, phones}) => {
  const entriesBySuffix = indexByPhoneSuffix(tradies);
  for (const {number} of phones) {
    const entry = entriesBySuffix
      .get(getPhoneSuffix(number))
      ?.find(
        saved =>
          saved.tradie.id !== id && isSamePhoneNumber(saved.number, number),
      );
    if (entry) {
      return {tradie: entry.tradie, number: entry.number};
    }
  }
  return null;
};
