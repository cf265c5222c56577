import {createInitialCollections} from '~domain/collections';
import {loadCollections} from '~redux/thunks/loadCollections';
import {buildTradie} from '~dev/samples/builders';
import {addTradies} from '~redux/actions';
import {LINKED_COLLECTIONS} from '../../support/store/records';
import {
  createApp,
  createDevice,
  installFakeClock,
  launchApp,
  launchWithData,
} from '../../support/store/testApp';

installFakeClock();

describe('loadCollections', () => {
  it('starts a new installation with the initial collections', async () => {
    const app = await launchWithData();

    expect(app.getStatus()).toBe('empty');
    expect(app.getCollections()).toEqual(createInitialCollections());
  });

  it('loads the stored collections', async () => {
    const app = await launchWithData(LINKED_COLLECTIONS);

    expect(app.getStatus()).toBe('ready');
    expect(app.getCollections()).toEqual(LINKED_COLLECTIONS);
  });

  it.each([
    ['a new installation', undefined],
    ['stored collections', LINKED_COLLECTIONS],
  ])('does not write for %s', async (_, collections) => {
    const app = await launchWithData(collections);

    expect(app.asyncStorage.writeCount).toBe(0);
  });

  it('resolves to false when a read fails', async () => {
    const app = createApp(await createDevice(LINKED_COLLECTIONS));
    app.asyncStorage.shouldFailReads = true;

    expect(await app.dispatch(loadCollections())).toBe(false);
  });

  it('logs the cause when a read fails', async () => {
    const app = createApp(await createDevice(LINKED_COLLECTIONS));
    app.asyncStorage.shouldFailReads = true;

    await app.dispatch(loadCollections());

    expect(app.logError).toHaveBeenCalledTimes(1);
  });

  it('loads on a retry after a failed read', async () => {
    const device = await createDevice(LINKED_COLLECTIONS);
    device.asyncStorage.shouldFailReads = true;
    const app = await launchApp(device);
    device.asyncStorage.shouldFailReads = false;

    expect(await app.dispatch(loadCollections())).toBe(true);
    expect(app.getCollections()).toEqual(LINKED_COLLECTIONS);
  });

  it('reloads 1,000 tradies with 5,000-character notes', async () => {
    const app = await launchWithData();
    const tradie = buildTradie({notes: '水'.repeat(5000)});
    await app.commitChange(
      addTradies(
        Array.from({length: 1000}, (_, index) => ({...tradie, id: `${index}`})),
      ),
    );

    const restarted = await launchApp(app);

    expect(restarted.getCollections()).toEqual(app.getCollections());
  });
});
