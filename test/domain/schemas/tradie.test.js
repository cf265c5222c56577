import {buildPhones} from '~dev/samples/builders';
import {tradieFieldsSchema} from '~domain/schemas/tradie';

const parseField = (field, value) =>
  tradieFieldsSchema.safeParse({name: 'Sam', [field]: value});

describe('tradieFieldsSchema', () => {
  it.each([
    ['name', ' Sam Reed ', 'Sam Reed'],
    ['businessName', '  ', null],
    ['tradeIds', ['tiler', 'tiler'], ['tiler']],
    [
      'phones',
      [{number: ' 0400 000-111 '}],
      [{label: 'Other', number: '0400 000-111'}],
    ],
    ['email', 'sam@example.com ', 'sam@example.com'],
    ['email', '', null],
    ['website', 'example.com', 'https://example.com'],
    ['website', '', null],
    ['notes', null, ''],
  ])('converts the %s %j to %j', (field, value, expected) => {
    expect(parseField(field, value).data[field]).toEqual(expected);
  });

  it.each([
    ['name', 'Name is required', '  '],
    ['name', 'Use 80 characters or fewer', 'a'.repeat(81)],
    ['notes', 'Use 5000 characters or fewer', 'a'.repeat(5001)],
    ['phones', 'Enter a number with digits', buildPhones('ask Jo')],
    ['email', 'Enter an email like name@example.com', 'sam@example'],
    ['website', 'Enter a web address like example.com', 'ftp://example.com'],
  ])('rejects an invalid %s with %j', (field, message, value) => {
    expect(parseField(field, value).error.issues).toMatchObject([{message}]);
  });

  it('rejects a fourth phone', () => {
    expect(parseField('phones', buildPhones('1', '2', '3', '4')).success).toBe(
      false,
    );
  });
});
