import {isValidEmail} from '../email';
import {MAX_LENGTH} from '../limits';
import {getPhoneDigits, groupDistinctPhones} from '../phone';
import {collapseWhitespace, truncateText} from '../text';
import {normalizeWebsiteUrl} from '../website';

const MOBILE_LABEL = /^(mobile|cell|iphone)?$/i;

// Android returns null for any string, and omits lists that are empty.
const readText = value => collapseWhitespace(String(value ?? ''));
const readList = list => (list ?? []).filter(Boolean);

const joinParts = (parts, separator) =>
  parts.map(readText).filter(Boolean).join(separator);

const readPersonName = ({givenName, familyName, displayName}) =>
  // Android copies displayName into an empty givenName.
  givenName && givenName === displayName
    ? readText(givenName)
    : joinParts([givenName, familyName], ' ');

const formatPhoneLabel = text => {
  const label = truncateText(
    text.charAt(0).toUpperCase() + text.slice(1),
    MAX_LENGTH.phoneLabel,
  );
  return MOBILE_LABEL.test(label) ? 'Mobile' : label;
};

const isStorableNumber = number =>
  number.length <= MAX_LENGTH.phoneNumber && getPhoneDigits(number) !== '';

const readPhones = contact => {
  const phones = readList(contact.phoneNumbers)
    .map(({label, number}) => ({
      label: formatPhoneLabel(readText(label)),
      number: readText(number),
    }))
    .filter(({number}) => isStorableNumber(number));
  return groupDistinctPhones(phones).map(([first]) => first);
};

const readEmail = contact =>
  readList(contact.emailAddresses)
    .map(({email}) => readText(email))
    .find(isValidEmail) ?? null;

const readWebsite = contact =>
  readList(contact.urlAddresses)
    .map(({url}) => normalizeWebsiteUrl(readText(url)))
    .find(url => url !== null && url.length <= MAX_LENGTH.website) ?? null;

const formatAddress = ({
  formattedAddress,
  street,
  city,
  region,
  state,
  postCode,
}) => {
  const locality = joinParts([city, region || state, postCode], ' ');
  const text = readText(formattedAddress)
    ? String(formattedAddress)
    : `${street ?? ''}\n${locality}`;
  return joinParts(text.split(/,?\s*\n/), ', ');
};

const readAddress = contact =>
  readList(contact.postalAddresses).map(formatAddress).find(Boolean) ?? '';

/**
 * Returns Tradie fields for a react-native-contacts record. An invalid value is
 * skipped and a long one is cut, so the fields always satisfy the schema.
 */
export const mapContactToTradie = contact => {
  const company = readText(contact.company);
  const phones = readPhones(contact);
  const email = readEmail(contact);
  const name = readPersonName(contact) || company || phones[0]?.number || email;
  return {
    name: truncateText(name ?? '', MAX_LENGTH.name) || 'No name',
    businessName: truncateText(company, MAX_LENGTH.businessName) || null,
    tradeIds: [],
    phones,
    email,
    website: readWebsite(contact),
    address: truncateText(readAddress(contact), MAX_LENGTH.address) || null,
    // Only Android records have a note; iOS requires an entitlement to read it.
    notes: truncateText(String(contact.note ?? '').trim(), MAX_LENGTH.notes),
    sourceType: 'contacts',
    sourceContactId: readText(contact.recordID) || null,
  };
};
