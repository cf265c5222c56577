import '../support/native';
import {createBackupFileService} from '~services/backupFileService';
import {createClipboardService} from '~services/clipboardService';
import {createContactService} from '~services/contactService';
import {createHapticService} from '~services/hapticService';
import {createLinkService} from '~services/linkService';
import {createNotificationService} from '~services/notificationService';
import {createPageService} from '~services/pageService';
import {createSplashService} from '~services/splashService';
import {createFakeAsyncStorage} from '../../dev/fakes/fakeAsyncStorage';
import {createFakeBackupFiles} from '../../dev/fakes/fakeBackupFiles';
import {createFakeClipboard} from '../../dev/fakes/fakeClipboard';
import {createFakeContacts} from '../../dev/fakes/fakeContacts';
import {createFakeHaptics} from '../../dev/fakes/fakeHaptics';
import {createFakeLinks} from '../../dev/fakes/fakeLinks';
import {createFakeNotifications} from '../../dev/fakes/fakeNotifications';
import {createFakePages} from '../../dev/fakes/fakePages';
import {createFakeSplash} from '../../dev/fakes/fakeSplash';

it.each([
  ['backupFiles', createFakeBackupFiles, createBackupFileService],
  ['clipboard', createFakeClipboard, createClipboardService],
  ['contacts', createFakeContacts, createContactService],
  ['haptics', createFakeHaptics, createHapticService],
  ['links', createFakeLinks, createLinkService],
  ['notifications', createFakeNotifications, createNotificationService],
  ['pages', createFakePages, createPageService],
  ['splash', createFakeSplash, createSplashService],
])(
  'the %s fake has every method of its service',
  (name, createFake, createService) => {
    expect(Object.keys(createFake())).toEqual(
      expect.arrayContaining(Object.keys(createService())),
    );
  },
);

describe('createFakeAsyncStorage', () => {
  it('stores nothing when one value exceeds 1 MB of UTF-8', async () => {
    const asyncStorage = createFakeAsyncStorage();

    await expect(
      asyncStorage.setMany({small: 'x', large: '水'.repeat(400_000)}),
    ).rejects.toThrow('exceeds');
    expect(asyncStorage.values.size).toBe(0);
  });
});

describe('createFakeNotifications', () => {
  it('reports the same initial permission as the service', async () => {
    expect(await createFakeNotifications().getPermission()).toBe(
      await createNotificationService().getPermission(),
    );
  });

  it('rejects when timestamp is in the past', async () => {
    const notification = {id: 'termites', timestamp: Date.now() - 1};

    await expect(
      createFakeNotifications().scheduleNotification(notification),
    ).rejects.toThrow('not in the future');
  });
});

describe('createFakePages', () => {
  const pagesByHostname = {'example.com': '<title>Example</title>'};

  it.each([
    ['https://example.com/contact', 'loaded'],
    ['https://example.org', 'failed'],
    ['not a url', 'failed'],
  ])('reports %s as %s', async (url, expected) => {
    const pages = createFakePages({pagesByHostname});

    expect((await pages.fetchPage(url)).status).toBe(expected);
  });

  it('ends delayMs early when signal aborts', async () => {
    const pages = createFakePages({pagesByHostname, delayMs: 600_000});
    const controller = new AbortController();
    const resultPromise = pages.fetchPage('https://example.com', {
      signal: controller.signal,
    });

    controller.abort();

    expect((await resultPromise).status).toBe('aborted');
  });
});
