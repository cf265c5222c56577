import BrandHeader from '~components/BrandHeader';
import {Button, StateMessage, TextButton} from '~components/Common';
import ScreenLayout from '~containers/ScreenLayout';
import ScrollContent from '~containers/ScrollContent';
import {useTheme} from '~context/ThemeContext';
import useStorageRecovery from '~hooks/useStorageRecovery';

const UnreadableStoreScreen = () => {
  const {tones} = useTheme();
  const recovery = useStorageRecovery();

  return (
    <ScreenLayout header={<BrandHeader />} busyLabel={recovery.busyLabel}>
      <ScrollContent>
        <StateMessage
          icon="database-alert-outline"
          tone={tones.error}
          title="Couldn't open your data"
          message="Nothing has been changed or removed. Try again, or restart your phone. If that doesn't help, restore from a backup.">
          <Button
            label="Retry"
            isBusy={recovery.isRetrying}
            onPress={recovery.retryLoad}
          />
          <Button
            label="Restore from a backup"
            variant="secondary"
            onPress={recovery.restoreFromBackup}
          />
          <TextButton
            label="Start again with no data"
            color="error"
            onPress={recovery.resetStorage}
          />
        </StateMessage>
      </ScrollContent>
    </ScreenLayout>
  );
};

export default UnreadableStoreScreen;
