import fc from 'fast-check';
import {buildImportCandidates} from '~domain/contacts/importCandidates';
import {tradieSchema} from '~domain/schemas/tradie';
import {addTradies} from '~redux/actions';
import {assertAsyncProperty, createText} from '../../support/arbitraries';
import {
  installFakeClock,
  launchApp,
  launchWithData,
} from '../../support/store/testApp';

installFakeClock();

const value = fc.oneof(
  fc.constantFrom(
    null,
    undefined,
    '',
    ' \n',
    0,
    17,
    '\ud83d',
    '\u200b',
    'ß'.repeat(40),
  ),
  fc.constantFrom(
    '0400 000 111',
    '+61 400 000 111',
    '+',
    '+999 1',
    '*123#',
    '٠٤٠٠١٢٣',
  ),
  fc.constantFrom(
    'sam@example.com',
    'example.com',
    'HTTP://example.com/a b',
    'https://[',
    'skype:sam',
  ),
  fc.constantFrom(
    '🔧'.repeat(3000),
    `a${'🔧'.repeat(3000)}`,
    '1 '.repeat(3000),
    `example.com/${'a'.repeat(1985)}`,
  ),
  fc.string({unit: 'binary'}),
  createText(200),
);

const createRecord = (keys, lists) =>
  fc.record({...Object.fromEntries(keys.map(key => [key, value])), ...lists});

const createList = (...keys) =>
  fc.option(fc.array(fc.option(createRecord(keys)), {maxLength: 5}));

const contact = createRecord(
  ['recordID', 'givenName', 'familyName', 'displayName', 'company', 'note'],
  {
    phoneNumbers: createList('label', 'number'),
    emailAddresses: createList('email'),
    urlAddresses: createList('url'),
    postalAddresses: createList(
      'formattedAddress',
      'street',
      'city',
      'region',
      'state',
      'postCode',
    ),
  },
);

describe('any address book', () => {
  it('imports as one schema-valid tradie per contact', () =>
    assertAsyncProperty(fc.array(contact, {minLength: 1}), async contacts => {
      const app = await launchWithData();
      const candidates = buildImportCandidates(contacts, []);

      await app.commitChange(
        addTradies(
          candidates.map(({fields}, index) => ({id: `${index}`, ...fields})),
        ),
      );

      const {tradies} = (await launchApp(app)).getCollections();
      expect(tradies).toHaveLength(contacts.length);
      expect(tradieSchema.array().parse(tradies)).toEqual(tradies);
    }));
});
