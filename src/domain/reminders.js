import {addDays} from 'date-fns/addDays';
import {toLocalDateTime} from './dates';
import {memoizeByObject} from './memoize';
import {hasPassed} from './recurrence';
import {compareAscending, compareDescending} from './sorting';

const DUE_SOON_DAYS = 30;

/** Also true for an overdue reminder. */
export const isDueSoon = ({dueAt}, now) =>
  hasPassed(dueAt, addDays(now, DUE_SOON_DAYS));

const sortByDueAt = memoizeByObject(reminders =>
  [...reminders].sort((left, right) =>
    compareAscending(left.dueAt, right.dueAt),
  ),
);

/** Overdue and upcoming are soonest first; done is most recently changed first. */
export const groupReminders = (reminders, now) => {
  const localNow = toLocalDateTime(now);
  const active = sortByDueAt(reminders).filter(
    ({status}) => status === 'upcoming',
  );
  return {
    overdue: active.filter(({dueAt}) => dueAt <= localNow),
    upcoming: active.filter(({dueAt}) => dueAt > localNow),
    done: reminders
      .filter(({status}) => status === 'done')
      .sort((left, right) =>
        compareDescending(left.updatedAt, right.updatedAt),
      ),
  };
};
