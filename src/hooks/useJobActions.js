import {useStore} from 'react-redux';
import DestructiveDialog from '~components/Overlay/DestructiveDialog';
import {useOverlay} from '~context/OverlayContext';
import {useServices} from '~context/ServicesContext';
import {useToast} from '~context/ToastContext';
import {chooseJobFollowUp, draftReminderFromJob} from '~domain/rebooking';
import {addJob, deleteJob, updateJob} from '~redux/actions';
import {selectReminders} from '~redux/selectors/collections';
import {openScreen} from '~routes/navigationRef';
import {ROUTES} from '~routes/routeNames';
import useCommit from './useCommit';
import useReminderActions from './useReminderActions';
import useSettings from './useSettings';

const SAVED_TOAST = {message: 'Job saved'};

/** Each write resolves to false after showing "Couldn't save". */
const useJobActions = () => {
  const store = useStore();
  const commit = useCommit();
  const {clock, generateId} = useServices();
  const {showDialog} = useOverlay();
  const {showToast} = useToast();
  const {settings} = useSettings();
  const {markDone} = useReminderActions();

  const openRebookForm = job => {
    const draft = draftReminderFromJob(
      job,
      settings.defaultReminderHour,
      clock.getNow(),
    );
    openScreen(ROUTES.reminderForm, {draft});
  };

  const buildSavedToast = job => {
    const {type, reminder} = chooseJobFollowUp(
      job,
      selectReminders(store.getState()),
      clock.getNow(),
    );
    switch (type) {
      case 'complete':
        return {
          message: `Job saved. “${reminder.title}” is due.`,
          actions: [
            {
              label: 'Mark reminder done',
              onPress: () => markDone(reminder, {isJobLogged: true}),
            },
          ],
        };
      case 'rebook':
        return {
          ...SAVED_TOAST,
          actions: [
            {label: 'Remind me to rebook', onPress: () => openRebookForm(job)},
          ],
        };
      default:
        return SAVED_TOAST;
    }
  };

  return {
    openRebookForm,
    /** `isRebooked` means that the next reminder for this work already exists. */
    createJob: async (fields, {isRebooked}) => {
      const isSaved = await commit(addJob({id: generateId(), fields}));
      if (isSaved) {
        showToast(isRebooked ? SAVED_TOAST : buildSavedToast(fields));
      }
      return isSaved;
    },
    saveJob: (id, fields) => commit(updateJob({id, fields})),
    confirmDeleteJob: async job => {
      const isConfirmed = await showDialog(DestructiveDialog, {
        title: 'Delete this job?',
        message: `“${job.title}” will be removed, with its cost and rating.`,
        confirmLabel: 'Delete',
      });
      if (isConfirmed && (await commit(deleteJob({id: job.id})))) {
        showToast({message: 'Job deleted'});
      }
    },
  };
};

export default useJobActions;
