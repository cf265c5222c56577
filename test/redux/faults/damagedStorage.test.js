import fc from 'fast-check';
import {buildTradie} from '~dev/samples/builders';
import {COLLECTION_NAMES} from '~domain/collections';
import {mergeBackup, updateSettings} from '~redux/actions';
import {restoreBackup} from '~redux/thunks/backup';
import {deleteAllData} from '~redux/thunks/deleteAllData';
import {syncNotifications} from '~redux/thunks/notifications';
import {assertAsyncProperty} from '../../support/arbitraries';
import {LINKED_COLLECTIONS} from '../../support/store/records';
import {
  createDevice,
  installFakeClock,
  launchApp,
  launchWithData,
} from '../../support/store/testApp';

installFakeClock();

// The tradies document takes three chunks.
const COLLECTIONS = {
  ...LINKED_COLLECTIONS,
  tradies: [
    ...LINKED_COLLECTIONS.tradies,
    ...Array.from({length: 110}, () => buildTradie({notes: 'a'.repeat(5000)})),
  ],
};

const pickItem = (items, index) => items[index % items.length];

const cutText = (text, length) => text.slice(0, length % text.length);

const damageArbitrary = fc.record({
  name: fc.constantFrom(...COLLECTION_NAMES),
  index: fc.nat(),
  length: fc.nat(),
});

const DAMAGE_CASES = [
  [
    'a missing chunk or manifest',
    ({asyncStorage: {values}}, {index}) =>
      values.delete(pickItem([...values.keys()], index)),
  ],
  [
    'a truncated chunk or manifest',
    ({asyncStorage: {values}}, {index, length}) => {
      const [key, value] = pickItem([...values], index);
      values.set(key, cutText(value, length));
    },
  ],
  [
    'a missing document',
    ({asyncStorage}, {name}) =>
      asyncStorage.removeMany(
        [...asyncStorage.values.keys()].filter(key =>
          key.startsWith(`${name}:`),
        ),
      ),
  ],
  [
    'a document that is not JSON',
    ({storage}, {name, length}) =>
      storage.writeDocuments({
        [name]: cutText(JSON.stringify(COLLECTIONS[name]), length),
      }),
  ],
  [
    'a document of the wrong shape',
    ({storage}, {name, index}) =>
      storage.writeDocuments({
        [name]: pickItem(['null', '7', '"text"', '[{}]', '[[]]'], index),
      }),
  ],
];

const attemptChanges = app =>
  Promise.allSettled([
    app.commitChange(updateSettings({currencySymbol: '£'})),
    app.commitChange(mergeBackup(LINKED_COLLECTIONS)),
  ]);

describe('a damaged store', () => {
  it.each(DAMAGE_CASES)(
    'with %s is unreadable and is not written',
    (_, applyDamage) =>
      assertAsyncProperty(damageArbitrary, async damage => {
        const device = await createDevice(COLLECTIONS);
        await applyDamage(device, damage);
        const expectedValues = new Map(device.asyncStorage.values);

        const app = await launchApp(device);
        await attemptChanges(app);

        expect(app.getStatus()).toBe('unreadable');
        expect(app.asyncStorage.values).toEqual(expectedValues);
      }),
  );

  it('keeps its scheduled notifications', async () => {
    const device = await launchWithData(LINKED_COLLECTIONS);
    device.asyncStorage.values.delete('reminders:0');

    const app = await launchApp(device);
    await app.dispatch(syncNotifications());

    expect([...app.notifications.scheduled.keys()]).toEqual(['upcoming']);
  });
});

describe('a store with a newer schemaVersion', () => {
  it('has the newerVersion status and is not written, even by a reset', () =>
    assertAsyncProperty(
      fc.integer({min: 2}),
      fc.json(),
      async (schemaVersion, jobs) => {
        const device = await createDevice(LINKED_COLLECTIONS);
        await device.storage.writeDocuments({
          jobs,
          settings: JSON.stringify({schemaVersion}),
        });
        const expectedValues = new Map(device.asyncStorage.values);

        const app = await launchApp(device);
        await Promise.allSettled([
          attemptChanges(app),
          app.dispatch(restoreBackup(LINKED_COLLECTIONS)),
          app.dispatch(deleteAllData()),
        ]);

        expect(app.getStatus()).toBe('newerVersion');
        expect(app.asyncStorage.values).toEqual(expectedValues);
      },
    ));

  it('is not reported as damaged when another document has a new layout', async () => {
    const device = await createDevice({
      ...LINKED_COLLECTIONS,
      settings: {schemaVersion: 2},
    });
    device.asyncStorage.values.delete('jobs:manifest');

    expect((await launchApp(device)).getStatus()).toBe('newerVersion');
  });
});
