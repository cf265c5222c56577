import {useToast} from '~context/ToastContext';
import {exportBackup} from '~redux/thunks/backup';
import useFileExport from './useFileExport';
import useSettings from './useSettings';
import useSingleFlight from './useSingleFlight';

const useBackupExport = () => {
  const {showToast} = useToast();
  const {saveSettings} = useSettings();
  const {exportFile, busyLabel} = useFileExport();

  const [startExport] = useSingleFlight(async () => {
    const lastExportedAt = await exportFile(exportBackup);
    if (lastExportedAt && (await saveSettings({lastExportedAt}))) {
      showToast({message: 'Backup exported'});
    }
  });

  return {startExport, busyLabel};
};

export default useBackupExport;
