import {MAX_LENGTH} from '../../limits';
import {truncateText} from '../../text';
import {suggestTradeId} from '../../tradeKeywords';
import {findEmail} from '../fields/email';
import {findDeclaredName, isSameBusinessName} from '../fields/name';
import {createPhone, findPhoneNumbers} from '../fields/phones';
import {parseWebsite} from '../fields/website';
import {decodeValue} from '../markup';
import {collectNodes} from './jsonLdNodes';

const MAX_LIST_LENGTH = 5;

const LOCAL_BUSINESS_TYPE =
  /Business|Contractor|ProfessionalService|Plumber|Electrician|Locksmith|Painter/i;
const ORGANIZATION_TYPE = /Organi[sz]ation|Corporation|Company|Store/i;
// Trades without a schema.org type of their own declare one of these.
const GENERIC_TYPES = /HomeAndConstructionBusiness|GeneralContractor/gi;

// Any JSON-LD property may hold one value or an array.
const getValues = value =>
  (Array.isArray(value) ? value.slice(0, MAX_LIST_LENGTH) : [value]).filter(
    Boolean,
  );

const getTexts = value =>
  getValues(value)
    .filter(item => typeof item === 'string' || typeof item === 'number')
    .map(item => decodeValue(String(item)))
    .filter(Boolean);

const getTypes = node => getTexts(node['@type']).join(' ');

const getName = node => getTexts(node.name)[0] ?? getTexts(node.legalName)[0];

/** Returns the nodes that describe the page's business, most specific first. */
const findBusinessNodes = nodes => {
  const typedNodes = nodes.map(node => ({node, type: getTypes(node)}));
  const candidates = [
    ...typedNodes.filter(({type}) => LOCAL_BUSINESS_TYPE.test(type)),
    ...typedNodes.filter(({type}) => ORGANIZATION_TYPE.test(type)),
    ...typedNodes.filter(
      ({node}) => node.name && (node.telephone || node.email),
    ),
  ].map(({node}) => node);
  const businesses = [...new Set(candidates)].slice(0, MAX_LIST_LENGTH);
  const businessName = businesses.map(getName).find(Boolean);
  return businesses.filter(
    node => !getName(node) || isSameBusinessName(getName(node), businessName),
  );
};

const getAddressParts = address => {
  if (typeof address === 'string') {
    return getTexts(address.split(/,?\n/, MAX_LIST_LENGTH));
  }
  const {streetAddress, addressLocality, addressRegion, postalCode} = address;
  const localParts = [streetAddress, addressLocality].flatMap(getTexts);
  const region = [addressRegion, postalCode].flatMap(getTexts).join(' ');
  return localParts.length > 0 ? [...new Set(localParts), region] : [];
};

const formatAddress = address =>
  truncateText(
    getAddressParts(address).filter(Boolean).join(', '),
    MAX_LENGTH.address,
  );

// One telephone value can list several numbers.
const parseTelephone = text =>
  createPhone({number: text.replace(/^tel: ?/i, '')}) ??
  findPhoneNumbers(text).map(createPhone);

/** Reads the schema.org description of the business. */
export const readJsonLd = page => {
  const nodes = collectNodes(page.jsonLdBlocks);
  const businesses = findBusinessNodes(nodes);
  // A value with an @id stands for every node that has that @id.
  const resolveProperty = (parents, property) =>
    parents
      .flatMap(node => getValues(node[property]))
      .slice(0, MAX_LIST_LENGTH)
      .flatMap(value =>
        value['@id']
          ? nodes.filter(node => node['@id'] === value['@id'])
          : [value],
      )
      .slice(0, MAX_LIST_LENGTH);
  const contactNodes = [
    ...businesses,
    ...resolveProperty(businesses, 'contactPoint'),
    ...resolveProperty(businesses, 'location'),
  ];
  const types = businesses.map(getTypes).join(' ');
  return {
    name: findDeclaredName(businesses.map(getName).find(Boolean) ?? '', page),
    phones: contactNodes
      .flatMap(node => getTexts(node.telephone))
      .flatMap(parseTelephone)
      .filter(Boolean),
    email: findEmail(
      contactNodes.flatMap(node => getTexts(node.email)).join('\n'),
    ),
    website: businesses
      .flatMap(node => getValues(node.url))
      .filter(url => typeof url === 'string' && /^https?:/i.test(url))
      .map(parseWebsite)
      .find(Boolean),
    address: resolveProperty(contactNodes, 'address')
      .map(formatAddress)
      .find(Boolean),
    declaredTradeId: suggestTradeId(types.replace(GENERIC_TYPES, '')),
    fallbackTradeId: types.includes('GeneralContractor') ? 'builder' : null,
  };
};
