import {buildReminder} from '~dev/samples/builders';
import {
  completeReminder,
  editReminder,
  hasPassed,
  snoozeReminder,
} from '~domain/recurrence';

/** Completes `reminder` as each occurrence falls due, and returns the new dates. */
const listNextDates = (reminder, count) => {
  if (count === 0) {
    return [];
  }
  const next = completeReminder(reminder, new Date(reminder.dueAt));
  return [next.dueAt.slice(0, 10), ...listNextDates(next, count - 1)];
};

describe('completeReminder', () => {
  it('marks a non-repeating reminder done', () => {
    const reminder = buildReminder();
    const now = new Date('2027-03-11T00:00:00Z');

    expect(completeReminder(reminder, now)).toEqual({
      ...reminder,
      status: 'done',
      updatedAt: now.toISOString(),
    });
  });

  it.each([
    ['yearly', '2025-03-10', '2025-06-01T12:00', '2026-03-10'],
    ['sixMonthly', '2027-08-31', '2027-09-01T12:00', '2028-02-29'],
    ['quarterly', '2027-11-30', '2027-12-01T12:00', '2028-02-29'],
    ['monthly', '2027-01-15', '2027-01-01T12:00', '2027-02-15'],
    ['monthly', '2027-01-15', '2027-05-20T12:00', '2027-06-15'],
    ['monthly', '2027-01-15', '2027-05-15T08:59', '2027-05-15'],
    ['monthly', '2027-01-15', '2027-05-15T09:00', '2027-06-15'],
    ['monthly', '2027-01-31', '2027-03-01T12:00', '2027-03-31'],
    ['yearly', '2020-03-10', '2027-06-01T12:00', '2028-03-10'],
  ])(
    'moves %s from %s, done at %s, to %s',
    (repeat, date, now, expectedDate) => {
      const reminder = buildReminder({repeat, dueAt: `${date}T09:00:00`});

      expect(completeReminder(reminder, new Date(now))).toMatchObject({
        dueAt: `${expectedDate}T09:00:00`,
        status: 'upcoming',
      });
    },
  );

  it.each([
    ['monthly', '2027-01-31', ['2027-02-28', '2027-03-31', '2027-04-30']],
    ['monthly', '2028-01-30', ['2028-02-29', '2028-03-30']],
    ['quarterly', '2027-08-31', ['2027-11-30', '2028-02-29', '2028-05-31']],
    [
      'yearly',
      '2028-02-29',
      ['2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29'],
    ],
  ])('repeats %s from %s without drift', (repeat, date, expected) => {
    const reminder = buildReminder({repeat, dueAt: `${date}T09:00:00`});

    expect(listNextDates(reminder, expected.length)).toEqual(expected);
  });

  it('does not drift when repeatDayOfMonth is absent', () => {
    const reminder = {repeat: 'monthly', dueAt: '2027-01-31T09:00:00'};

    expect(listNextDates(reminder, 2)).toEqual(['2027-02-28', '2027-03-31']);
  });

  it.each([
    ['Australia/Sydney', '2027-03-10T09:00:00', '2027-04-10T09:00:00'],
    ['Australia/Sydney', '2027-09-03T02:30:00', '2027-10-03T02:30:00'],
    ['Australia/Sydney', '2027-10-03T02:30:00', '2027-11-03T02:30:00'],
    ['America/Santiago', '2027-08-05T00:00:00', '2027-09-05T00:00:00'],
    ['America/Nuuk', '2027-02-27T23:30:00', '2027-03-27T23:30:00'],
    ['America/Los_Angeles', '2027-10-31T23:30:00', '2027-11-30T23:30:00'],
  ])(
    'keeps the time across daylight saving in %s from %s',
    (timeZone, dueAt, expected) => {
      const reminder = buildReminder({repeat: 'monthly', dueAt});
      global.setTimeZone(timeZone);

      expect(completeReminder(reminder, new Date(dueAt)).dueAt).toBe(expected);
    },
  );
});

describe('snoozeReminder', () => {
  it.each([
    ['2027-03-10', '2027-03-01T12:00', '2027-03-17'],
    ['2027-03-10', '2027-03-12T12:00', '2027-03-17'],
    ['2027-03-10', '2027-03-17T08:00', '2027-03-17'],
    ['2027-03-10', '2027-03-17T10:00', '2027-03-24'],
    ['2027-01-10', '2027-05-20T15:45', '2027-05-27'],
    ['2027-03-31', '2027-03-31T12:00', '2027-04-07'],
    ['2027-12-28', '2027-12-28T12:00', '2028-01-04'],
  ])(
    'moves %s, snoozed at %s, to %s at the same time',
    (date, now, expectedDate) => {
      const reminder = buildReminder({dueAt: `${date}T09:00:00`});

      expect(snoozeReminder(reminder, new Date(now)).dueAt).toBe(
        `${expectedDate}T09:00:00`,
      );
    },
  );

  it('resets repeatDayOfMonth', () => {
    const reminder = buildReminder({dueAt: '2027-01-31T09:00:00'});

    expect(
      snoozeReminder(reminder, new Date(2027, 0, 31)).repeatDayOfMonth,
    ).toBe(7);
  });
});

describe('editReminder', () => {
  const reminder = buildReminder({
    dueAt: '2027-02-28T09:00:00',
    repeatDayOfMonth: 31,
    status: 'done',
  });

  it.each([
    ['2027-02-28T09:00:00', 31],
    ['2027-02-28T17:00:00', 31],
    ['2027-03-28T09:00:00', 28],
  ])('with dueAt %s sets repeatDayOfMonth to %i', (dueAt, expected) => {
    expect(editReminder(reminder, {dueAt}).repeatDayOfMonth).toBe(expected);
  });

  it.each([
    ['2027-02-28T09:00:00', 'done'],
    ['2027-03-28T09:00:00', 'upcoming'],
  ])('with dueAt %s sets a done reminder to %s', (dueAt, expected) => {
    expect(editReminder(reminder, {dueAt}).status).toBe(expected);
  });
});

describe('hasPassed', () => {
  it.each([
    ['Australia/Sydney', true],
    ['Europe/London', false],
  ])('reads dueAt as wall-clock time in %s', (timeZone, expected) => {
    global.setTimeZone(timeZone);

    expect(
      hasPassed('2027-03-10T09:00:00', new Date('2027-03-10T00:00:00Z')),
    ).toBe(expected);
  });
});
