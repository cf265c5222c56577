import {
  deliverNotification,
  nativeNotifee,
  pressNotification,
  resetNativeFakes,
} from '../support/native';
import {setImmediate as flushPromises} from 'node:timers/promises';
import {toLocalDateTime} from '~domain/dates';
import {createNotificationService} from '~services/notificationService';

const DAY_MS = 86_400_000;

let notifications;
let listener;

const displayNotification = async (id, timestamp = Date.now() + DAY_MS) => {
  await notifications.scheduleNotification({
    id,
    title: 'Rebook',
    dueAt: toLocalDateTime(new Date(timestamp)),
    timestamp,
  });
  return deliverNotification(id);
};

const subscribeListener = async () => {
  const unsubscribe = notifications.subscribeToPress(listener);
  await flushPromises();
  return unsubscribe;
};

beforeEach(() => {
  resetNativeFakes();
  notifications = createNotificationService();
  listener = jest.fn();
});

describe.each([
  ['foreground', {isBackground: false}],
  ['background', {isBackground: true}],
])('a press in the %s', (title, options) => {
  it('reaches a subscriber', async () => {
    await displayNotification('termites');
    await subscribeListener();

    pressNotification('termites', options);

    expect(listener.mock.calls).toEqual([['termites']]);
  });

  it('reaches a later subscriber', async () => {
    await displayNotification('termites');
    pressNotification('termites', options);

    await subscribeListener();

    expect(listener.mock.calls).toEqual([['termites']]);
  });
});

describe('a press that starts the app', () => {
  beforeEach(async () => {
    const notification = await displayNotification('termites');
    nativeNotifee.initialNotification = {notification};
  });

  it('is reported when its event was dropped', async () => {
    await subscribeListener();

    expect(listener.mock.calls).toEqual([['termites']]);
  });

  it('is reported once when its event precedes the subscription', async () => {
    pressNotification('termites', {isBackground: true});

    await subscribeListener();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('is reported once when its event follows the subscription', async () => {
    await subscribeListener();

    pressNotification('termites');

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('is not repeated for a second subscription', async () => {
    const unsubscribe = await subscribeListener();
    unsubscribe();

    await subscribeListener();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('survives a subscription that ends before it is read', async () => {
    const unsubscribe = notifications.subscribeToPress(() => {});
    unsubscribe();
    await flushPromises();

    await subscribeListener();

    expect(listener.mock.calls).toEqual([['termites']]);
  });
});

describe('subscribeToPress', () => {
  it('reports a press on the next occurrence of the same id', async () => {
    await subscribeListener();
    await displayNotification('termites');
    pressNotification('termites');
    await displayNotification('termites', Date.now() + 30 * DAY_MS);

    pressNotification('termites');

    expect(listener.mock.calls).toEqual([['termites'], ['termites']]);
  });

  it('reports only the latest press from before the subscription', async () => {
    await displayNotification('termites');
    await displayNotification('gutters');
    pressNotification('termites');
    pressNotification('gutters');

    await subscribeListener();

    expect(listener.mock.calls).toEqual([['gutters']]);
  });

  it('ignores a delivery event', async () => {
    await subscribeListener();

    await displayNotification('termites');

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports nothing after unsubscribing', async () => {
    await displayNotification('termites');
    const unsubscribe = await subscribeListener();
    unsubscribe();

    pressNotification('termites');

    expect(listener).not.toHaveBeenCalled();
  });
});
