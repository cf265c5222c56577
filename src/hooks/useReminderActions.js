import {useRef} from 'react';
import {useStore} from 'react-redux';
import {useServices} from '~context/ServicesContext';
import {useToast} from '~context/ToastContext';
import {draftJobFromReminder} from '~domain/rebooking';
import {
  addReminder,
  deleteReminder,
  markReminderDone,
  markReminderSnoozed,
  reopenReminder,
  restoreReminder,
  updateReminder,
} from '~redux/actions';
import {
  selectReminder,
  selectTradesLookup,
  selectTradiesById,
} from '~redux/selectors/collections';
import {openScreen} from '~routes/navigationRef';
import {ROUTES} from '~routes/routeNames';
import {formatDate} from '~utils/format';
import useCommit from './useCommit';

const DOUBLE_TAP_MS = 400;

const describeDone = ({status, dueAt}) =>
  status === 'done' ? 'Marked as done' : `Next due ${formatDate(dueAt)}`;

const createLogJobAction = (state, reminder) => {
  const tradie = selectTradiesById(state).get(reminder.tradieId);
  const [firstTrade] = selectTradesLookup(state)(tradie);
  const params = {
    draft: draftJobFromReminder(reminder, tradie, firstTrade),
    isRebooked: reminder.repeat !== 'none',
  };
  return {label: 'Log job', onPress: () => openScreen(ROUTES.jobForm, params)};
};

const useReminderActions = () => {
  const store = useStore();
  const commit = useCommit();
  const {clock, generateId} = useServices();
  const {showToast} = useToast();
  const lastActionTimeRef = useRef(0);
  const pendingIdsRef = useRef(new Set());

  const isDoubleTap = () => {
    const previousTime = lastActionTimeRef.current;
    lastActionTimeRef.current = clock.getNow().getTime();
    return Math.abs(lastActionTimeRef.current - previousTime) < DOUBLE_TAP_MS;
  };

  // A second tap on Done, quick or during a slow write, would skip an occurrence.
  const commitOnce = async (createAction, id) => {
    const pendingIds = pendingIdsRef.current;
    if (isDoubleTap() || pendingIds.has(id)) {
      return false;
    }
    pendingIds.add(id);
    const isSaved = await commit(createAction({id}));
    pendingIds.delete(id);
    return isSaved;
  };

  /** `describeResult` receives the updated reminder and returns the toast message. */
  const commitWithUndo = async (
    reminder,
    createAction,
    describeResult,
    actions = [],
  ) => {
    if (!(await commitOnce(createAction, reminder.id))) {
      return;
    }
    showToast({
      message: describeResult(selectReminder(store.getState(), reminder.id)),
      actions: [
        ...actions,
        {label: 'Undo', onPress: () => commit(restoreReminder(reminder))},
      ],
    });
  };

  return {
    createReminder: fields => commit(addReminder({id: generateId(), fields})),
    saveReminder: (id, fields) => commit(updateReminder({id, fields})),
    markDone: (reminder, {isJobLogged = false} = {}) =>
      commitWithUndo(
        reminder,
        markReminderDone,
        describeDone,
        reminder.tradieId && !isJobLogged
          ? [createLogJobAction(store.getState(), reminder)]
          : [],
      ),
    markSnoozed: reminder =>
      commitWithUndo(
        reminder,
        markReminderSnoozed,
        ({dueAt}) => `Snoozed until ${formatDate(dueAt)}`,
      ),
    markNotDone: reminder =>
      commitWithUndo(reminder, reopenReminder, () => 'Reminder reopened'),
    removeReminder: reminder =>
      commitWithUndo(reminder, deleteReminder, () => 'Reminder deleted'),
  };
};

export default useReminderActions;
