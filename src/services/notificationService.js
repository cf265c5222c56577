import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {createPressEmitter} from './pressEmitter';

const CHANNEL = {
  id: 'reminders',
  name: 'Reminders',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

const HTML_ESCAPES = {'&': '&amp;', '<': '&lt;', '>': '&gt;', '\n': '<br>'};

// Android parses the title and body as HTML.
const escapeText = text =>
  Platform.OS === 'android'
    ? text.replace(/[&<>\n]/g, character => HTML_ESCAPES[character])
    : text;

const resolvePermission = async ({authorizationStatus}) => {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  const isDenied =
    authorizationStatus === AuthorizationStatus.DENIED ||
    (await notifee.isChannelBlocked(CHANNEL.id));
  return isDenied ? 'denied' : 'granted';
};

/** Android reports 'denied', not 'undetermined', before the first request. */
const getPermission = async () =>
  resolvePermission(await notifee.getNotificationSettings());

const requestPermission = async () =>
  resolvePermission(await notifee.requestPermission());

const getTriggers = async () =>
  (await notifee.getTriggerNotifications()).map(({notification}) => ({
    id: notification.id,
    dueAt: notification.data.dueAt,
  }));

const getDisplayedIds = async () =>
  (await notifee.getDisplayedNotifications()).map(({id}) => id);

/** Replaces any trigger with the same `id`. Rejects when `timestamp` is in the past. */
const scheduleNotification = async ({id, title, body, dueAt, timestamp}) => {
  await notifee.createChannel(CHANNEL);
  await notifee.createTriggerNotification(
    {
      id,
      title: escapeText(title),
      body: body ? escapeText(body) : undefined,
      data: {dueAt},
      android: {
        channelId: CHANNEL.id,
        smallIcon: 'ic_notification',
        pressAction: {id: 'default'},
      },
      ios: {sound: 'default'},
    },
    // Without `alarmManager`, Android uses WorkManager, which can be late but
    // survives a reboot and needs no exact-alarm permission.
    {type: TriggerType.TIMESTAMP, timestamp},
  );
};

/** Registers notifee's event handlers, so call it while index.js loads. */
export const createNotificationService = () => {
  const pressEmitter = createPressEmitter();
  const pressedKeys = new Set();

  // One press can arrive both as an event and as the initial notification. The
  // dueAt distinguishes it from a press on a later occurrence of that id.
  const handlePress = ({id, data}) => {
    const key = `${id}:${data?.dueAt}`;
    if (!pressedKeys.has(key)) {
      pressedKeys.add(key);
      pressEmitter.emitPress(id);
    }
  };

  const handleEvent = async ({type, detail}) => {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  };

  // Android can drop the event of the press that starts the app.
  const emitInitialPress = async () => {
    const initial = await notifee.getInitialNotification().catch(() => null);
    if (initial) {
      handlePress(initial.notification);
    }
  };

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    getPermission,
    requestPermission,
    getTriggers,
    getDisplayedIds,
    scheduleNotification,
    cancelNotification: id => notifee.cancelTriggerNotification(id),
    dismissNotification: id => notifee.cancelDisplayedNotification(id),
    subscribeToPress: listener => {
      const unsubscribe = pressEmitter.subscribeToPress(listener);
      emitInitialPress();
      return unsubscribe;
    },
  };
};
