import {
  completeReminder,
  editReminder,
  getDayOfMonth,
  snoozeReminder,
} from '~domain/recurrence';
import {
  addReminder,
  deleteReminder,
  deleteTradie,
  markReminderDone,
  markReminderSnoozed,
  reopenReminder,
  restoreReminder,
  updateReminder,
} from '../actions';
import {removeRecords, stampNewRecord, updateRecord} from './records';

const createReminder = ({id, fields}) => ({
  id,
  ...fields,
  repeatDayOfMonth: getDayOfMonth(fields.dueAt),
  status: 'upcoming',
});

const remindersReducer = (reminders = [], action) => {
  const {type, payload, meta} = action;
  switch (type) {
    case addReminder.type:
      return reminders.concat(stampNewRecord(createReminder(payload), meta));
    case updateReminder.type:
      return updateRecord(reminders, action, reminder =>
        editReminder(reminder, payload.fields),
      );
    case markReminderDone.type:
      return updateRecord(reminders, action, reminder =>
        completeReminder(reminder, new Date(meta.timestamp)),
      );
    case markReminderSnoozed.type:
      return updateRecord(reminders, action, reminder =>
        snoozeReminder(reminder, new Date(meta.timestamp)),
      );
    case reopenReminder.type:
      return updateRecord(reminders, action, reminder => ({
        ...reminder,
        status: 'upcoming',
      }));
    case restoreReminder.type:
      return reminders
        .filter(reminder => reminder.id !== payload.id)
        .concat({...payload, updatedAt: meta.timestamp});
    case deleteReminder.type:
      return removeRecords(reminders, reminder => reminder.id === payload.id);
    case deleteTradie.type:
      return removeRecords(reminders, ({tradieId}) => tradieId === payload.id);
    default:
      return reminders;
  }
};

export default remindersReducer;
