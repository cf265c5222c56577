import {useDispatch, useStore} from 'react-redux';
import ImportChoiceDialog from '~components/Backup/ImportChoiceDialog';
import DestructiveDialog from '~components/Overlay/DestructiveDialog';
import {useOverlay} from '~context/OverlayContext';
import {useToast} from '~context/ToastContext';
import {hasUserRecords} from '~domain/collections';
import {mergeBackup} from '~redux/actions';
import {selectIsLoaded} from '~redux/reducers/storageSlice';
import {selectCollections} from '~redux/selectors/collections';
import {pickBackup, restoreBackup} from '~redux/thunks/backup';
import {commitChange} from '~redux/thunks/commitChange';
import {formatRecordCounts} from '~utils/format';
import useBackupErrorDialog from './useBackupErrorDialog';
import useBusyTask from './useBusyTask';
import useNotificationPermission from './useNotificationPermission';
import useSave from './useSave';
import useSingleFlight from './useSingleFlight';

const useBackupImport = () => {
  const dispatch = useDispatch();
  const store = useStore();
  const save = useSave();
  const {showDialog} = useOverlay();
  const {showToast} = useToast();
  const {busyLabel, runBusyTask} = useBusyTask();
  const {requestPermission} = useNotificationPermission();
  const showError = useBackupErrorDialog(
    "Couldn't import that file",
    "It couldn't be read as a Pegboard backup",
  );

  const confirmReplace = (backup, removedData) =>
    showDialog(DestructiveDialog, {
      icon: 'restore',
      title: 'Replace everything?',
      message: `This removes ${removedData} on this phone. The backup's ${formatRecordCounts(
        backup,
      )} take their place.`,
      confirmLabel: 'Replace everything',
    });

  /** Resolves to 'merge' or 'replace', or to a falsy value on cancel. */
  const chooseMode = async backup => {
    if (!selectIsLoaded(store.getState())) {
      return (
        (await confirmReplace(backup, 'the unreadable records')) && 'replace'
      );
    }
    const local = selectCollections(store.getState());
    const mode = await showDialog(ImportChoiceDialog, {backup, local});
    if (mode === 'replace' && hasUserRecords(local)) {
      return (
        (await confirmReplace(backup, `the ${formatRecordCounts(local)}`)) &&
        mode
      );
    }
    return mode;
  };

  const applyBackup = (backup, mode) =>
    dispatch(
      mode === 'merge'
        ? commitChange(mergeBackup(backup))
        : restoreBackup(backup),
    );

  const [startImport] = useSingleFlight(async () => {
    const backup = await runBusyTask('Reading the backup…', () =>
      dispatch(pickBackup()),
    ).catch(showError);
    const mode = backup && (await chooseMode(backup));
    if (
      !mode ||
      !(await save(() =>
        runBusyTask('Importing…', () => applyBackup(backup, mode)),
      ))
    ) {
      return;
    }
    showToast({
      message: mode === 'merge' ? 'Backup merged' : 'Backup restored',
    });
    // On a new phone, no saved reminder has asked for permission yet.
    if (backup.reminders.some(({status}) => status === 'upcoming')) {
      await requestPermission();
    }
  });

  return {startImport, busyLabel};
};

export default useBackupImport;
