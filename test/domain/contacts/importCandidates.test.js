import {buildContact} from '~dev/fakes/fakeContacts';
import {buildPhones, buildTradie} from '~dev/samples/builders';
import {
  buildImportCandidates,
  searchImportCandidates,
  suggestContactTradeId,
} from '~domain/contacts/importCandidates';

const sam = buildTradie({
  name: 'Sam Reed',
  phones: buildPhones('0400 000 111'),
  email: 'sam@example.com',
  sourceContactId: '17',
});
const samePhones = buildPhones('+61 400 000 111');
const otherPhones = buildPhones('0499 999 999');

const buildCandidate = fields =>
  buildImportCandidates([buildContact(fields)], [sam])[0];

const getNames = candidates => candidates.map(({fields}) => fields.name);

describe('buildImportCandidates', () => {
  it.each([
    ['added', 'the same id and name', {recordID: '17', givenName: 'sam reed'}],
    [
      'added',
      'the same id and phone',
      {recordID: '17', phoneNumbers: samePhones},
    ],
    [
      'added',
      'the same id and email',
      {recordID: '17', emailAddresses: [{email: 'SAM@example.com'}]},
    ],
    [
      'available',
      'only the same id',
      {recordID: '17', phoneNumbers: otherPhones},
    ],
    ['available', 'only the same phone', {phoneNumbers: samePhones}],
    [
      'available',
      'only an email',
      {emailAddresses: [{email: 'jo@example.com'}]},
    ],
    ['noContactDetails', 'no phone or email', {givenName: 'Jo'}],
  ])('sets the status %s for a contact with %s', (expected, _, fields) => {
    expect(buildCandidate(fields).status).toBe(expected);
  });

  it.each([
    ['Sam Reed', samePhones],
    [null, otherPhones],
  ])('sets duplicateName to %j for %j', (expected, phoneNumbers) => {
    expect(buildCandidate({phoneNumbers}).duplicateName).toBe(expected);
  });

  it('sorts the contacts by name', () => {
    const contacts = ['Zac', 'Émile', 'adam'].map(givenName => ({givenName}));

    expect(getNames(buildImportCandidates(contacts, []))).toEqual([
      'adam',
      'Émile',
      'Zac',
    ]);
  });

  it('skips a null contact', () => {
    expect(buildImportCandidates([null, {}], [])).toHaveLength(1);
  });

  it('gives distinct keys to contacts with no recordID', () => {
    const [first, second] = buildImportCandidates([{}, {}], []);

    expect(first.key).not.toBe(second.key);
  });
});

describe('searchImportCandidates', () => {
  const candidates = buildImportCandidates(
    [
      {givenName: 'Zoë', company: 'Kestrel', phoneNumbers: samePhones},
      {givenName: 'Jo', emailAddresses: [{email: 'quotes@example.com'}]},
    ],
    [],
  );

  it.each([
    ['kestrel zoe', ['Zoë']],
    ['0400000', ['Zoë']],
    ['quotes@example.com', ['Jo']],
    ['walsh', []],
  ])('applies %j to give %j', (query, expected) => {
    expect(getNames(searchImportCandidates(candidates, query))).toEqual(
      expected,
    );
  });
});

describe('suggestContactTradeId', () => {
  it.each([
    ['Dave Sparky', null, 'electrician'],
    ['Jo Walsh', 'Kestrel Roofing', 'roofer'],
    ['Jo Painter', 'Kestrel Roofing', 'roofer'],
    ['Jo Walsh', null, null],
  ])('resolves %s of %s to %s', (name, businessName, expected) => {
    expect(suggestContactTradeId({name, businessName})).toBe(expected);
  });
});
