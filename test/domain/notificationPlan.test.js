import {buildReminder, buildTradie} from '~dev/samples/builders';
import {indexById} from '~domain/grouping';
import {planNotifications} from '~domain/notificationPlan';

const overdue = buildReminder({id: 'overdue', dueAt: '2027-01-01T09:00:00'});

const buildPlan = reminders =>
  planNotifications({
    reminders,
    tradiesById: indexById([buildTradie({id: 'sam'})]),
    now: new Date('2027-01-09T00:00:00Z'),
  });

describe('planNotifications', () => {
  it.each([
    ['sam', 'Time to get in touch with Sam Reed.'],
    [null, 'This is due now.'],
  ])('describes a reminder with tradieId %s', (tradieId, body) => {
    const reminder = buildReminder({id: 'pest', title: 'Pest', tradieId});

    expect(buildPlan([reminder]).notifications).toMatchObject([
      {id: 'pest', title: 'Pest', body},
    ]);
  });

  it.each([
    ['Australia/Sydney', '2027-03-10T09:00:00', '2027-03-09T22:00:00Z'],
    ['Australia/Sydney', '2027-04-10T09:00:00', '2027-04-09T23:00:00Z'],
    ['Australia/Sydney', '2027-10-03T02:30:00', '2027-10-02T16:30:00Z'],
    ['Europe/London', '2027-03-10T09:00:00', '2027-03-10T09:00:00Z'],
  ])('in %s schedules %s at %s', (timeZone, dueAt, expected) => {
    global.setTimeZone(timeZone);

    const [notification] = buildPlan([buildReminder({dueAt})]).notifications;

    expect(notification.timestamp).toBe(Date.parse(expected));
  });

  it('schedules no overdue or done reminder', () => {
    const done = buildReminder({status: 'done'});

    expect(buildPlan([overdue, done]).notifications).toEqual([]);
  });

  it.each([
    ['its own dueAt', overdue.dueAt, true],
    ['another dueAt', '2028-01-01T09:00:00', false],
  ])("decides on an overdue reminder's trigger for %s", (_, dueAt, isKept) => {
    const {shouldKeepTrigger} = buildPlan([overdue]);

    expect(shouldKeepTrigger({id: 'overdue', dueAt})).toBe(isKept);
  });

  it('keeps the displayed notifications of overdue reminders only', () => {
    const {shouldKeepDisplayed} = buildPlan([
      overdue,
      buildReminder({id: 'upcoming'}),
    ]);

    expect(['overdue', 'upcoming'].filter(shouldKeepDisplayed)).toEqual([
      'overdue',
    ]);
  });
});
