import {useEffect, useEffectEvent} from 'react';
import {useStore} from 'react-redux';
import {useOverlay} from '~context/OverlayContext';
import {useServices} from '~context/ServicesContext';
import {selectReminder} from '~redux/selectors/collections';

/**
 * Calls `onPress(reminder)` for each notification tap, including one made before
 * `isEnabled` became true. `reminder` is undefined if it has been deleted. Open
 * sheets and dialogs are cancelled first.
 */
const useReminderNotificationTap = (isEnabled, onPress) => {
  const store = useStore();
  const {notifications} = useServices();
  const {cancelOverlays} = useOverlay();

  const handlePress = useEffectEvent(async reminderId => {
    await cancelOverlays();
    onPress(selectReminder(store.getState(), reminderId));
  });

  useEffect(
    () => (isEnabled ? notifications.subscribeToPress(handlePress) : undefined),
    [isEnabled, notifications],
  );
};

export default useReminderNotificationTap;
