import {buildReminder} from '~dev/samples/builders';
import {reminderSchema} from '~domain/schemas/reminder';

const parseField = (field, value) =>
  reminderSchema.safeParse({...buildReminder(), [field]: value});

describe('reminderSchema', () => {
  it.each([
    ['2027-03-10T09:00:00', '2027-03-10T09:00:00'],
    ['2027-03-10T09:00', '2027-03-10T09:00:00'],
    ['2027-03-09T22:00:00.000Z', '2027-03-10T09:00:00'],
    ['2027-03-10T06:00:00+08:00', '2027-03-10T09:00:00'],
    ['2027-10-03T02:30:00', '2027-10-03T02:30:00'],
  ])('converts the dueAt %s to %s in Sydney', (dueAt, expected) => {
    expect(parseField('dueAt', dueAt).data.dueAt).toBe(expected);
  });

  it.each([
    ['title', ''],
    ['dueAt', '2027-03-10'],
    ['repeat', 'weekly'],
    ['repeatDayOfMonth', 32],
    ['status', 'overdue'],
  ])('rejects the %s %j', (field, value) => {
    expect(parseField(field, value).success).toBe(false);
  });
});
