import ChoiceDialog from '~components/Overlay/ChoiceDialog';
import {useOverlay} from '~context/OverlayContext';
import {useServices} from '~context/ServicesContext';

/** Returns `showBackupError(error)`. `defaultMessage` is for errors other than BackupError. */
const useBackupErrorDialog = (title, defaultMessage) => {
  const {showDialog} = useOverlay();
  const {logError} = useServices();

  return error => {
    logError(error);
    showDialog(ChoiceDialog, {
      icon: 'file-alert-outline',
      toneName: 'error',
      title,
      message: `${error.userMessage ?? defaultMessage}. Nothing was changed.`,
      choices: [{label: 'OK'}],
    });
  };
};

export default useBackupErrorDialog;
