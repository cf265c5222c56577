import {parseISO} from 'date-fns/parseISO';
import {indexById} from './collections';
import {groupReminders} from './reminders';

// Android allows 50 pending notifications and iOS allows 64.
export const MAX_SCHEDULED_NOTIFICATIONS = 50;

const buildNotification = (reminder, tradie) => ({
  id: reminder.id,
  title: reminder.title,
  body: tradie
    ? `Time to get in touch with ${tradie.name}.`
    : 'This is due now.',
  timestamp: parseISO(reminder.dueAt).getTime(),
});

const collectIds = records => new Set(records.map(record => record.id));

/**
 * Returns the `notifications` to schedule, soonest first, with the ids whose
 * trigger (`triggerIds`) and displayed notification (`displayedIds`) may remain.
 * `previousReminders` are the reminders that the existing triggers came from.
 */
export const planNotifications = ({
  reminders,
  previousReminders,
  tradiesById,
  now,
}) => {
  const {overdue, upcoming} = groupReminders(reminders, now);
  const notifications = upcoming
    .slice(0, MAX_SCHEDULED_NOTIFICATIONS)
    .map(reminder =>
      buildNotification(reminder, tradiesById.get(reminder.tradieId)),
    );

  // Android can deliver hours late, so an overdue reminder keeps its trigger,
  // unless the trigger was for another dueAt, as after Undo or Replace.
  const previousById = indexById(previousReminders);
  const awaitingDelivery = overdue.filter(
    ({id, dueAt}) => previousById.get(id)?.dueAt === dueAt,
  );

  return {
    notifications,
    triggerIds: collectIds([...notifications, ...awaitingDelivery]),
    displayedIds: collectIds(overdue),
  };
};
