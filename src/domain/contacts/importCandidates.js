import {groupBy} from '../grouping';
import {sortByName} from '../directory';
import {findDuplicateTradie} from '../duplicates';
import {isSamePhoneNumber} from '../phone';
import {buildSearchText, filterByQuery} from '../search';
import {normalizeText} from '../text';
import {suggestTradeId} from '../tradeKeywords';
import {buildTradieSearchText} from '../tradieSearch';
import {mapContactToTradie} from './mapContactToTradie';

// A recordID is unique only on one phone, so after a restore the same id can
// belong to another person.
const isSamePerson = (tradie, fields) =>
  normalizeText(tradie.name) === normalizeText(fields.name) ||
  (fields.email !== null &&
    tradie.email?.toLowerCase() === fields.email.toLowerCase()) ||
  tradie.phones.some(saved =>
    fields.phones.some(({number}) => isSamePhoneNumber(saved.number, number)),
  );

/**
 * Returns `{key, fields, status, duplicateName, searchText}` for each contact,
 * sorted by name. `status` is 'available', 'added' or 'noContactDetails'.
 */
export const buildImportCandidates = (contacts, tradies) => {
  const tradiesByContactId = groupBy(
    tradies.filter(tradie => tradie.sourceContactId),
    tradie => tradie.sourceContactId,
  );
  const getStatus = fields => {
    const sameIdTradies = tradiesByContactId.get(fields.sourceContactId) ?? [];
    if (sameIdTradies.some(tradie => isSamePerson(tradie, fields))) {
      return 'added';
    }
    return fields.phones.length > 0 || fields.email
      ? 'available'
      : 'noContactDetails';
  };

  return sortByName(contacts.filter(Boolean).map(mapContactToTradie)).map(
    (fields, index) => ({
      key: fields.sourceContactId ?? `index:${index}`,
      fields,
      status: getStatus(fields),
      duplicateName: findDuplicateTradie(tradies, fields)?.tradie.name ?? null,
      searchText: `${buildTradieSearchText(fields)}\n${buildSearchText([
        fields.email,
      ])}`,
    }),
  );
};

export const searchImportCandidates = (candidates, query) =>
  filterByQuery(candidates, query, candidate => candidate.searchText);

export const suggestContactTradeId = ({name, businessName}) =>
  suggestTradeId(businessName ?? '') ?? suggestTradeId(name);
