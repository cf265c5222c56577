import {Platform} from 'react-native';
import {createPressEmitter} from '~services/pressEmitter';

/**
 * `requestResult` is the user's answer to the permission prompt. Scheduling,
 * cancelling or dismissing an id in `failingIds` rejects.
 */
export const createFakeNotifications = ({
  permission = 'undetermined',
  requestResult = 'granted',
} = {}) => {
  const {emitPress, subscribeToPress} = createPressEmitter();

  const assertNotFailing = id => {
    if (fake.failingIds.has(id)) {
      throw new Error(`Notification "${id}" is in failingIds`);
    }
  };

  const fake = {
    permission,
    requestResult,
    scheduled: new Map(),
    displayed: new Map(),
    failingIds: new Set(),

    // Android does not distinguish an undetermined permission from a denied one.
    getPermission: async () =>
      Platform.OS === 'android' && fake.permission === 'undetermined'
        ? 'denied'
        : fake.permission,

    requestPermission: async () => {
      if (fake.permission === 'undetermined') {
        fake.permission = fake.requestResult;
      }
      return fake.getPermission();
    },

    getTriggers: async () =>
      [...fake.scheduled.values()].map(({id, dueAt}) => ({id, dueAt})),

    getDisplayedIds: async () => [...fake.displayed.keys()],

    scheduleNotification: async ({id, title, body, dueAt, timestamp}) => {
      assertNotFailing(id);
      if (!Number.isFinite(timestamp) || timestamp <= Date.now()) {
        throw new Error(`timestamp ${timestamp} is not in the future`);
      }
      fake.scheduled.set(id, {id, title, body, dueAt, timestamp});
    },

    cancelNotification: async id => {
      assertNotFailing(id);
      fake.scheduled.delete(id);
    },

    dismissNotification: async id => {
      assertNotFailing(id);
      fake.displayed.delete(id);
    },

    subscribeToPress,

    /** Displays the scheduled notification `id`, as the system does when it is due. */
    deliverNotification: id => {
      if (!fake.scheduled.has(id)) {
        throw new Error(`Notification "${id}" is not scheduled`);
      }
      fake.displayed.set(id, fake.scheduled.get(id));
      fake.scheduled.delete(id);
    },

    pressNotification: id => {
      fake.displayed.delete(id);
      emitPress(id);
    },
  };
  return fake;
};
