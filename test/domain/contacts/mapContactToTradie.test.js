import {buildContact} from '~dev/fakes/fakeContacts';
import {buildPhones} from '~dev/samples/builders';
import {mapContactToTradie} from '~domain/contacts/mapContactToTradie';
import {MAX_LENGTH} from '~domain/limits';

const mapContact = fields => mapContactToTradie(buildContact(fields));

describe('mapContactToTradie', () => {
  it('maps every field of a complete contact', () => {
    const fields = mapContact({
      recordID: '17',
      givenName: 'Sam',
      familyName: 'Reed',
      company: 'Harbourside Plumbing',
      phoneNumbers: [{label: 'work', number: ' 02 5550 1234 '}],
      emailAddresses: [{email: 'sam@example.com'}, {email: 'jo@example.com'}],
      urlAddresses: [{url: 'example.com'}, {url: 'example.org'}],
      postalAddresses: [
        {
          street: '3 Wattle St',
          city: 'Newtown',
          state: 'NSW',
          postCode: '2042',
        },
      ],
      note: 'Tidy.\nHas the gate key.',
    });

    expect(fields).toEqual({
      name: 'Sam Reed',
      businessName: 'Harbourside Plumbing',
      tradeIds: [],
      phones: [{label: 'Work', number: '02 5550 1234'}],
      email: 'sam@example.com',
      website: 'https://example.com',
      address: '3 Wattle St, Newtown NSW 2042',
      notes: 'Tidy.\nHas the gate key.',
      sourceType: 'contacts',
      sourceContactId: '17',
    });
  });

  const phoneNumbers = buildPhones('0400 000 111');
  const emailAddresses = [{email: 'sam@example.com'}];

  it.each([
    ['Reed', {givenName: null, familyName: 'Reed', company: 'Kestrel'}],
    [
      'Mr Reed',
      {givenName: 'Mr Reed', familyName: 'Reed', displayName: 'Mr Reed'},
    ],
    ['Kestrel', {givenName: ' ', company: 'Kestrel', phoneNumbers}],
    ['0400 000 111', {phoneNumbers, emailAddresses}],
    ['sam@example.com', {emailAddresses}],
    ['No name', {}],
  ])('falls back to the name %j', (expected, contact) => {
    expect(mapContact(contact).name).toBe(expected);
  });

  it('drops repeats of one number before it takes three', () => {
    const {phones} = mapContact({
      phoneNumbers: buildPhones(
        '0400 000 111',
        '+61400000111',
        '0400000111',
        '0400 000 222',
        '0400 000 333',
        '0400 000 444',
      ),
    });

    expect(phones).toEqual(
      buildPhones('0400 000 111', '0400 000 222', '0400 000 333'),
    );
  });

  it.each([
    ['cell', 'Mobile'],
    ['iPhone', 'Mobile'],
    [null, 'Mobile'],
    ['\ud83d', 'Mobile'],
    ['work fax', 'Work fax'],
  ])('converts the phone label %j to %s', (label, expected) => {
    const {phones} = mapContact({phoneNumbers: [{label, number: '131234'}]});

    expect(phones[0].label).toBe(expected);
  });

  it.each([
    [
      'phones',
      {phoneNumbers: [null, {number: 'n/a'}, ...phoneNumbers]},
      phoneNumbers,
    ],
    [
      'email',
      {emailAddresses: [{email: 'none'}, ...emailAddresses]},
      'sam@example.com',
    ],
    [
      'website',
      {urlAddresses: [{url: 'ms-outlook://people/1'}, {url: 'example.com'}]},
      'https://example.com',
    ],
    [
      'address',
      {postalAddresses: [{}, {formattedAddress: '3 Wattle St,\r\nNewtown'}]},
      '3 Wattle St, Newtown',
    ],
  ])('skips unusable values for %s', (field, contact, expected) => {
    expect(mapContact(contact)[field]).toEqual(expected);
  });

  it.each([
    ['givenName', 'name'],
    ['company', 'businessName'],
    ['note', 'notes'],
  ])('cuts a long %s to the limit of %s', (contactField, field) => {
    const fields = mapContact({[contactField]: 'a'.repeat(6000)});

    expect(fields[field]).toHaveLength(MAX_LENGTH[field]);
  });
});
