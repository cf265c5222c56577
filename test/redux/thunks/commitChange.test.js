import {COLLECTION_NAMES} from '~domain/collections';
import * as actions from '~redux/actions';
import {loadCollections} from '~redux/thunks/loadCollections';
import {
  buildJobFields,
  getIds,
  LINKED_COLLECTIONS,
} from '../../support/store/records';
import {
  createApp,
  createDevice,
  flushPromises,
  installFakeClock,
  launchWithData,
  readStoredCollections,
} from '../../support/store/testApp';

installFakeClock();

const createAddJob = id => actions.addJob({id, fields: buildJobFields()});

describe('commitChange', () => {
  it('stores what it puts in memory', async () => {
    const app = await launchWithData(LINKED_COLLECTIONS);

    await app.commitChange(createAddJob('new'));

    expect(getIds(app.getCollections().jobs)).toContain('new');
    expect(await readStoredCollections(app)).toEqual(app.getCollections());
  });

  it.each([
    [['jobs'], createAddJob('new')],
    [['settings'], actions.updateSettings({currencySymbol: '£'})],
    [['tradies', 'jobs', 'reminders'], actions.deleteTradie({id: 'sam'})],
    [['tradies', 'trades'], actions.deleteTrade({id: 'glazier'})],
    [['trades'], actions.deleteTrade({id: 'fencer'})],
  ])('writes only %j, in one batch', async (expectedNames, change) => {
    const app = await launchWithData(LINKED_COLLECTIONS);
    const writeDocuments = jest.spyOn(app.storage, 'writeDocuments');

    await app.commitChange(change);

    const batches = writeDocuments.mock.calls.map(([texts]) =>
      Object.keys(texts),
    );
    expect(batches).toEqual([expectedNames]);
  });

  it('writes every document on the first change', async () => {
    const app = await launchWithData();
    const writeDocuments = jest.spyOn(app.storage, 'writeDocuments');

    await app.commitChange(actions.updateSettings({currencySymbol: '£'}));

    expect(Object.keys(writeDocuments.mock.calls[0][0])).toEqual(
      COLLECTION_NAMES,
    );
  });

  it('leaves memory unchanged while the write is pending', async () => {
    const app = await launchWithData(LINKED_COLLECTIONS);
    app.asyncStorage.setMany = () => new Promise(() => {});

    app.commitChange(createAddJob('new'));
    await flushPromises();

    expect(app.getCollections()).toEqual(LINKED_COLLECTIONS);
  });

  it('rejects and changes nothing when the write fails', async () => {
    const app = await launchWithData(LINKED_COLLECTIONS);
    app.asyncStorage.shouldFailWrites = true;

    const result = app.commitChange(actions.deleteTradie({id: 'sam'}));

    await expect(result).rejects.toThrow('Write failed');
    expect(app.getCollections()).toEqual(LINKED_COLLECTIONS);
    expect(await readStoredCollections(app)).toEqual(LINKED_COLLECTIONS);
  });

  it('stores the changes queued around a failed one, in order', async () => {
    const app = await launchWithData({...LINKED_COLLECTIONS, jobs: []});
    const {setMany} = app.asyncStorage;
    jest
      .spyOn(app.asyncStorage, 'setMany')
      .mockImplementationOnce(setMany)
      .mockRejectedValueOnce(new Error('Write failed'));

    await Promise.allSettled(
      ['a', 'b', 'c'].map(id => app.commitChange(createAddJob(id))),
    );

    expect(getIds((await readStoredCollections(app)).jobs)).toEqual(['a', 'c']);
  });

  it('keeps memory equal to storage when the time zone changes during the write', async () => {
    const app = await launchWithData(LINKED_COLLECTIONS);
    jest.setSystemTime(new Date('2027-02-01T01:00:00Z'));
    const {setMany} = app.asyncStorage;
    app.asyncStorage.setMany = entries => {
      global.setTimeZone('America/Los_Angeles');
      return setMany(entries);
    };

    await app.commitChange(actions.markReminderSnoozed({id: 'overdue'}));

    expect(await readStoredCollections(app)).toEqual(app.getCollections());
  });

  it('rejects before the data has loaded', async () => {
    const app = createApp(await createDevice(LINKED_COLLECTIONS));

    const result = app.commitChange(
      actions.updateSettings({currencySymbol: '£'}),
    );

    await expect(result).rejects.toThrow('storage status is loading');
  });

  it('waits for a load that is in progress', async () => {
    const app = createApp(await createDevice(LINKED_COLLECTIONS));

    app.dispatch(loadCollections());
    await app.commitChange(createAddJob('new'));

    expect(app.getCollections().jobs).toHaveLength(4);
  });
});
