import {
  deliverNotification,
  nativeLinking,
  nativeNetwork,
  nativeNotifee,
  nativeContacts,
  nativeShare,
  nativeSplash,
  nativeStorage,
  resetNativeFakes,
} from '../support/native';
import {render, screen} from '@testing-library/react-native';
import {parseISO} from 'date-fns/parseISO';
import {AppRegistry, Platform} from 'react-native';
import {name as appName} from '../../app.json';
import {
  DAVE_CONTACT,
  DEFAULT_NOW,
  exportBackup,
  fillFields,
  getTitle,
  listTradieNames,
  pressControl,
  waitForIdle,
} from '../support/app';

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');
const [[registeredName, getRootComponent]] = registerComponent.mock.calls;

const launchRoot = async () => {
  const Root = getRootComponent();
  render(<Root />);
  await waitForIdle();
};

const saveTradie = async () => {
  await pressControl('Manual');
  await fillFields({Name: 'Sam Reed', Phone: '0400 000 111'});
  await pressControl('Save tradie');
};

const saveReminder = async () => {
  await pressControl('Add reminder', 'Save reminder');
  if (Platform.OS === 'android') {
    await pressControl('Not now');
  }
};

beforeEach(async () => {
  jest.useFakeTimers({now: parseISO(DEFAULT_NOW)});
  resetNativeFakes();
  await launchRoot();
});

it('registers the name in app.json', () => {
  expect(registeredName).toBe(appName);
});

it('replaces the splash with the empty Directory', () => {
  expect(nativeSplash.isVisible).toBe(false);
  expect(screen.getByText('No tradies yet')).toBeVisible();
});

it('writes a tradie to native storage and reads it on the next launch', async () => {
  await saveTradie();

  screen.unmount();
  await launchRoot();

  expect(nativeStorage.writeCount).toBe(1);
  expect(listTradieNames()).toEqual(['Sam Reed']);
});

it('opens the native dialer', async () => {
  await saveTradie();

  await pressControl('Call');

  expect(nativeLinking.openedUrls).toEqual(['tel:0400000111']);
});

it('creates a native trigger for a reminder', async () => {
  await saveTradie();

  await saveReminder();

  expect([...nativeNotifee.triggers.values()]).toMatchObject([
    {
      notification: {title: 'Rebook Sam Reed'},
      trigger: {timestamp: parseISO('2027-01-10T09:00:00').getTime()},
    },
  ]);
});

it('opens the linked tradie when a notification launches the app', async () => {
  await saveTradie();
  await saveReminder();
  screen.unmount();
  const [id] = nativeNotifee.triggers.keys();
  nativeNotifee.initialNotification = {notification: deliverNotification(id)};

  await launchRoot();

  expect(getTitle()).toBe('Sam Reed');
});

it('passes a backup to the native share sheet', async () => {
  await pressControl('Settings');

  await exportBackup();

  expect(nativeShare.sharedFiles).toMatchObject([
    {fileName: 'pegboard-backup-2027-01-09.json'},
  ]);
});

it('makes no network request on any screen but the website fetch', async () => {
  nativeContacts.contacts = [DAVE_CONTACT];
  nativeNetwork.isConnected = false;
  await saveTradie();
  await saveReminder();
  await pressControl('Add job', 'Cancel', 'Back');
  await pressControl('Add tradie', 'From phone contacts', 'Dave Sparky');
  await pressControl('Next', 'Import 1 tradie');
  await pressControl('Compare', 'Sam Reed', 'Dave Sparky', 'Compare 2 tradies');
  await pressControl('Back', 'Job log', 'Back', 'Reminders', 'Back');
  await pressControl('Settings', 'Trades', 'Back', 'Back');

  await pressControl('Add tradie', 'From website');
  await fillFields({'Website address': 'reed.example'});
  await pressControl('Fetch details');

  expect(nativeNetwork.requestedUrls).toEqual(['https://reed.example']);
});
