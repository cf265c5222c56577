import {useEffect, useEffectEvent} from 'react';
import {useStore} from 'react-redux';
import {useServices} from '~context/ServicesContext';
import {selectReminder} from '~redux/selectors/collections';

/**
 * Calls `onPress(reminder)` for each notification tap, including one made before
 * `isEnabled` became true. `reminder` is undefined if it has been deleted.
 */
const useNotificationPress = (isEnabled, onPress) => {
  const store = useStore();
  const {notifications} = useServices();

  const handlePress = useEffectEvent(reminderId =>
    onPress(selectReminder(store.getState(), reminderId)),
  );

  useEffect(
    () => (isEnabled ? notifications.subscribeToPress(handlePress) : undefined),
    [isEnabled, notifications],
  );
};

export default useNotificationPress;
