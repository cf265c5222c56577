import {
  addYearsToLocalDate,
  replaceDate,
  replaceTime,
  toLocalDate,
  toLocalDateTime,
} from '~domain/dates';

const SYDNEY_MORNING = new Date('2027-01-08T20:30:00Z');

describe('toLocalDate', () => {
  it.each([
    ['Australia/Sydney', '2027-01-09'],
    ['America/Los_Angeles', '2027-01-08'],
  ])('returns the calendar date in %s', (timeZone, expected) => {
    global.setTimeZone(timeZone);

    expect(toLocalDate(SYDNEY_MORNING)).toBe(expected);
  });
});

describe('toLocalDateTime', () => {
  it('returns the wall-clock time with no offset', () => {
    expect(toLocalDateTime(SYDNEY_MORNING)).toBe('2027-01-09T07:30:00');
  });
});

describe('replaceDate', () => {
  it('keeps the time', () => {
    expect(replaceDate('2027-06-01T09:15:00', SYDNEY_MORNING)).toBe(
      '2027-01-09T09:15:00',
    );
  });
});

describe('replaceTime', () => {
  it('keeps the date and drops the seconds', () => {
    const time = new Date(2027, 0, 9, 17, 45, 30);

    expect(replaceTime('2027-06-01T09:15:00', time)).toBe(
      '2027-06-01T17:45:00',
    );
  });
});

describe('addYearsToLocalDate', () => {
  it.each([
    ['Australia/Sydney', '2027-01-09', 5, '2032-01-09'],
    ['America/Los_Angeles', '2027-01-01', 1, '2028-01-01'],
    ['Pacific/Kiritimati', '2028-02-29', 2, '2030-02-28'],
  ])('in %s moves %s by %i to %s', (timeZone, date, yearCount, expected) => {
    global.setTimeZone(timeZone);

    expect(addYearsToLocalDate(date, yearCount)).toBe(expected);
  });
});
