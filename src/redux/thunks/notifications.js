import {planNotifications} from '~domain/notificationPlan';
import {setNotificationPermission} from '../reducers/notificationsSlice';
import {selectIsLoaded} from '../reducers/storageSlice';
import {selectReminders, selectTradiesById} from '../selectors/collections';

const applyPlan = async (plan, {notifications, logError}) => {
  const listIds = async readIds => (await readIds().catch(logError)) ?? [];

  for (const id of await listIds(notifications.getScheduledIds)) {
    if (!plan.triggerIds.has(id)) {
      await notifications.cancelNotification(id).catch(logError);
    }
  }
  for (const id of await listIds(notifications.getDisplayedIds)) {
    if (!plan.displayedIds.has(id)) {
      await notifications.dismissNotification(id).catch(logError);
    }
  }
  // Every trigger is recreated, in order: Android lists triggers that it has
  // lost and queues them by creation, and the time zone may have changed.
  for (const notification of plan.notifications) {
    await notifications.scheduleNotification(notification).catch(logError);
  }
};

/**
 * Makes the scheduled notifications match the reminders. After a change, pass
 * the reminders from before it. Does nothing until data has loaded, and never rejects.
 */
export const syncNotifications =
  previousReminders =>
  (dispatch, getState, {services, notificationQueue}) =>
    notificationQueue.enqueue(async () => {
      const state = getState();
      if (!selectIsLoaded(state)) {
        return;
      }
      const reminders = selectReminders(state);
      const plan = planNotifications({
        reminders,
        previousReminders: previousReminders ?? reminders,
        tradiesById: selectTradiesById(state),
        now: services.clock.getNow(),
      });
      await applyPlan(plan, services);
    });

export const refreshNotificationPermission =
  () =>
  (dispatch, getState, {services}) =>
    services.notifications
      .getPermission()
      .then(permission => dispatch(setNotificationPermission(permission)))
      .catch(services.logError);

/** Prompts if the system still allows a prompt. Resolves to true if granted. */
export const requestNotificationPermission =
  () =>
  async (dispatch, getState, {services}) => {
    try {
      const permission = await services.notifications.requestPermission();
      dispatch(setNotificationPermission(permission));
      // iOS can discard a trigger that was created before permission was granted.
      dispatch(syncNotifications());
      return permission === 'granted';
    } catch (error) {
      services.logError(error);
      return false;
    }
  };
