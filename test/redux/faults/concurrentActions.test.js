import {indexById} from '~domain/grouping';
import {toLocalDateTime} from '~domain/dates';
import collectionsReducer from '~redux/reducers/collectionsReducer';
import {exportBackup, pickBackup} from '~redux/thunks/backup';
import {getIds} from '../../support/store/records';
import {assertAfterEveryStep} from '../../support/store/simulation';
import {
  installFakeClock,
  readStoredCollections,
} from '../../support/store/testApp';

installFakeClock();

const applyChange = (collections, change) =>
  collectionsReducer(collections, {
    ...change,
    meta: {timestamp: new Date().toISOString()},
  });

const listActiveReminders = app =>
  app.getCollections().reminders.filter(({status}) => status === 'upcoming');

const buildExpectedNotification = ({id, title, dueAt}) =>
  expect.objectContaining({id, title, timestamp: new Date(dueAt).getTime()});

describe('under concurrent actions, write failures, crashes and restarts', () => {
  it('memory equals storage', () =>
    assertAfterEveryStep(async ({app}) => {
      expect(await readStoredCollections(app)).toEqual(app.getCollections());
    }));

  it('no reference dangles', () =>
    assertAfterEveryStep(async ({app}) => {
      const {tradies, trades, jobs, reminders} = await readStoredCollections(
        app,
      );
      const linkedRecords = [
        ...jobs,
        ...reminders.filter(({tradieId}) => tradieId !== null),
      ];

      expect(getIds(tradies)).toEqual(
        expect.arrayContaining(linkedRecords.map(({tradieId}) => tradieId)),
      );
      expect(getIds(trades)).toEqual(
        expect.arrayContaining(tradies.flatMap(({tradeIds}) => tradeIds)),
      );
    }));

  it('exactly the confirmed changes apply, and an interrupted one fully or not at all', () =>
    assertAfterEveryStep(
      ({app, previousCollections, confirmedChanges, interruptedChange}) => {
        const confirmed = confirmedChanges.reduce(
          applyChange,
          previousCollections,
        );
        const validResults = interruptedChange
          ? [confirmed, applyChange(confirmed, interruptedChange)]
          : [confirmed];

        expect(validResults).toContainEqual(app.getCollections());
      },
    ));

  it('every future reminder has a notification', () =>
    assertAfterEveryStep(({app}) => {
      const expected = listActiveReminders(app)
        .filter(({dueAt}) => dueAt > toLocalDateTime(new Date()))
        .map(buildExpectedNotification);

      expect([...app.notifications.scheduled.values()]).toEqual(
        expect.arrayContaining(expected),
      );
    }));

  it('every notification belongs to an active reminder', () =>
    assertAfterEveryStep(({app}) => {
      expect(getIds(listActiveReminders(app))).toEqual(
        expect.arrayContaining([...app.notifications.scheduled.keys()]),
      );
    }));

  it('every notification is at its due time', () =>
    assertAfterEveryStep(({app}) => {
      const notifications = [...app.notifications.scheduled.values()];
      const remindersById = indexById(listActiveReminders(app));

      expect(notifications.map(({timestamp}) => new Date(timestamp))).toEqual(
        notifications.map(({id}) => new Date(remindersById.get(id).dueAt)),
      );
    }));

  it('the collections export and import unchanged', () =>
    assertAfterEveryStep(async ({app}) => {
      const collections = app.getCollections();

      const lastExportedAt = await app.dispatch(exportBackup('shareSheet'));
      app.backupFiles.textToPick = app.backupFiles.exportedFiles.pop().text;

      expect(await app.dispatch(pickBackup())).toEqual({
        ...collections,
        settings: {...collections.settings, lastExportedAt},
      });
    }));
});
