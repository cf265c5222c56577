import {
  AppRegistry,
  DeviceEventEmitter,
  NativeModules,
  Platform,
} from 'react-native';
import {createNativeState} from './state';

// notifee's enums cannot be imported before its native module is registered.
const AUTHORIZATION_STATUS = {
  undetermined: Platform.select({android: 0, ios: -1}),
  denied: 0,
  granted: 1,
};
const EVENT_TYPE = {press: 1, delivered: 3};
const NOTIFICATION_TYPE = {displayed: 1, trigger: 2};
const EVENT_NAME = 'app.notifee.notification-event';

/**
 * `triggers` maps an id to `{notification, trigger}`, and `displayed` maps an id
 * to a notification. `initialNotification` is `{notification}` after a cold
 * start from a press. `promptResult` is the permission after a prompt.
 */
export const nativeNotifee = createNativeState(() => ({
  permission: 'undetermined',
  promptResult: 'granted',
  isChannelBlocked: false,
  channels: new Map(),
  triggers: new Map(),
  displayed: new Map(),
  initialNotification: null,
}));

const emitEvent = (type, notification, isBackground) => {
  const event = {type, detail: {notification}};
  if (!isBackground) {
    DeviceEventEmitter.emit(EVENT_NAME, event);
  } else if (Platform.OS === 'android') {
    AppRegistry.startHeadlessTask(1, EVENT_NAME, event);
  } else {
    DeviceEventEmitter.emit(`${EVENT_NAME}-background`, event);
  }
};

/** Fires the trigger `id` and returns the notification that it displays. */
export const deliverNotification = (id, {isBackground = false} = {}) => {
  const {notification} = nativeNotifee.triggers.get(id);
  nativeNotifee.triggers.delete(id);
  nativeNotifee.displayed.set(id, notification);
  emitEvent(EVENT_TYPE.delivered, notification, isBackground);
  return notification;
};

/** Presses the displayed notification `id`. */
export const pressNotification = (id, {isBackground = false} = {}) => {
  const notification = nativeNotifee.displayed.get(id);
  if (!notification) {
    throw new Error(`Notification "${id}" is not displayed`);
  }
  nativeNotifee.displayed.delete(id);
  emitEvent(EVENT_TYPE.press, notification, isBackground);
};

const getNotificationSettings = async () => ({
  authorizationStatus: AUTHORIZATION_STATUS[nativeNotifee.permission],
});

const PLATFORM_METHODS = Platform.select({
  android: {
    ANDROID_API_LEVEL: 36,
    createChannel: async channel => {
      nativeNotifee.channels.set(channel.id, channel);
    },
    isChannelBlocked: async id =>
      nativeNotifee.channels.has(id) && nativeNotifee.isChannelBlocked,
    cancelAllNotificationsWithIds: async (ids, type) => {
      if (type !== NOTIFICATION_TYPE.displayed) {
        ids.forEach(id => nativeNotifee.triggers.delete(id));
      }
      if (type !== NOTIFICATION_TYPE.trigger) {
        ids.forEach(id => nativeNotifee.displayed.delete(id));
      }
    },
  },
  ios: {
    cancelTriggerNotification: async id => {
      nativeNotifee.triggers.delete(id);
    },
    cancelDisplayedNotification: async id => {
      nativeNotifee.displayed.delete(id);
    },
  },
});

NativeModules.NotifeeApiModule = {
  getNotificationSettings,
  requestPermission: () => {
    if (nativeNotifee.permission === 'undetermined') {
      nativeNotifee.permission = nativeNotifee.promptResult;
    }
    return getNotificationSettings();
  },
  createTriggerNotification: async (notification, trigger) => {
    nativeNotifee.triggers.set(notification.id, {notification, trigger});
  },
  getTriggerNotifications: async () => [...nativeNotifee.triggers.values()],
  getDisplayedNotifications: async () =>
    [...nativeNotifee.displayed].map(([id, notification]) => ({
      id,
      notification,
    })),
  getInitialNotification: async () => nativeNotifee.initialNotification,
  addListener: () => {},
  removeListeners: () => {},
  ...PLATFORM_METHODS,
};
