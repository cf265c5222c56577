import {buildJob} from '~dev/samples/builders';
import {jobSchema} from '~domain/schemas/job';

const parseField = (field, value) =>
  jobSchema.safeParse({...buildJob(), [field]: value});

describe('jobSchema', () => {
  it.each([
    ['costCents', 0, 0],
    ['costCents', undefined, null],
    ['rating', undefined, null],
    ['siteName', ' ', null],
    ['warrantyEndDate', '', null],
    ['createdAt', '2027-01-09T07:30:00+11:00', '2027-01-08T20:30:00.000Z'],
    ['createdAt', '2027-01-08T20:30:00Z', '2027-01-08T20:30:00.000Z'],
    ['createdAt', '2027-01-08T20:30:00.123456Z', '2027-01-08T20:30:00.123Z'],
  ])('converts the %s %j to %j', (field, value, expected) => {
    expect(parseField(field, value).data[field]).toBe(expected);
  });

  it.each([
    ['tradieId', null],
    ['title', ' '],
    ['date', '2027-02-29'],
    ['date', '09/01/2027'],
    ['costCents', -1],
    ['costCents', 1.5],
    ['rating', 0],
    ['rating', 6],
    ['rating', 4.5],
    ['createdAt', '2027-02-30T00:00:00.000Z'],
  ])('rejects the %s %j', (field, value) => {
    expect(parseField(field, value).success).toBe(false);
  });

  it.each(['America/Los_Angeles', 'Pacific/Kiritimati'])(
    'keeps the date in %s',
    timeZone => {
      global.setTimeZone(timeZone);

      expect(parseField('date', '2027-01-09').data.date).toBe('2027-01-09');
    },
  );
});
