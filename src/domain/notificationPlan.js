import {parseISO} from 'date-fns/parseISO';
import {indexById} from './grouping';
import {groupReminders} from './reminders';

// Android allows 50 pending notifications and iOS allows 64.
const MAX_SCHEDULED_COUNT = 50;

const buildNotification = ({id, title, dueAt}, tradie) => ({
  id,
  title,
  body: tradie
    ? `Time to get in touch with ${tradie.name}.`
    : 'This is due now.',
  dueAt,
  timestamp: parseISO(dueAt).getTime(),
});

/**
 * Returns the `notifications` to schedule, soonest first, and predicates for the
 * existing triggers `{id, dueAt}` and displayed notification ids that may remain.
 */
export const planNotifications = ({reminders, tradiesById, now}) => {
  const {overdue, upcoming} = groupReminders(reminders, now);
  const notifications = upcoming
    .slice(0, MAX_SCHEDULED_COUNT)
    .map(reminder =>
      buildNotification(reminder, tradiesById.get(reminder.tradieId)),
    );
  const notificationsById = indexById(notifications);
  const overdueById = indexById(overdue);

  return {
    notifications,
    // Android can deliver hours late, so an overdue reminder keeps its trigger,
    // unless the trigger is for another dueAt, as after Undo or Replace.
    shouldKeepTrigger: ({id, dueAt}) =>
      notificationsById.has(id) ||
      (overdueById.has(id) && overdueById.get(id).dueAt === dueAt),
    shouldKeepDisplayed: id => overdueById.has(id),
  };
};
