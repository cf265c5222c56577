import * as format from '~utils/format';

const NOW = new Date('2027-01-09T12:00:00');

describe.each(['Australia/Sydney', 'America/Los_Angeles'])(
  'in %s',
  timeZone => {
    it.each([
      ['formatDate', '2027-01-01', '1 Jan 2027'],
      ['formatDateWithWeekday', '2027-03-10T09:00:00', 'Wed 10 Mar 2027'],
      ['formatDayAndMonth', '2027-12-31', '31 Dec'],
      ['formatMonth', '2027-01', 'January 2027'],
      ['formatShortMonth', '2027-01', 'Jan 2027'],
      ['formatTime', '2027-03-10T17:05:00', '5:05 pm'],
    ])('%s converts %s to %s', (functionName, text, expected) => {
      global.setTimeZone(timeZone);

      expect(format[functionName](text)).toBe(expected);
    });
  },
);

describe('formatHour', () => {
  it.each([
    [0, '12:00 am'],
    [9, '9:00 am'],
    [12, '12:00 pm'],
    [23, '11:00 pm'],
  ])('converts %i to %s', (hour, expected) => {
    expect(format.formatHour(hour)).toBe(expected);
  });
});

describe('formatRecordCounts', () => {
  it('lists the count of each collection', () => {
    const collections = {tradies: Array(1), jobs: Array(5000), reminders: []};

    expect(format.formatRecordCounts(collections)).toBe(
      '1 tradie, 5,000 jobs and 0 reminders',
    );
  });
});

describe('formatRating', () => {
  it('always has one decimal', () => {
    expect(format.formatRating(4)).toBe('4.0');
  });
});

describe('joinLabel', () => {
  it('omits empty parts', () => {
    expect(format.joinLabel('Sam', null, '', false, 'Tiler')).toBe(
      'Sam, Tiler',
    );
  });
});

describe('formatReminderStatus', () => {
  it.each([
    ['2024-01-09T09:00:00', '3 years overdue'],
    ['2026-10-09T09:00:00', '3 months overdue'],
    ['2027-01-08T23:00:00', '1 day overdue'],
    ['2027-01-09T09:00:00', 'Due now'],
    ['2027-01-09T17:00:00', 'Today'],
    ['2027-01-10T00:00:00', 'Tomorrow'],
    ['2027-01-16T09:00:00', 'In 7 days'],
    ['2028-01-09T09:00:00', 'In 12 months'],
  ])('describes %s as %s', (dueAt, expected) => {
    expect(format.formatReminderStatus({status: 'upcoming', dueAt}, NOW)).toBe(
      expected,
    );
  });

  it('ignores the date of a done reminder', () => {
    const reminder = {status: 'done', dueAt: '2026-01-01T09:00:00'};

    expect(format.formatReminderStatus(reminder, NOW)).toBe('Done');
  });
});

describe('formatTimeSince', () => {
  it.each([
    ['2027-02-01T00:00:00Z', 'today'],
    ['2027-01-08T20:30:00Z', 'today'],
    ['2027-01-08T12:00:00Z', 'yesterday'],
    ['2026-12-30T00:00:00Z', '10 days ago'],
  ])('describes %s as %s', (timestamp, expected) => {
    expect(format.formatTimeSince(timestamp, NOW)).toBe(expected);
  });
});

describe('formatInitials', () => {
  it.each([
    ['Sam Reed', 'SR'],
    ['émile', 'É'],
    ['Bill the Tiler', 'BT'],
    ['Dave (Sparky)', 'DS'],
    ['Dave “Sparky”', 'DS'],
    ['Dave - Sparky', 'DS'],
    ["Sam O'Brien", 'SO'],
    ['Sam O’Brien', 'SO'],
    ["Dave's", 'D'],
    ['🔧 Sam', '🔧S'],
    ['+', ''],
  ])('converts %s to %j', (name, expected) => {
    expect(format.formatInitials(name)).toBe(expected);
  });
});

describe('formatWarranty', () => {
  it.each([
    ['2027-01-09', 'Under warranty until 9 Jan 2027'],
    ['2027-01-08', null],
    [null, null],
  ])('describes the end date %s as %j', (warrantyEndDate, expected) => {
    expect(format.formatWarranty({warrantyEndDate}, NOW)).toBe(expected);
  });
});

describe('formatContactDetails', () => {
  it.each([
    [
      'Kestrel · 131234',
      {businessName: 'Kestrel', phones: [{number: '131234'}]},
    ],
    ['sam@example.com', {businessName: 'Sam', phones: []}],
  ])('returns %j for %j', (expected, fields) => {
    const tradie = {name: 'Sam', email: 'sam@example.com', ...fields};

    expect(format.formatContactDetails(tradie)).toBe(expected);
  });
});
