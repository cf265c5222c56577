import {planNotifications} from '~domain/notificationPlan';
import {setNotificationPermission} from '../reducers/notificationsSlice';
import {selectIsLoaded} from '../reducers/storageSlice';
import {selectReminders, selectTradiesById} from '../selectors/collections';

const applyPlan = async (plan, {notifications, logError}) => {
  const readList = async read => (await read().catch(logError)) ?? [];

  for (const trigger of await readList(notifications.getTriggers)) {
    if (!plan.shouldKeepTrigger(trigger)) {
      await notifications.cancelNotification(trigger.id).catch(logError);
    }
  }
  for (const id of await readList(notifications.getDisplayedIds)) {
    if (!plan.shouldKeepDisplayed(id)) {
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
 * Makes the scheduled notifications match the reminders. Does nothing until data
 * has loaded, and never rejects.
 */
export const syncNotifications =
  () =>
  (dispatch, getState, {services, notificationQueue}) =>
    notificationQueue.enqueue(async () => {
      const state = getState();
      if (!selectIsLoaded(state)) {
        return;
      }
      const reminders = selectReminders(state);
      const plan = planNotifications({
        reminders,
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
