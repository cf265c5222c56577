import DestructiveDialog from '~components/Overlay/DestructiveDialog';
import {useOverlay} from '~context/OverlayContext';
import {deleteTradie} from '~redux/actions';
import {formatCount} from '~utils/format';
import useCommit from './useCommit';
import useJobSummary from './useJobSummary';
import useReminderGroups from './useReminderGroups';

/** Returns `confirmDeleteTradie()`, which resolves to whether `tradie` was deleted. */
const useTradieDeletion = tradie => {
  const commit = useCommit();
  const {showDialog} = useOverlay();
  const {jobCount} = useJobSummary(tradie);
  const reminderCount = Object.values(useReminderGroups(tradie.id)).flat()
    .length;
  const records = [
    formatCount(jobCount, 'job'),
    formatCount(reminderCount, 'reminder'),
  ].join(' and ');

  return async () => {
    const isConfirmed = await showDialog(DestructiveDialog, {
      title: `Delete ${tradie.name}?`,
      message:
        jobCount + reminderCount > 0
          ? `This also deletes their ${records}. It can't be undone.`
          : "This can't be undone.",
      confirmLabel: 'Delete',
    });
    return Boolean(isConfirmed) && commit(deleteTradie({id: tradie.id}));
  };
};

export default useTradieDeletion;
