import {createAction} from '@reduxjs/toolkit';

// These actions change stored data. Pass them to commitChange, which adds
// `meta.timestamp`, writes the result and only then dispatches them.

/** Payload: an array of tradie fields, each with an id. */
export const addTradies = createAction('tradies/add');
/** Payload: `{id, fields}`. */
export const updateTradie = createAction('tradies/update');
/** Payload: `{id}`. Also deletes the tradie's jobs and reminders. */
export const deleteTradie = createAction('tradies/delete');

/** Payload: `{id, fields}`. */
export const addJob = createAction('jobs/add');
/** Payload: `{id, fields}`. */
export const updateJob = createAction('jobs/update');
/** Payload: `{id}`. */
export const deleteJob = createAction('jobs/delete');

/** Payload: `{id, fields}`. */
export const addReminder = createAction('reminders/add');
/** Payload: `{id, fields}`. */
export const updateReminder = createAction('reminders/update');
/** Payload: `{id}`. */
export const markReminderDone = createAction('reminders/markDone');
/** Payload: `{id}`. */
export const markReminderSnoozed = createAction('reminders/markSnoozed');
/** Payload: `{id}`. */
export const reopenReminder = createAction('reminders/reopen');
/** Payload: `{id}`. */
export const deleteReminder = createAction('reminders/delete');
/** Payload: an earlier version of a reminder, which may since have been deleted. */
export const restoreReminder = createAction('reminders/restore');

/** Payload: `{id, name}`. */
export const addTrade = createAction('trades/add');
/** Payload: `{id, name}`. */
export const renameTrade = createAction('trades/rename');
/** Payload: `{id}`. Also removes the trade from its tradies. */
export const deleteTrade = createAction('trades/delete');

/** Payload: the settings to change. */
export const updateSettings = createAction('settings/update');

/** Payload: collections. */
export const replaceCollections = createAction('collections/replace');
/** Payload: collections. */
export const mergeBackup = createAction('collections/merge');
