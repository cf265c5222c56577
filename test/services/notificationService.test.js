import {
  deliverNotification,
  nativeNotifee,
  resetNativeFakes,
} from '../support/native';
import {Platform} from 'react-native';
import {createNotificationService} from '~services/notificationService';

const NOTIFICATION = {
  id: 'termites',
  title: 'Termite inspection',
  body: 'Sam Reed',
  dueAt: '2027-03-10T09:00:00',
  timestamp: Date.now() + 86_400_000,
};

const notifications = createNotificationService();

const scheduleNotification = fields =>
  notifications.scheduleNotification({...NOTIFICATION, ...fields});

const getNativeRequest = () => nativeNotifee.triggers.get(NOTIFICATION.id);

beforeEach(resetNativeFakes);

describe('permission', () => {
  it.each([
    ['granted', 'granted'],
    ['denied', 'denied'],
    ['undetermined', Platform.select({android: 'denied', ios: 'undetermined'})],
  ])('reports %s as %s', async (permission, expected) => {
    nativeNotifee.permission = permission;

    expect(await notifications.getPermission()).toBe(expected);
  });

  it.each(['granted', 'denied'])(
    'returns the prompt result %s',
    async result => {
      nativeNotifee.promptResult = result;

      expect(await notifications.requestPermission()).toBe(result);
    },
  );

  it.each(['getPermission', 'requestPermission'])(
    '%s treats a blocked channel as denied on Android only',
    async methodName => {
      nativeNotifee.permission = 'granted';
      await scheduleNotification();
      nativeNotifee.isChannelBlocked = true;

      expect(await notifications[methodName]()).toBe(
        Platform.select({android: 'denied', ios: 'granted'}),
      );
    },
  );
});

describe('scheduleNotification', () => {
  it('creates a one-time timestamp trigger without alarmManager', async () => {
    await scheduleNotification();

    expect(getNativeRequest().trigger).toEqual({
      type: 0,
      timestamp: NOTIFICATION.timestamp,
      repeatFrequency: -1,
    });
  });

  it('sets the options that the platform requires', async () => {
    await scheduleNotification();

    expect(getNativeRequest().notification[Platform.OS]).toMatchObject(
      Platform.select({
        android: {
          autoCancel: true,
          channelId: 'reminders',
          pressAction: {id: 'default', launchActivity: 'default'},
          smallIcon: 'ic_notification',
        },
        ios: {sound: 'default'},
      }),
    );
  });

  it('creates a channel with sound on Android only', async () => {
    await scheduleNotification();

    expect([...nativeNotifee.channels.values()]).toMatchObject(
      Platform.select({
        android: [{id: 'reminders', sound: 'default'}],
        ios: [],
      }),
    );
  });

  it.each(['title', 'body'])(
    'escapes HTML in the %s on Android only',
    async field => {
      await scheduleNotification({[field]: 'A&B <gas>\nUnit 2'});

      expect(getNativeRequest().notification[field]).toBe(
        Platform.select({
          android: 'A&amp;B &lt;gas&gt;<br>Unit 2',
          ios: 'A&B <gas>\nUnit 2',
        }),
      );
    },
  );

  it.each([undefined, null, ''])('omits a body of %j', async body => {
    await scheduleNotification({body});

    expect(getNativeRequest().notification.body).toBeUndefined();
  });

  it('keeps one trigger per id', async () => {
    await scheduleNotification();

    await scheduleNotification({timestamp: NOTIFICATION.timestamp + 1000});

    expect(await notifications.getTriggers()).toEqual([
      {id: 'termites', dueAt: NOTIFICATION.dueAt},
    ]);
  });

  it('rejects when timestamp is in the past', async () => {
    await expect(
      scheduleNotification({timestamp: Date.now() - 1}),
    ).rejects.toThrow('must be in the future');
  });
});

describe('an id that is both displayed and scheduled', () => {
  beforeEach(async () => {
    await scheduleNotification();
    deliverNotification('termites');
    await scheduleNotification();
  });

  it('loses only its trigger in cancelNotification', async () => {
    await notifications.cancelNotification('termites');

    expect(await notifications.getTriggers()).toEqual([]);
    expect(await notifications.getDisplayedIds()).toEqual(['termites']);
  });

  it('keeps its trigger in dismissNotification', async () => {
    await notifications.dismissNotification('termites');

    expect(await notifications.getTriggers()).toEqual([
      {id: 'termites', dueAt: NOTIFICATION.dueAt},
    ]);
    expect(await notifications.getDisplayedIds()).toEqual([]);
  });
});
