import {screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {createFakeNotifications} from '~dev/fakes';
import {buildReminder} from '~dev/samples/builders';
import {
  fillFields,
  getControl,
  getTitle,
  pressControl,
  renderApp,
  restartApp,
  resumeApp,
} from '../support/app';

const BANNER_TEXT = /Notifications are off/;

const openReminders = async (notificationOptions, records) => {
  const notifications = createFakeNotifications(notificationOptions);
  const app = await renderApp({services: {notifications}, ...records});
  await pressControl('Reminders');
  return app;
};

const saveReminder = async () => {
  await pressControl('Add reminder');
  await fillFields({Title: 'Check the tank'});
  await pressControl('Save reminder');
};

describe('before the first save', () => {
  it('permission is not requested', async () => {
    const app = await openReminders();

    await pressControl('Add reminder');

    expect(app.notifications.permission).toBe('undetermined');
  });

  it('there is no banner', async () => {
    await openReminders();

    expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen();
  });
});

it('requests permission on the first save', async () => {
  const app = await openReminders({requestResult: 'granted'});

  await saveReminder();

  expect(app.notifications.permission).toBe('granted');
});

describe('after a denial', () => {
  let app;

  beforeEach(async () => {
    app = await openReminders({requestResult: 'denied'});
    await saveReminder();
  });

  it('the reminder is listed with the banner', () => {
    expect(getControl('Check the tank')).toBeVisible();
    expect(screen.getByText(BANNER_TEXT)).toBeVisible();
  });

  it('the form shows the banner', async () => {
    await pressControl('Check the tank');

    expect(screen.getByText(BANNER_TEXT)).toBeVisible();
  });

  it('the toast opens system Settings from a screen with no banner', async () => {
    await pressControl('Back', 'Open Settings');

    expect(app.links.settingsOpenCount).toBe(1);
  });

  it('the banner opens system Settings', async () => {
    await pressControl('Dismiss message', 'Open Settings');

    expect(app.links.settingsOpenCount).toBe(1);
  });

  it('the banner clears after a grant in system Settings', async () => {
    app.notifications.permission = 'granted';

    await resumeApp();

    expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen();
  });
});

it('shows the banner after permission is revoked in system Settings', async () => {
  const app = await openReminders(
    {permission: 'granted'},
    {reminders: [buildReminder()]},
  );
  app.notifications.permission = 'denied';

  await resumeApp();

  expect(screen.getByText(BANNER_TEXT)).toBeVisible();
});

describe('the hibernation notice', () => {
  let app;

  beforeEach(async () => {
    app = await openReminders();
    await saveReminder();
  });

  if (Platform.OS === 'android') {
    it('names the setting to turn off', () => {
      expect(screen.getByText(/Pause app activity if unused/)).toBeVisible();
    });

    it('opens system Settings', async () => {
      await pressControl('Open Settings');

      expect(app.links.settingsOpenCount).toBe(1);
    });

    it('is not repeated, even after a restart', async () => {
      await pressControl('Not now');
      await restartApp(app);
      await pressControl('Reminders');

      await saveReminder();

      expect(getTitle()).toBe('Reminders');
    });
  } else {
    it('is not shown', () => {
      expect(getTitle()).toBe('Reminders');
    });
  }
});
