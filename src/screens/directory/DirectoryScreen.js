import ScreenLayout from '~containers/ScreenLayout';
import useBackupImport from '~hooks/useBackupImport';
import useCompareSelection from '~hooks/useCompareSelection';
import useDirectory from '~hooks/useDirectory';
import CompareFooter from './components/CompareFooter';
import DirectoryHeader from './components/DirectoryHeader';
import DirectoryList from './components/DirectoryList';
import EmptyDirectory from './components/EmptyDirectory';

const DirectoryScreen = () => {
  const directory = useDirectory();
  const selection = useCompareSelection();
  const {startImport, busyLabel} = useBackupImport();

  return (
    <ScreenLayout
      header={<DirectoryHeader directory={directory} />}
      footer={selection.isActive && <CompareFooter selection={selection} />}
      busyLabel={busyLabel}>
      {directory.totalCount === 0 ? (
        <EmptyDirectory onRestore={startImport} />
      ) : (
        <DirectoryList directory={directory} selection={selection} />
      )}
    </ScreenLayout>
  );
};

export default DirectoryScreen;
