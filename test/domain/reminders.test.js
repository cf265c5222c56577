import {buildReminder} from '~dev/samples/builders';
import {groupReminders} from '~domain/reminders';

const reminders = [
  {id: 'june', dueAt: '2027-06-01T09:00:00'},
  {id: 'march', dueAt: '2027-03-10T09:00:00'},
  {id: 'january', dueAt: '2027-01-01T09:00:00'},
  {id: 'doneFirst', status: 'done', updatedAt: '2027-01-01T00:00:00Z'},
  {id: 'doneLast', status: 'done', updatedAt: '2027-02-01T00:00:00Z'},
].map(buildReminder);

describe('groupReminders', () => {
  it.each([
    ['overdue', '2027-03-10T08:59:59', ['january']],
    ['upcoming', '2027-03-10T08:59:59', ['march', 'june']],
    ['overdue', '2027-03-10T09:00:00.001', ['january', 'march']],
    ['upcoming', '2027-03-10T09:00:00.001', ['june']],
    ['done', '2027-03-10T09:00:00', ['doneLast', 'doneFirst']],
  ])('lists %s at %s as %j', (group, now, expectedIds) => {
    const groups = groupReminders(reminders, new Date(now));

    expect(groups[group].map(({id}) => id)).toEqual(expectedIds);
  });
});
