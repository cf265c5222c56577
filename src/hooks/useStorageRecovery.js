import {useDispatch} from 'react-redux';
import ChoiceDialog, {CANCEL_CHOICE} from '~components/Overlay/ChoiceDialog';
import DestructiveDialog from '~components/Overlay/DestructiveDialog';
import {useOverlay} from '~context/OverlayContext';
import {useToast} from '~context/ToastContext';
import {exportRawDocuments} from '~redux/thunks/backup';
import {deleteAllData} from '~redux/thunks/deleteAllData';
import {loadCollections} from '~redux/thunks/loadCollections';
import useBackupImport from './useBackupImport';
import useFileExport from './useFileExport';
import useSave from './useSave';
import useSingleFlight from './useSingleFlight';

const SAVE_COPY_DIALOG = {
  icon: 'content-save-outline',
  title: 'Save a copy first?',
  message:
    'Pegboard can put whatever is still readable in a file, so you can get details back from it later.',
  choices: [
    {label: 'Save a copy', value: 'save'},
    {label: 'Continue without a copy', value: 'skip', variant: 'secondary'},
    CANCEL_CHOICE,
  ],
};

const RESET_DIALOG = {
  title: 'Start again?',
  message:
    "This erases the unreadable data and opens an empty directory. It can't be undone.",
  confirmLabel: 'Erase and start again',
};

/** The actions of the unreadable-store screen. */
const useStorageRecovery = () => {
  const dispatch = useDispatch();
  const save = useSave();
  const {showDialog} = useOverlay();
  const {showToast, dismissToast} = useToast();
  const fileExport = useFileExport();
  const backupImport = useBackupImport();

  /** Resolves to true once a copy has been exported or declined. */
  const offerCopy = async () => {
    const choice = await showDialog(ChoiceDialog, SAVE_COPY_DIALOG);
    return choice === 'save'
      ? fileExport.exportFile(exportRawDocuments)
      : choice === 'skip';
  };

  const [retryLoad, isRetrying] = useSingleFlight(async () => {
    dismissToast();
    if (!(await dispatch(loadCollections()))) {
      showToast({message: "Still can't read your data", isError: true});
    }
  });

  const [restoreFromBackup] = useSingleFlight(async () => {
    if (await offerCopy()) {
      await backupImport.startImport();
    }
  });

  const [resetStorage] = useSingleFlight(async () => {
    if (
      (await offerCopy()) &&
      (await showDialog(DestructiveDialog, RESET_DIALOG))
    ) {
      await save(() => dispatch(deleteAllData()));
    }
  });

  return {
    retryLoad,
    isRetrying,
    restoreFromBackup,
    resetStorage,
    busyLabel: fileExport.busyLabel ?? backupImport.busyLabel,
  };
};

export default useStorageRecovery;
