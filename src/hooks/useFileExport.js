import {Platform} from 'react-native';
import {useDispatch} from 'react-redux';
import MenuSheet from '~components/Overlay/MenuSheet';
import {useOverlay} from '~context/OverlayContext';
import useBackupErrorDialog from './useBackupErrorDialog';
import useBusyTask from './useBusyTask';

const DESTINATION_MENU = {
  title: 'Where should it go?',
  options: [
    {
      value: 'saveDialog',
      icon: 'content-save-outline',
      title: 'Save to a folder',
      subtitle: 'On this phone or a cloud drive',
    },
    {
      value: 'shareSheet',
      icon: 'share-variant-outline',
      title: 'Share',
      subtitle: 'Send it with another app',
    },
  ],
};

const useFileExport = () => {
  const dispatch = useDispatch();
  const {showSheet} = useOverlay();
  const {busyLabel, runBusyTask} = useBusyTask();
  const showError = useBackupErrorDialog(
    "Couldn't export",
    "The file couldn't be written, so check that your phone has free space",
  );

  /**
   * Runs the thunk `exportTo(destination)`. Resolves to its result, or to a falsy
   * value after a cancel or a reported failure.
   */
  const exportFile = async exportTo => {
    // The iOS share sheet includes "Save to Files"; Android's has no equivalent.
    const destination =
      Platform.OS === 'android'
        ? await showSheet(MenuSheet, DESTINATION_MENU)
        : 'shareSheet';
    return (
      destination &&
      runBusyTask('Preparing the file…', () =>
        dispatch(exportTo(destination)),
      ).catch(showError)
    );
  };

  return {exportFile, busyLabel};
};

export default useFileExport;
