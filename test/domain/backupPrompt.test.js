import {addDays} from 'date-fns/addDays';
import {
  buildCollections,
  buildJob,
  buildReminder,
  buildTrade,
  buildTradie,
} from '~dev/samples/builders';
import {isBackupDue} from '~domain/backupPrompt';

const NOW = new Date('2027-06-01T00:00:00Z');

const getTimestamp = ageInDays =>
  ageInDays === undefined ? null : addDays(NOW, -ageInDays).toISOString();

describe('isBackupDue', () => {
  it('is false for a new installation', () => {
    expect(isBackupDue(buildCollections(), NOW)).toBe(false);
  });

  it.each([
    [false, {created: 89, updated: 89}],
    [true, {created: 90, updated: 90}],
    [true, {created: 200, updated: 1}],
    [false, {created: 300, updated: 300, exported: 200}],
    [false, {created: 300, updated: 10, exported: 200}],
    [true, {created: 300, updated: 100, exported: 200}],
    [true, {created: 150, updated: 1, exported: 200}],
    [false, {created: 300, updated: 100, exported: 30}],
    [false, {created: 300, updated: 300, dismissed: 89}],
    [true, {created: 300, updated: 300, dismissed: 90}],
  ])('is %s for the ages in days %j', (expected, ages) => {
    const collections = buildCollections({
      tradies: [
        buildTradie({
          createdAt: getTimestamp(ages.created),
          updatedAt: getTimestamp(ages.updated),
        }),
      ],
      settings: {
        lastExportedAt: getTimestamp(ages.exported),
        backupPromptDismissedAt: getTimestamp(ages.dismissed),
      },
    });

    expect(isBackupDue(collections, NOW)).toBe(expected);
  });

  it.each([
    ['jobs', buildJob()],
    ['reminders', buildReminder()],
    ['customTrades', buildTrade()],
  ])('counts an old change to %s', (name, record) => {
    expect(isBackupDue(buildCollections({[name]: [record]}), NOW)).toBe(true);
  });
});
