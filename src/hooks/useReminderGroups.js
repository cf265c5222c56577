import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {useNow} from '~context/NowContext';
import {groupReminders} from '~domain/reminders';
import {selectReminders} from '~redux/selectors/collections';

/** Returns `{overdue, upcoming, done}` for one tradie, or for all if `tradieId` is omitted. */
const useReminderGroups = tradieId => {
  const reminders = useSelector(selectReminders);
  const now = useNow();
  return useMemo(
    () =>
      groupReminders(
        tradieId
          ? reminders.filter(reminder => reminder.tradieId === tradieId)
          : reminders,
        now,
      ),
    [reminders, tradieId, now],
  );
};

export default useReminderGroups;
