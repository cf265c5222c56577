import {buildJob, buildReminder, buildTradie} from '~dev/samples/builders';
import {MAX_LENGTH} from '~domain/limits';
import {
  chooseJobFollowUp,
  draftJobFromReminder,
  draftReminderFromJob,
  getDefaultDueAt,
  getDefaultReminderTitle,
  REMINDER_SUGGESTIONS,
} from '~domain/rebooking';
import {BUILT_IN_TRADES} from '~domain/trades';

const NOW = new Date('2027-01-09T07:30:00');
const PAST = '2027-01-01T09:00:00';
const LONG_TITLE = 'a'.repeat(MAX_LENGTH.title);

describe('REMINDER_SUGGESTIONS', () => {
  it.each(REMINDER_SUGGESTIONS)(
    'links $title to a built-in trade',
    ({tradeId}) => {
      expect(BUILT_IN_TRADES.map(({id}) => id)).toContain(tradeId);
    },
  );
});

describe('getDefaultReminderTitle', () => {
  it.each([
    ['plumber', 'Plumber', 'Rebook Plumber'],
    ['other', 'Other', 'Rebook Sam Reed'],
    ['unassigned', 'Unassigned', 'Rebook Sam Reed'],
  ])('names a tradie whose first trade is %s', (id, name, expected) => {
    expect(getDefaultReminderTitle(buildTradie(), {id, name})).toBe(expected);
  });
});

describe('getDefaultDueAt', () => {
  it.each([
    [0, '2027-01-10T00:00:00'],
    [9, '2027-01-10T09:00:00'],
    [23, '2027-01-10T23:00:00'],
  ])('returns hour %i of the next local day', (hour, expected) => {
    expect(getDefaultDueAt(hour, NOW)).toBe(expected);
  });
});

describe('draftJobFromReminder', () => {
  it.each([
    ['Rebook Gutter clean', 'Gutter clean'],
    ['rebook: gutters', 'gutters'],
    ['Pest inspection', 'Pest inspection'],
    ['Rebooking fee', 'Rebooking fee'],
    ['Rebook', 'Rebook'],
    ['Rebook Plumber', 'Plumber visit'],
  ])('converts the title %j to %j', (title, expected) => {
    expect(
      draftJobFromReminder(
        {title},
        buildTradie({id: 'sam'}),
        BUILT_IN_TRADES[0],
      ),
    ).toEqual({
      title: expected,
      tradieId: 'sam',
    });
  });
});

describe('draftReminderFromJob', () => {
  it('drafts a yearly reminder one year after the job', () => {
    expect(
      draftReminderFromJob(buildJob({date: '2027-01-04'}), 8, NOW),
    ).toEqual({
      tradieId: 'sam',
      title: 'Rebook Blocked drain',
      dueAt: '2028-01-04T08:00:00',
      repeat: 'yearly',
    });
  });

  it.each([
    ['2023-06-15', '2027-06-15T09:00:00'],
    ['2024-02-29', '2027-02-28T09:00:00'],
  ])('uses the next anniversary of a job on %s', (date, expected) => {
    expect(draftReminderFromJob(buildJob({date}), 9, NOW).dueAt).toBe(expected);
  });

  it('keeps the title within its limit', () => {
    const {title} = draftReminderFromJob(buildJob({title: LONG_TITLE}), 9, NOW);

    expect(title).toHaveLength(MAX_LENGTH.title);
  });
});

describe('chooseJobFollowUp', () => {
  const job = buildJob({title: 'Gutter clean'});
  const buildLinked = fields => buildReminder({tradieId: 'sam', ...fields});

  it.each([
    ['rebook', 'an upcoming reminder for other work', {}],
    ['rebook', 'a done reminder', {dueAt: PAST, status: 'done'}],
    [
      'rebook',
      'an overdue reminder of another tradie',
      {dueAt: PAST, tradieId: 'jo'},
    ],
    ['complete', 'an overdue reminder', {dueAt: PAST}],
    [
      'complete',
      'a reminder for this work next week',
      {title: 'Gutter clean', dueAt: '2027-01-15T09:00:00'},
    ],
    [
      'none',
      'an upcoming reminder for this work',
      {title: 'Rebook gutter clean'},
    ],
  ])('returns %s given %s', (expectedType, _, fields) => {
    expect(chooseJobFollowUp(job, [buildLinked(fields)], NOW).type).toBe(
      expectedType,
    );
  });

  it('prefers the overdue reminder for this work', () => {
    const older = buildLinked({dueAt: '2026-01-01T09:00:00'});
    const matching = buildLinked({dueAt: PAST, title: 'Gutter clean'});

    expect(chooseJobFollowUp(job, [older, matching], NOW).reminder).toBe(
      matching,
    );
  });

  it('recognizes a reminder whose title was truncated', () => {
    const longJob = buildJob({title: LONG_TITLE});
    const reminder = buildReminder(draftReminderFromJob(longJob, 9, NOW));

    expect(chooseJobFollowUp(longJob, [reminder], NOW).type).toBe('none');
  });
});
