import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import useActionMenu from '~hooks/useActionMenu';
import useReminderActions from '~hooks/useReminderActions';
import {ROUTES} from '~routes/routeNames';
import ReminderCard from './ReminderCard';
import SwipeableRow from './SwipeableRow';

/** Offers the same actions by swipe, by menu and to screen readers. */
const ReminderRow = ({reminder}) => {
  const navigation = useNavigation();
  const showMenu = useActionMenu();
  const {markDone, markSnoozed, markNotDone, removeReminder} =
    useReminderActions();

  const statusActions =
    reminder.status === 'done'
      ? [
          {
            title: 'Reopen',
            icon: 'restore',
            toneName: 'primary',
            onPress: () => markNotDone(reminder),
          },
        ]
      : [
          {
            title: 'Done',
            icon: 'check',
            toneName: 'confirm',
            onPress: () => markDone(reminder),
          },
          {
            title: 'Snooze 1\u00a0week',
            icon: 'alarm-snooze',
            toneName: 'primary',
            onPress: () => markSnoozed(reminder),
          },
        ];
  const actions = [
    ...statusActions,
    {
      title: 'Delete',
      icon: 'trash-can-outline',
      toneName: 'danger',
      isDestructive: true,
      onPress: () => removeReminder(reminder),
    },
  ];

  // FlashList reuses this component for other reminders; the key resets the swipe.
  return (
    <SwipeableRow key={reminder.id} actions={actions}>
      {isSwiped => (
        <ReminderCard
          reminder={reminder}
          actions={actions}
          onPress={
            isSwiped
              ? undefined
              : () =>
                  navigation.navigate(ROUTES.reminderForm, {
                    reminderId: reminder.id,
                  })
          }
          onMenuPress={() => showMenu(reminder.title, actions)}
        />
      )}
    </SwipeableRow>
  );
};

export default memo(ReminderRow);
